import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function openProjectsTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Projects' }).last().click();
}

export async function openProject(page: Page, name: string): Promise<void> {
  await openProjectsTab(page);
  await getButton(page, new RegExp(`^${name}`)).click();
  await expect(getButton(page, 'Add photo')).toBeVisible();
}

/** Goes from Project detail to the crop step. */
export async function takePhoto(page: Page): Promise<void> {
  await getButton(page, 'Add photo').click();
  await getButton(page, 'Take photo').click();
  await expect(page.getByTestId('crop-frame')).toBeVisible();
}

/** Presses the crop frame's bottom right corner and moves it, without releasing it. */
export async function dragCropCorner(page: Page, offsetX: number, offsetY: number): Promise<void> {
  const frame = await page.getByTestId('crop-frame').boundingBox();
  if (!frame) throw new Error('The crop frame is not visible');
  const corner = { x: frame.x + frame.width, y: frame.y + frame.height };
  await page.mouse.move(corner.x, corner.y);
  await page.mouse.down();
  await page.mouse.move(corner.x + offsetX, corner.y + offsetY, { steps: 20 });
}
