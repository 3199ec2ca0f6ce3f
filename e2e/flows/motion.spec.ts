import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

/** Opens the Sort sheet, and returns its vertical offset in each of its first frames. */
function recordSheetOffsets(page: Page): Promise<number[]> {
  return page.getByRole('button', { name: 'Sort', exact: true }).evaluate(async (button) => {
    (button as HTMLElement).click();
    const offsets: number[] = [];
    while (offsets.length < 10) {
      await new Promise(requestAnimationFrame);
      const options = document.querySelector('[role="radiogroup"]');
      if (options) offsets.push(options.getBoundingClientRect().top);
    }
    return offsets;
  });
}

test('a sheet appears without sliding when the system reduces motion', async ({ page, signIn }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await signIn('wren');

  const actual = await recordSheetOffsets(page);

  expect(new Set(actual).size).toBe(1);
});
