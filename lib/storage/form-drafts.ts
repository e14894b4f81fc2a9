import * as z from 'zod';

import type { KeyValueStore } from '@/services/key-value-store';

import { parseOptionalJson } from './optional-json';

export const DRAFT_KINDS = ['quote', 'job'] as const;
export type DraftKind = (typeof DRAFT_KINDS)[number];

const draftSchema = z.object({
  kind: z.enum(DRAFT_KINDS),
  /** The route that reopens the form. */
  routeName: z.string(),
  routeParams: z.record(z.string(), z.unknown()),
  values: z.record(z.string(), z.unknown()),
});
export type FormDraft = z.infer<typeof draftSchema>;

const getDraftKey = (kind: DraftKind) => `draft:${kind}`;

export function saveDraft(store: KeyValueStore, draft: FormDraft): Promise<void> {
  return store.setItem(getDraftKey(draft.kind), JSON.stringify(draft));
}

export function removeDrafts(store: KeyValueStore, kinds: readonly DraftKind[]): Promise<void> {
  return store.multiRemove(kinds.map(getDraftKey));
}

export async function loadDrafts(store: KeyValueStore): Promise<FormDraft[]> {
  const entries = await store.multiGet(DRAFT_KINDS.map(getDraftKey));
  return entries.flatMap(([, text]) => parseOptionalJson(draftSchema, text) ?? []);
}
