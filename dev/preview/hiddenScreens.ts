/**
 * React Navigation hides an inactive screen with `display: none` in a browser. Its list rows then
 * measure zero, and FlashList renders all of them. A phone keeps such a screen laid out.
 * Absolute positioning keeps it from taking space from its visible siblings.
 */
export function keepHiddenScreensLaidOut(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(
    `#root div[style*="display: none"] {
      display: flex !important;
      visibility: hidden;
      position: absolute;
      inset: 0;
    }`,
  );
  document.adoptedStyleSheets.push(styleSheet);
}
