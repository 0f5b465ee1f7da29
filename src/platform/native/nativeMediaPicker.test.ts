import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { nativeMediaPicker } from './nativeMediaPicker';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual<object>('react-native-permissions/mock'),
);

const resizeImage = jest.mocked(ImageResizer.createResizedImage);
const heicAsset = { uri: 'file:///tmp/a.heic', type: 'image/jpg', fileSize: 9_000_000 };
const resized = {
  uri: 'file:///b.jpg',
  path: '/b.jpg',
  name: 'b.jpg',
  size: 700,
  width: 2048,
  height: 1536,
};

beforeEach(() => {
  jest.mocked(launchCamera).mockResolvedValue({ didCancel: true });
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [heicAsset] });
  resizeImage.mockResolvedValue(resized);
});
afterEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

it('returns the re-encoded image instead of the original', async () => {
  const actual = await nativeMediaPicker.pickImage();

  expect(actual).toMatchObject({
    status: 'picked',
    file: { type: 'image', uri: resized.uri, mimeType: 'image/jpeg', sizeBytes: 700, width: 2048 },
  });
});

it('scales down to 2048 px and drops the metadata', async () => {
  await nativeMediaPicker.pickImage();

  const [, width, height, format, , , , keepsMetadata, options] = resizeImage.mock.calls[0] ?? [];
  expect({ width, height, format, keepsMetadata, options }).toEqual({
    width: 2048,
    height: 2048,
    format: 'JPEG',
    keepsMetadata: false,
    options: { mode: 'contain', onlyScaleDown: true },
  });
});

it('reports an undecodable image as unavailable', async () => {
  resizeImage.mockRejectedValue(new Error('Unable to load source image'));

  expect(await nativeMediaPicker.pickImage()).toEqual({ status: 'unavailable' });
});

it('rounds the duration of a video down to whole seconds', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [{ uri: 'file:///tmp/a.mp4', type: 'video/mp4', fileSize: 5000, duration: 60.7 }],
  });

  const actual = await nativeMediaPicker.pickImageOrVideo();

  expect(actual).toMatchObject({ file: { type: 'video', durationSeconds: 60, sizeBytes: 5000 } });
});

it('passes the duration limit to the camera', async () => {
  await nativeMediaPicker.recordVideo(60);

  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({ mediaType: 'video', durationLimit: 60 }),
  );
});

it.each([
  [{ didCancel: true }, { status: 'cancelled' }],
  [{ errorCode: 'permission' }, { status: 'denied', permission: 'camera' }],
  [{ errorCode: 'camera_unavailable' }, { status: 'unavailable' }],
  [{ errorCode: 'others' }, { status: 'unavailable' }],
] as const)('maps the response %j to %j', async (response, expected) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await nativeMediaPicker.takePhoto()).toEqual(expected);
});

it('does not open the camera on iOS when its permission is blocked', async () => {
  jest.mocked(request).mockResolvedValueOnce('blocked');

  expect(await nativeMediaPicker.takePhoto()).toEqual({ status: 'denied', permission: 'camera' });
  expect(launchCamera).not.toHaveBeenCalled();
});

it('names the microphone when only its permission is blocked', async () => {
  jest.mocked(request).mockResolvedValueOnce('granted').mockResolvedValueOnce('blocked');

  const actual = await nativeMediaPicker.recordVideo(60);

  expect(actual).toEqual({ status: 'denied', permission: 'microphone' });
});

it('requests no permission on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await nativeMediaPicker.recordVideo(60);

  expect(request).not.toHaveBeenCalled();
});
