/** Removes the zero-width spaces and direction marks that text carries when an app copies it. */
export function removeInvisibleMarks(text: string): string {
  return text.replace(/[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '');
}
