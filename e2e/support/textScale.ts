import type { Page } from '@playwright/test';

import { FONT_SCALE_KEY } from '../../dev/preview/controls';

/** The part of React's internal node that leads from an element to the props of its components. */
interface Fiber {
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  stateNode: unknown;
  return: Fiber | null;
}

/** Runs in the page before the app, so it must not reference anything outside its body. */
function installTextScale({ scale, storageKey }: { scale: number; storageKey: string }): void {
  // A blank page has no storage.
  if (location.protocol === 'http:') localStorage.setItem(storageKey, String(scale));
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`html { text-size-adjust: ${scale * 100}% !important; }`);
  document.adoptedStyleSheets.push(styleSheet);

  /** React Native for Web drops both props, so they are only in the component tree. */
  function findScaleLimit(element: Element): number | undefined {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    let fiber = (fiberEntry?.[1] as Fiber | undefined)?.return;
    while (fiber && !(fiber.stateNode instanceof Element)) {
      const props = fiber.memoizedProps;
      const limit = props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier;
      if (limit) return limit;
      fiber = fiber.return;
    }
    return undefined;
  }

  new MutationObserver(() => {
    for (const element of Array.from(document.querySelectorAll<HTMLElement>('[dir]'))) {
      const limit = findScaleLimit(element);
      if (limit) element.style.setProperty('text-size-adjust', `${Math.min(scale, limit) * 100}%`);
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Emulates the system text size, with the limits that a phone applies to single texts. */
export async function emulateTextScale(page: Page, scale: number): Promise<void> {
  await page.addInitScript(installTextScale, { scale, storageKey: FONT_SCALE_KEY });
}
