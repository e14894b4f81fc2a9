/*
 * React Navigation hides a covered screen with display: none in a browser. FlashList then measures
 * every row as 0 high and mounts them all. A phone keeps the layout of a covered screen.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
