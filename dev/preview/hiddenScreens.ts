/**
 * React Navigation hides an inactive screen with `display: none` in a browser. Its list rows then
 * measure zero, and FlashList renders all of them. A phone keeps such a screen laid out.
 */
export function keepHiddenScreensLaidOut(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(
    '#root div[style*="display: none"] { display: flex !important; visibility: hidden; }',
  );
  document.adoptedStyleSheets.push(styleSheet);
}
