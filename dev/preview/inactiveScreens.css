/*
 * A phone keeps the layout of a covered screen or an inactive tab, and does not draw it. In a
 * browser a covered screen has `display: none`, so FlashList measures its rows as 0 px high and
 * mounts all of them. Absolute positioning keeps it from taking space from its visible siblings.
 */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  position: absolute;
  inset: 0;
}

/* React Navigation would also draw inactive tabs behind the active one. */
[aria-hidden='true'][style*='display: none'],
[style*='z-index: -1'] > [aria-hidden='true'] {
  content-visibility: hidden;
}
