/*
 * A phone keeps the layout of a covered screen or an inactive tab, and does not draw it. In a
 * browser a covered screen has `display: none`, so FlashList measures its rows as 0 px high and
 * mounts all of them. Absolute positioning keeps it from taking space from its visible siblings.
 * `content-visibility` would make each measurement of a hidden row slow.
 */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  position: absolute;
  inset: 0;
}

/* React Navigation would also draw inactive tabs behind the active one. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}
