/*
 * A phone keeps the layout of a covered screen or an inactive tab, and does not draw it. In a
 * browser, React Navigation gives a covered screen `display: none`, so FlashList measures its rows
 * as 0 px high and mounts all of them, and it draws inactive tabs behind the active one.
 */
[aria-hidden='true'][style*='display: none'],
[style*='z-index: -1'] > [aria-hidden='true'] {
  display: flex !important;
  content-visibility: hidden;
}
