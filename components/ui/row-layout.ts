/** The padding and border of the page and the card on both sides, and the gap after the title. */
const HORIZONTAL_INSET = 86;
const LEADING_WIDTH = 52;
const VALUE_CHARACTER_WIDTH = 9.5;
const BADGE_CHARACTER_WIDTH = 7;
const BADGE_PADDING = 16;
const MIN_TITLE_WIDTH = 112;

interface RowParts {
  hasLeading: boolean;
  value?: string;
  badgeLabel?: string;
}

/** Estimates widths from text lengths, because measuring would lay out each list row twice. */
export function hasSpaceBesideTitle(
  windowWidth: number,
  { hasLeading, value = '', badgeLabel = '' }: RowParts,
): boolean {
  const summaryWidth = Math.max(
    value.length * VALUE_CHARACTER_WIDTH,
    badgeLabel.length * BADGE_CHARACTER_WIDTH + BADGE_PADDING,
  );
  const leadingWidth = hasLeading ? LEADING_WIDTH : 0;
  return windowWidth - HORIZONTAL_INSET - leadingWidth - summaryWidth >= MIN_TITLE_WIDTH;
}
