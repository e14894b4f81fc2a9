import { DomainError } from '@/domain/errors/domain-error';

/** A rejection handler that reports a storage error as "Could not save". */
export function throwSaveFailure(cause: unknown): never {
  if (cause instanceof DomainError) throw cause;
  throw new DomainError('saveFailed', `the save was rejected: ${String(cause)}`, {}, { cause });
}
