import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera as ExpoCamera } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { createCamera } from './camera';
import { DatePicker } from './DatePicker';
import { imageEditor } from './imageEditor';
import { PdfView } from './PdfView';
import { pickImage } from './pickImage';

jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PHOTO = { uri: 'file:///cache/photo.heic', width: 4000, height: 3000 };

/** Tracks dimensions, and rejects an out-of-bounds crop as Android's `Bitmap` does. */
function createManipulatorContext({ width, height }) {
  return {
    rotate(degrees) {
      if (degrees % 180 !== 0) [width, height] = [height, width];
      return this;
    },
    crop(rectangle) {
      const { originX, originY } = rectangle;
      const isInside = originX + rectangle.width <= width && originY + rectangle.height <= height;
      if (!isInside || originX < 0 || originY < 0) throw new Error('Invalid crop');
      return this.resize(rectangle);
    },
    resize(size) {
      ({ width, height } = size);
      return this;
    },
    release() {},
    renderAsync: async () => ({
      width,
      height,
      release() {},
      saveAsync: async ({ format }) => ({ uri: `file:///cache/edited.${format}`, width, height }),
    }),
  };
}

describe('image editor', () => {
  beforeEach(() => {
    ImageManipulator.manipulate.mockImplementation((source) =>
      createManipulatorContext(source === PHOTO.uri ? PHOTO : source),
    );
  });

  test.each([
    ['downscales the long edge', 0, [0, 0, 4000, 3000], [2048, 1536]],
    ['crops in the rotated coordinates', 90, [0, 0, 3000, 4000], [1536, 2048]],
    ['does not enlarge a small crop', 0, [10, 10, 500, 500], [500, 500]],
    ['clamps a crop to the bounds', 0, [3500.4, -0.7, 500.9, 400], [500, 400]],
  ])('%s', async (_title, rotationDegrees, [x, y, width, height], expectedSize) => {
    const edit = { rotationDegrees, crop: { x, y, width, height }, maxLongEdge: 2048 };

    const actual = await imageEditor.renderJpeg(PHOTO, edit);

    const [expectedWidth, expectedHeight] = expectedSize;
    expect(actual).toEqual({
      uri: 'file:///cache/edited.jpeg',
      width: expectedWidth,
      height: expectedHeight,
    });
  });
});

describe('image picker', () => {
  test('returns the chosen image', async () => {
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ ...PHOTO, fileName: 'IMG_1.heic' }] });

    expect(await pickImage()).toEqual(PHOTO);
  });

  test('resolves to null when cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickImage()).toBeNull();
  });
});

describe('camera', () => {
  let camera;

  beforeEach(() => {
    camera = createCamera();
  });

  test('reports a denied permission', async () => {
    ExpoCamera.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied' });

    expect(await camera.requestPermission()).toBe('denied');
  });

  test.each([
    ['a grant', { status: 'granted', canAskAgain: true }, 'granted'],
    ['an expired one-time grant', { status: 'denied', canAskAgain: true }, 'undetermined'],
    ['a permanent denial', { status: 'denied', canAskAgain: false }, 'denied'],
  ])('reads the permission after %s', async (_title, response, expected) => {
    ExpoCamera.getCameraPermissionsAsync.mockResolvedValue(response);

    expect(await camera.getPermission()).toBe(expected);
  });

  test('keeps reporting a refused request as denied', async () => {
    const response = { status: 'denied', canAskAgain: true };
    ExpoCamera.requestCameraPermissionsAsync.mockResolvedValue(response);
    ExpoCamera.getCameraPermissionsAsync.mockResolvedValue(response);

    await camera.requestPermission();

    expect(await camera.getPermission()).toBe('denied');
  });

  test('returns the captured photo', async () => {
    const ref = createRef();
    render(<camera.View ref={ref} facing="back" flash="off" />, {
      createNodeMock: () => ({ takePictureAsync: async () => ({ ...PHOTO, format: 'jpg' }) }),
    });

    expect(await ref.current.takePhoto()).toEqual(PHOTO);
  });

  test('reports a failure to start as an Error', () => {
    const onError = jest.fn();
    render(<camera.View facing="back" flash="off" onError={onError} />);

    fireEvent(screen.root, 'mountError', { message: 'Camera in use' });

    expect(onError).toHaveBeenCalledWith(new Error('Camera in use'));
  });
});

describe('PDF view', () => {
  const uri = 'file:///documents/pdfs/12.pdf';

  const getNativeView = () => screen.UNSAFE_getByType('Pdf');

  function resizeView(width, height) {
    fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width, height } } });
  }

  function renderView(props = {}) {
    render(<PdfView uri={uri} initialPageNumber={3} onPageChange={jest.fn()} {...props} />);
    resizeView(400, 700);
  }

  test('reports the page count', () => {
    const onLoad = jest.fn();
    renderView({ onLoad });

    fireEvent(getNativeView(), 'loadComplete', 12, '/documents/pdfs/12.pdf');

    expect(onLoad).toHaveBeenCalledWith(12);
  });

  test('keeps its native page prop when the parent saves a new page', () => {
    renderView();

    screen.rerender(<PdfView uri={uri} initialPageNumber={4} />);

    expect(getNativeView().props.page).toBe(3);
  });

  test('jumps to a page', () => {
    const ref = createRef();
    renderView({ ref });

    act(() => ref.current.goToPage(9));

    expect(getNativeView().props.page).toBe(9);
  });

  test('stays on the visible page after a rotation', () => {
    renderView();
    fireEvent(getNativeView(), 'pageChanged', 8);

    resizeView(700, 400);

    expect(getNativeView().props).toMatchObject({ page: 8, style: { width: 700, height: 400 } });
  });
});

describe('date picker', () => {
  const isAndroid = Platform.OS === 'android';

  function getNativeProps() {
    return isAndroid
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
  }

  test('opens on local midnight of its value', () => {
    render(<DatePicker title="Started" value="2026-03-08" />);

    expect(getNativeProps().value).toEqual(new Date(2026, 2, 8));
  });

  test('opens on the minimum date when its value is earlier', () => {
    render(<DatePicker title="Finished" value="2026-03-08" minimumDate="2026-04-01" />);

    expect(getNativeProps().value).toEqual(new Date(2026, 3, 1));
  });

  test('reports a dismissal as cancelled', () => {
    const onCancel = jest.fn();
    render(<DatePicker title="Started" value="2026-03-08" onCancel={onCancel} />);

    if (isAndroid) getNativeProps().onDismiss();
    else fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test.each([0, 23])('reports the local day of a selection at %i:30', (hour) => {
    const onSelect = jest.fn();
    render(<DatePicker title="Started" value="2026-03-08" onSelect={onSelect} />);

    act(() => getNativeProps().onValueChange({}, new Date(2026, 11, 31, hour, 30)));
    if (!isAndroid) fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onSelect.mock.calls).toEqual([['2026-12-31']]);
  });
});
