export const QUOTE_PREFIX = 'Q-';

export function formatDocumentNumber(prefix: string, counter: number): string {
  return `${prefix}${String(counter).padStart(4, '0')}`;
}
