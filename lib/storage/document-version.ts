import * as z from 'zod';

import { DomainError } from '@/domain/errors/domain-error';
import { DOCUMENT_VERSION } from '@/domain/schemas/document';

const newerVersionSchema = z.object({ version: z.int().gt(DOCUMENT_VERSION) });

/** Runs before any other validation, because a newer version may have any other shape. */
export function assertSupportedVersion(value: unknown): void {
  const { data } = newerVersionSchema.safeParse(value);
  if (!data) return;
  throw new DomainError(
    'newerVersion',
    `version (${data.version}) exceeds ${DOCUMENT_VERSION}`,
    {},
  );
}
