import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './projects';

interface SeedTopic {
  id: number;
  title: string;
  /** The post at which the topic first opens for the member "wren". */
  openingPostNumber: number;
}

/** Records of dev/seed/boards.json. */
export const SOCK_ALONG = { id: 4001, title: 'January sock-along', openingPostNumber: 42 };
export const LONG_TOPIC = {
  id: 4003,
  title: 'The never-ending sock chat',
  openingPostNumber: 2501,
};
export const VARIED_TOPIC = {
  id: 4004,
  title: 'Heel flap or short-row heel',
  openingPostNumber: 1,
};
export const LOCKED_TOPIC = { id: 4005, title: 'December sock-along', openingPostNumber: 50 };

export const POSTS_ROUTE = 'GET /topics/{id}/posts.json';
export const REPLY_ROUTE = 'POST /topics/{id}/reply.json';

export function getPostMenu(page: Page, postNumber: number): Locator {
  return getButton(page, `Actions for post ${postNumber}`);
}

export function getReplyInput(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Reply' });
}

export function getTopicRow(page: Page, { title }: SeedTopic): Locator {
  return getButton(page, new RegExp(`^${title}`));
}

export async function openSockBoard(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Boards' }).click();
  await getButton(page, /^Sock Knitters Circle/).click();
}

/** Waits for the initial scroll, during which a click would reach a recycled row. */
export async function openTopic(page: Page, topic: SeedTopic): Promise<void> {
  await getTopicRow(page, topic).click();
  await expect(getPostMenu(page, topic.openingPostNumber)).toBeInViewport();
  await expect(page.getByRole('progressbar')).toBeHidden();
}

export async function jumpTo(page: Page, target: string): Promise<void> {
  await getButton(page, 'Jump to').click();
  await getButton(page, target).click();
}

/** Turns the mouse wheel over the list until `locator` is on screen. */
export async function scrollUntilVisible(
  page: Page,
  locator: Locator,
  deltaY: number,
): Promise<void> {
  await page.mouse.move((page.viewportSize()?.width ?? 0) / 2, 300);
  await expect(async () => {
    await page.mouse.wheel(0, deltaY);
    await expect(locator).toBeInViewport({ timeout: 150 });
  }).toPass({ intervals: [0] });
}
