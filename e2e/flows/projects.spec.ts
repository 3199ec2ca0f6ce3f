import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import {
  dragCropCorner,
  getButton,
  openProject,
  openProjectsTab,
  takePhoto,
} from '../support/projects';

const SOCKS_ID = 5001;
const PROJECT_ROUTE = 'GET /projects/{username}/{id}.json';
const CREATE_PHOTO_ROUTE = 'POST /projects/{username}/{id}/create_photo.json';

test.use({ serverEnvironment: { PHOTO_POLL_INTERVAL: '100ms' } });

/** Returns the size of the server's copy of the second photo. */
async function measureUploadedPhoto(page: Page): Promise<{ width: number; height: number }> {
  await getButton(page, 'Photo 2').click();
  const image = page.locator('img[src*="/media/"]').last();
  await expect(image).toHaveJSProperty('complete', true);
  return image.evaluate(({ naturalWidth, naturalHeight }: HTMLImageElement) => ({
    width: naturalWidth,
    height: naturalHeight,
  }));
}

test('acceptance 7: a cast-on with a linked pattern is listed as in progress', async ({
  page,
  signIn,
}) => {
  await signIn('newbie');
  await openProjectsTab(page);

  await getButton(page, 'Cast on').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Winter socks');
  await getButton(page, /^Pattern, Link a pattern/).click();
  await page.getByRole('searchbox', { name: 'Search for a pattern' }).fill('harbor socks');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Harbor Socks/ })
    .first()
    .click();
  await getButton(page, 'Save').dblclick();
  await expect(getButton(page, 'Add photo')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, /^Winter socks, In progress/).click();

  await expect(getButton(page, 'Pattern, Harbor Socks')).toBeVisible();
});

test('acceptance 8: a square photo is done, and airplane mode fails an upload until Retry', async ({
  page,
  ravelry,
  signIn,
  setOffline,
}) => {
  await signIn('wren');
  await openProject(page, 'Winter socks');
  await takePhoto(page);
  await page.getByRole('radio', { name: 'Square' }).click();
  await getButton(page, 'Upload photo').click();
  expect(await measureUploadedPhoto(page)).toEqual({ width: 2048, height: 2048 });
  await getButton(page, 'Close').click();

  await takePhoto(page);
  // The server reads the project before it accepts the file, so this holds the upload open.
  await ravelry.injectFault({ route: PROJECT_ROUTE, hang: true });
  await getButton(page, 'Upload photo').click();
  await expect(getButton(page, 'Photo 3, uploading')).toBeVisible();
  await setOffline(true);
  await expect(getButton(page, 'Photo 3, upload failed. Retry')).toBeVisible();

  await ravelry.clearFaults();
  await setOffline(false);
  await getButton(page, 'Photo 3, upload failed. Retry').click();
  await expect(getButton(page, 'Photo 3')).toBeVisible();
  expect(await ravelry.countCalls(CREATE_PHOTO_ROUTE)).toBe(2);
});

test('a restart during an upload adds the dragged and rotated crop once', async ({
  page,
  ravelry,
  signIn,
  restartApp,
}) => {
  await signIn('wren');
  await openProject(page, 'Winter socks');
  await takePhoto(page);
  const frame = await page.getByTestId('crop-frame').boundingBox();
  await dragCropCorner(page, 0, -(frame?.height ?? 0) / 2);
  await page.mouse.up();
  await getButton(page, 'Rotate').click();
  await ravelry.injectFault({ route: PROJECT_ROUTE, hang: true });
  await getButton(page, 'Upload photo').click();
  await expect(getButton(page, 'Photo 2, uploading')).toBeVisible();

  await ravelry.clearFaults();
  await restartApp();
  await openProject(page, 'Winter socks');

  await expect(getButton(page, 'Photo 2')).toBeVisible();
  await expect(getButton(page, /^Photo \d/)).toHaveCount(2);
  expect(await ravelry.countCalls(CREATE_PHOTO_ROUTE)).toBe(1);
  // The top half of the 2400×3200 photo, turned on its side.
  const { width, height } = await measureUploadedPhoto(page);
  expect(width / height).toBeCloseTo(1600 / 2400, 1);
});

test('an edit that conflicts with the website offers Reload and Keep mine', async ({
  page,
  ravelry,
  signIn,
}) => {
  const notes = page.getByRole('textbox', { name: 'Notes' });
  const editOnWebsite = (text: string) =>
    ravelry.sendControl('edit-project', { projectId: SOCKS_ID, fields: { notes: text } });
  await signIn('wren');
  await openProject(page, 'Winter socks');
  await getButton(page, 'Edit project').click();

  await notes.fill('First phone edit');
  await editOnWebsite('First website edit');
  await getButton(page, 'Save').click();
  await getButton(page, 'Reload').click();
  await expect(notes).toHaveValue('First website edit');

  await notes.fill('Second phone edit');
  await editOnWebsite('Second website edit');
  await getButton(page, 'Save').click();
  await getButton(page, 'Keep mine').click();

  await expect(notes).toBeHidden();
  await expect(page.getByText('Second phone edit')).toBeVisible();
});

test('a photo that another device adds appears without a refresh', async ({
  page,
  signIn,
  stack,
}) => {
  const session = await signIn('wren');
  await openProject(page, 'Winter socks');
  const picture = await page.request.get('/camera.jpg');

  await page.request.post(`${stack.apiUrl}/projects/${SOCKS_ID}/photos`, {
    headers: {
      Authorization: `Bearer ${session.accessToken}`,
      'Idempotency-Key': '7c9e6679-7425-40de-944b-e07fc1f90ae7',
    },
    multipart: { photo: { name: 'a.jpg', mimeType: 'image/jpeg', buffer: await picture.body() } },
  });

  await expect(getButton(page, 'Photo 2')).toBeVisible();
});

for (const [timezoneId, localTime] of [
  ['America/Los_Angeles', '2026-03-14T23:30:00-07:00'],
  ['Pacific/Auckland', '2026-03-14T00:30:00+13:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a cast-on near midnight starts on the local day', async ({ page, ravelry, signIn }) => {
      await page.clock.setSystemTime(localTime);
      await signIn('newbie');
      await openProjectsTab(page);
      await getButton(page, 'Cast on').click();
      await page.getByRole('textbox', { name: 'Name' }).fill('Night owl');

      await getButton(page, 'Save').click();

      await expect(getButton(page, 'Add photo')).toBeVisible();
      await expect(page.getByText('Mar 14', { exact: true })).toBeVisible();
      const [call] = await ravelry.listCalls('POST /projects/{username}/create.json');
      expect(JSON.parse(call.body).started).toBe('2026-03-14');
    });
  });
}

test.describe('touch', () => {
  test.use({ hasTouch: true });

  test('a pinch zooms the crop to a part of the photo', async ({ page, context, signIn }) => {
    await signIn('wren');
    await openProject(page, 'Winter socks');
    await takePhoto(page);
    const devTools = await context.newCDPSession(page);
    const getTouchPoints = (distance: number) =>
      [-1, 1].map((side, id) => ({ id, x: 195 + (side * distance) / 2, y: 380 }));

    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: getTouchPoints(60),
    });
    for (let distance = 70; distance <= 240; distance += 10) {
      await devTools.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: getTouchPoints(distance),
      });
    }
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await getButton(page, 'Upload photo').click();

    const { width, height } = await measureUploadedPhoto(page);
    expect(height).toBeLessThan(1600);
    expect(width / height).toBeCloseTo(2400 / 3200, 1);
  });
});
