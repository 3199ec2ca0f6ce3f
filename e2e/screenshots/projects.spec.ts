import type { Page } from '@playwright/test';

import { CAMERA_PERMISSION_KEY } from '../../dev/preview/controls';
import {
  dragCropCorner,
  getButton,
  openProject,
  openProjectsTab,
  takePhoto,
} from '../support/projects';
import { expect, test } from '../support/screenshotFixtures';

const LIST_ROUTE = 'GET /projects/{username}/list.json';
const GALLERY_ROUTE = 'GET /patterns/{id}/projects.json';
const GALLERY_URL = '**/patterns/*/projects?*';
const PROJECT_ROUTE = 'GET /projects/{username}/{id}.json';

/** Delays the requests to `url` until the returned function is called. */
async function delayRequests(page: Page, url: string): Promise<() => void> {
  let resume;
  const resumption = new Promise((resolve) => (resume = resolve));
  await page.route(url, (route) => resumption.then(() => route.fallback()));
  return resume;
}

test('project list and detail', async ({ page, signIn, setOffline, captureScreen }) => {
  await signIn('wren');
  await openProjectsTab(page);
  await expect(getButton(page, /^Winter socks/)).toBeVisible();
  await captureScreen('projects-list');
  await getButton(page, 'Sort projects').click();
  await expect(page.getByRole('radio', { name: 'Name' })).toBeVisible();
  await captureScreen('projects-sort');
  await getButton(page, 'Close').click();
  await getButton(page, 'Search projects').click();
  await page.getByRole('searchbox', { name: 'Search your projects' }).fill('teapot');
  await expect(page.getByText('No projects match')).toBeVisible();
  await captureScreen('projects-no-match');
  await getButton(page, 'Show all projects').click();

  await openProject(page, 'Night Ferry');
  await captureScreen('projects-detail-photos');
  await getButton(page, 'Photo 1').click();
  await captureScreen('projects-photo-viewer');
  await getButton(page, 'Delete photo').click();
  await expect(page.getByText('Delete this photo?')).toBeVisible();
  await captureScreen('projects-delete-photo');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();

  await page.getByRole('radio', { name: 'Frogged' }).click();
  await openProject(page, 'The cardigan');
  await captureScreen('projects-detail-bare');
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'All' }).click();
  await setOffline(true);
  await captureScreen('projects-list-offline');
  await getButton(page, /^Dusk shawl/).click();
  await expect(page.getByText(/isn’t saved on your phone/)).toBeVisible();
  await captureScreen('projects-detail-offline');
});

test('empty list and cast on', async ({ page, ravelry, signIn, restartApp, captureScreen }) => {
  await ravelry.injectFault({ route: LIST_ROUTE, status: 503 });
  await signIn('newbie');
  const resumeRequests = await delayRequests(page, '**/projects');
  await openProjectsTab(page);
  await captureScreen('projects-list-loading');
  resumeRequests();
  await expect(page.getByText(/Ravelry isn’t responding/).first()).toBeVisible();
  await captureScreen('projects-list-error');
  await ravelry.clearFaults();
  await restartApp();
  await openProjectsTab(page);
  await expect(page.getByText('Nothing on the needles yet')).toBeVisible();
  await captureScreen('projects-list-empty');

  await getButton(page, 'Cast on').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Give your project a name.')).toBeVisible();
  await captureScreen('projects-cast-on-invalid');
  await getButton(page, /^Pattern, Link/).click();
  await page.getByRole('searchbox', { name: 'Search for a pattern' }).fill('socks');
  const pattern = page
    .getByRole('dialog')
    .getByRole('button', { name: /^Harbor Socks/ })
    .first();
  await expect(
    page.getByRole('dialog').getByRole('button', { name: /Socks/ }).nth(2),
  ).toBeVisible();
  await captureScreen('projects-pattern-picker');
  await pattern.click();

  await restartApp();
  await openProjectsTab(page);
  await getButton(page, 'Cast on').click();
  await ravelry.injectFault({ route: 'POST /projects/{username}/create.json', disconnect: true });
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen('projects-cast-on-unconfirmed');
});

test('edit and conflict', async ({ page, ravelry, signIn, setOffline, captureScreen }) => {
  await signIn('wren');
  await openProject(page, 'Winter socks');
  await getButton(page, 'Edit project').click();
  await expect(getButton(page, 'Save')).toBeVisible();
  await captureScreen('projects-edit');
  await page.getByRole('textbox', { name: 'Progress (%)' }).fill('120');
  await getButton(page, 'Save').click();
  await expect(page.getByText(/whole number/)).toBeVisible();
  await captureScreen('projects-edit-invalid');
  await page.getByRole('radio', { name: 'Finished' }).click();
  await ravelry.sendControl('edit-project', { projectId: 5001, fields: { progress: 80 } });
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Keep mine')).toBeVisible();
  await captureScreen('projects-edit-conflict');
  await setOffline(true);
  await getButton(page, 'Keep mine').click();
  await expect(page.getByText('Needs connection')).toBeVisible();
  await captureScreen('projects-edit-offline');
});

test('camera, crop and uploads', async ({ page, ravelry, signIn, setOffline, captureScreen }) => {
  await signIn('wren');
  await openProject(page, 'Winter socks');
  await captureScreen('projects-detail');
  await page.evaluate((key) => localStorage.setItem(key, 'denied'), CAMERA_PERMISSION_KEY);
  await getButton(page, 'Add photo').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen('projects-camera-denied');
  await getButton(page, 'Open Settings').click();
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await captureScreen('projects-camera');
  await getButton(page, 'Take photo').click();
  await expect(page.getByTestId('crop-frame')).toBeVisible();
  await captureScreen('projects-crop');
  await dragCropCorner(page, -90, -140);
  await captureScreen('projects-crop-dragging');
  await page.mouse.up();
  await page.getByRole('radio', { name: 'Square' }).click();
  await getButton(page, 'Rotate').click();
  await getButton(page, 'Move and zoom buttons').click();
  await getButton(page, 'Move crop down').click();
  await captureScreen('projects-crop-square');

  await ravelry.injectFault({ route: PROJECT_ROUTE, hang: true });
  await getButton(page, 'Upload photo').click();
  await expect(getButton(page, 'Photo 2, uploading')).toBeVisible();
  await captureScreen('projects-upload-running');
  await setOffline(true);
  await takePhoto(page);
  await getButton(page, 'Upload photo').click();
  await expect(getButton(page, 'Photo 3, waiting to upload')).toBeVisible();
  await captureScreen('projects-upload-failed');

  await ravelry.clearFaults();
  await ravelry.sendControl('photo-processing', { stall: true });
  await setOffline(false);
  await getButton(page, 'Back').click();
  await captureScreen('projects-list-pending-photos');
  await getButton(page, '2 photos not on Ravelry yet').click();
  await expect(getButton(page, 'Photo 2, sending to Ravelry')).toBeVisible();
  await captureScreen('projects-uploads');
});

test('gallery and another member’s project', async ({ page, signIn, captureScreen }) => {
  await signIn('wren');
  await openProject(page, 'Winter socks');
  await getButton(page, 'Pattern, Harbor Socks').click();
  const firstProject = getButton(page, /Harbor Socks.* by /).first();
  await firstProject.scrollIntoViewIfNeeded();
  await captureScreen('projects-strip');
  await getButton(page, 'See all projects').click();
  await expect(page.getByText(/projects with photos/)).toBeVisible();
  await captureScreen('projects-gallery');
  await firstProject.click();
  await expect(page.getByText('Completed', { exact: true })).toBeVisible();
  await captureScreen('projects-member-detail');
});

test('detail while loading and failed', async ({ page, ravelry, signIn, captureScreen }) => {
  await signIn('wren');
  await openProjectsTab(page);
  await ravelry.injectFault({ route: PROJECT_ROUTE, status: 503 });
  const resumeRequests = await delayRequests(page, '**/projects/*');
  await getButton(page, /^Dusk shawl/).click();
  await expect(getButton(page, 'Count rows')).toBeVisible();
  await captureScreen('projects-detail-loading');
  resumeRequests();
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen('projects-detail-error');
});

test('gallery while loading and failed', async ({ page, ravelry, signIn, captureScreen }) => {
  await signIn('wren');
  await openProject(page, 'Winter socks');
  await ravelry.injectFault({ route: GALLERY_ROUTE, status: 503 });
  const resumeRequests = await delayRequests(page, GALLERY_URL);
  await getButton(page, 'Pattern, Harbor Socks').click();
  await getButton(page, 'Projects').click();
  await captureScreen('projects-gallery-loading');
  resumeRequests();
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen('projects-gallery-error');
});

test('gallery offline and empty', async ({ page, signIn, setOffline, captureScreen }) => {
  await signIn('wren');
  await openProject(page, 'Winter socks');
  await page.route(GALLERY_URL, (route) => route.abort());
  await getButton(page, 'Pattern, Harbor Socks').click();
  await getButton(page, 'Projects').click();
  await setOffline(true);
  await expect(page.getByText(/isn’t saved on your phone/)).toBeVisible();
  await captureScreen('projects-gallery-offline');

  await page.route(GALLERY_URL, (route) =>
    route.fulfill({
      json: { projects: [], totalCount: 0 },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
  await setOffline(false);
  await expect(page.getByText('No project photos yet')).toBeVisible();
  await captureScreen('projects-gallery-empty');
});
