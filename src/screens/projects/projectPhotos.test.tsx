import {
  createTestSession,
  failWith,
  NO_RESPONSE,
  OTHER_MEMBER,
  renderApp,
  WREN,
} from '../../../test/app';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/app/interactions';
import { createProject } from '../../../test/fixtures/projects';
import { createTestServices, TEST_PHOTO } from '../../../test/services';

import { useConnectionStore } from '@/api/connection';
import { addUpload, getPhotoPath, setUploadState } from '@/storage/photoUploadStore';

const PROJECT = createProject();
const DETAIL_ROUTE = ['ProjectDetail', { projectId: PROJECT.id, ownerUsername: 'wren' }];
const PHOTO_ID = 'upload-1';
const PHOTO_PATH = getPhotoPath(WREN.userId, PHOTO_ID);
const FAILED_LABEL = 'Photo 1, upload failed. Retry';
const PROCESSING_LABEL = 'Photo 1, sending to Ravelry';

const findButton = (name) => screen.findByRole('button', { name });
const createServerUpload = (state, id = PHOTO_ID) => ({
  id,
  state,
  url: 'http://api.test/media/a.jpg',
});
const acceptUpload = async ({ headers }) => ({
  outcome: 'responded',
  status: 201,
  body: createServerUpload('processing', headers['Idempotency-Key']),
});

const hangUntilAborted = ({ signal }) =>
  new Promise((resolve) =>
    signal.addEventListener('abort', () => resolve({ outcome: 'cancelled' })),
  );
const getUploadRequest = (app) => app.services.transfers.uploadFile.mock.calls[0][0];
const setForeground = (isForeground) =>
  act(async () => useConnectionStore.setState({ isForeground }));

/** Launches with one upload that was left in `state`. */
function launchWithUpload(state, { api, uploadFile = acceptUpload, ...options } = {}) {
  const { transfers } = createTestServices();
  return renderApp({
    route: DETAIL_ROUTE,
    api: {
      'GET /projects/{projectId}': PROJECT,
      'GET /photos/{photoId}': createServerUpload(state === 'failed' ? 'failed' : 'processing'),
      ...api,
    },
    services: { transfers: { ...transfers, uploadFile: jest.fn(uploadFile) } },
    prepare: async ({ files }) => {
      await files.writeText(PHOTO_PATH, 'jpeg');
      addUpload(WREN.userId, PHOTO_ID, PROJECT.id);
      if (state === 'pending') return;
      setUploadState(WREN.userId, PHOTO_ID, 'uploading');
      setUploadState(WREN.userId, PHOTO_ID, state);
    },
    ...options,
  });
}

describe('capture', () => {
  async function openAddPhoto(services = {}) {
    const api = { 'GET /projects/{projectId}': PROJECT };
    const app = await renderApp({ route: DETAIL_ROUTE, api, services });
    await pressButton('Add photo');
    return app;
  }

  it('renders a rotated square at no more than 2048 px', async () => {
    const app = await openAddPhoto();
    await pressButton('Choose from library');
    await pressButton('Rotate');
    fireEvent.press(screen.getByRole('radio', { name: 'Square' }));

    await pressButton('Upload photo');

    await findButton(/^Photo 1/);
    expect(app.services.imageEditor.renderJpeg).toHaveBeenCalledWith(TEST_PHOTO, {
      rotationDegrees: 90,
      crop: { x: 0, y: 500, width: 3000, height: 3000 },
      maxLongEdge: 2048,
    });
  });

  it('stores the file in the documents directory before the first attempt', async () => {
    const app = await openAddPhoto();
    const existenceChecks = [];
    app.services.transfers.uploadFile.mockImplementation((request) => {
      existenceChecks.push(app.services.files.exists(request.path));
      return acceptUpload(request);
    });

    await pressButton('Take photo');
    await pressButton('Upload photo');

    await waitFor(() => expect(existenceChecks).toEqual([true]));
  });

  it('keeps the crop on screen when the file cannot be stored', async () => {
    const app = await openAddPhoto();
    jest.spyOn(app.services.files, 'importFile').mockRejectedValue(new Error('Disk is full'));

    await pressButton('Take photo');
    await pressButton('Upload photo');

    await screen.findByText(/Couldn’t save the photo/);
    expect(screen.getByRole('button', { name: 'Upload photo' })).toBeEnabled();
  });

  it('offers the library and the settings without camera permission', async () => {
    const camera = { ...createTestServices().camera, getPermission: async () => 'denied' };
    await openAddPhoto({ camera });

    await pressButton('Open Settings');
    await pressButton('Choose from library');

    await findButton('Upload photo');
    expect(camera.openSettings).toHaveBeenCalled();
  });
});

describe('upload queue', () => {
  it('sends a photo taken offline once the network returns', async () => {
    const app = await launchWithUpload('pending', { isOffline: true });
    expect(app.services.transfers.uploadFile).not.toHaveBeenCalled();

    await app.setOffline(false);

    expect(await findButton(PROCESSING_LABEL)).toBeVisible();
  });

  it('shows the transfer’s progress', async () => {
    const app = await launchWithUpload('pending', { uploadFile: hangUntilAborted });
    const { onProgress } = getUploadRequest(app);

    act(() => onProgress({ transferredBytes: 40, totalBytes: 100 }));

    expect(await screen.findByLabelText('Upload progress')).toHaveAccessibilityValue({ now: 40 });
  });

  it('keeps the file until polling reports Ravelry’s confirmation', async () => {
    const app = await launchWithUpload('pending');
    await findButton(PROCESSING_LABEL);
    expect(app.services.files.exists(PHOTO_PATH)).toBe(true);

    app.api.on('GET /photos/{photoId}', createServerUpload('done'));

    await waitFor(() => expect(app.services.files.exists(PHOTO_PATH)).toBe(false));
  });

  it('does not send the file again after a restart if the server has it', async () => {
    const app = await launchWithUpload('uploading', {
      api: { 'POST /photos/{photoId}/retry': createServerUpload('processing') },
    });

    await findButton(PROCESSING_LABEL);

    expect(app.services.transfers.uploadFile).not.toHaveBeenCalled();
  });

  it('retries a server error once and then fails', async () => {
    const uploadFile = async () => ({ outcome: 'responded', status: 503, body: null });
    const app = await launchWithUpload('pending', { uploadFile });

    await findButton(FAILED_LABEL);

    expect(app.services.transfers.uploadFile).toHaveBeenCalledTimes(2);
  });

  it('reports a refused upload by its route', async () => {
    const body = { code: 'invalid_image' };
    const uploadFile = async () => ({ outcome: 'responded', status: 422, body });
    const app = await launchWithUpload('pending', { uploadFile });

    await findButton(FAILED_LABEL);

    expect(app.services.crashReporter.reportFailedCall).toHaveBeenCalledWith({
      method: 'POST',
      route: '/projects/{projectId}/photos',
      status: 422,
      code: 'invalid_image',
    });
  });

  it('resumes a transfer that the system closed in the background', async () => {
    let finishTransfer;
    const uploadFile = () => new Promise((resolve) => (finishTransfer = resolve));
    const app = await launchWithUpload('pending', { uploadFile });
    app.services.transfers.uploadFile.mockImplementation(acceptUpload);

    await setForeground(false);
    await act(async () => finishTransfer({ outcome: 'networkError' }));
    await setForeground(true);

    expect(await findButton(PROCESSING_LABEL)).toBeVisible();
  });

  it('aborts a transfer that started while its removal was being confirmed', async () => {
    const app = await launchWithUpload('pending', {
      uploadFile: hangUntilAborted,
      isOffline: true,
    });
    await app.navigate('PhotoUploads');
    await pressButton('Remove photo 1');
    await app.setOffline(false);

    await pressButton('Remove');

    await waitFor(() => expect(getUploadRequest(app).signal.aborted).toBe(true));
  });

  it('aborts the transfer while Delete my data runs', async () => {
    const api = { 'DELETE /account/data': NO_RESPONSE };
    const app = await launchWithUpload('pending', { api, uploadFile: hangUntilAborted });
    await app.navigate('DeleteData');

    await pressButton('Delete my data');
    await pressButton('Delete');

    await waitFor(() => expect(getUploadRequest(app).signal.aborted).toBe(true));
  });

  it('resumes the transfer after Delete my data has failed', async () => {
    const api = { 'DELETE /account/data': failWith(403, 'forbidden') };
    const app = await launchWithUpload('pending', { api, uploadFile: hangUntilAborted });
    await app.navigate('DeleteData');

    await pressButton('Delete my data');
    await pressButton('Delete');

    await waitFor(() => expect(app.services.transfers.uploadFile).toHaveBeenCalledTimes(2));
  });

  it('warns about Ravelry’s copy when an upload finishes in the open viewer', async () => {
    const app = await launchWithUpload('processing');
    await pressButton(PROCESSING_LABEL);
    const photo = createServerUpload('done');
    const photos = [{ ...photo, thumbUrl: photo.url }];
    app.api.on('GET /photos/{photoId}', photo);
    app.api.on('GET /projects/{projectId}', createProject({ photos }));
    await app.emitChange('project', PROJECT.id);
    await waitFor(() => expect(app.services.files.exists(PHOTO_PATH)).toBe(false));

    await pressButton('Delete photo');

    expect(screen.getByText(/deleted from your project on Ravelry too/)).toBeVisible();
  });

  it('offers Retry when the server’s job fails', async () => {
    const app = await launchWithUpload('processing', {
      api: { 'POST /photos/{photoId}/retry': createServerUpload('processing') },
    });
    app.api.on('GET /photos/{photoId}', {
      ...createServerUpload('failed'),
      errorCode: 'unauthorized',
    });
    await app.emitChange('project', PROJECT.id);

    await pressButton(FAILED_LABEL);

    await waitFor(() => expect(app.api.getCalls('POST /photos/{photoId}/retry')).toHaveLength(1));
  });

  it('fails instead of dropping a photo that the server no longer has', async () => {
    await launchWithUpload('processing', {
      api: { 'GET /photos/{photoId}': failWith(404, 'not_found') },
    });

    expect(await findButton(FAILED_LABEL)).toBeVisible();
  });

  it('removes a failed photo from the server and the device', async () => {
    const app = await launchWithUpload('failed', {
      api: { 'DELETE /photos/{photoId}': undefined },
    });

    await pressButton('Remove photo 1');
    await pressButton('Remove');

    await waitFor(() => expect(app.services.files.exists(PHOTO_PATH)).toBe(false));
    expect(app.api.getCalls('DELETE /photos/{photoId}')).toHaveLength(1);
  });

  it('holds a pending photo while another member is signed in', async () => {
    const app = await launchWithUpload('pending', { isOffline: true });
    await app.services.secureStore.setItem(
      'session',
      JSON.stringify(createTestSession(OTHER_MEMBER)),
    );
    await app.restart();

    await app.setOffline(false);
    await app.navigate('PhotoUploads');

    await screen.findByText('Nothing left to upload');
    expect(app.services.transfers.uploadFile).not.toHaveBeenCalled();
    expect(app.services.files.exists(PHOTO_PATH)).toBe(true);
  });
});
