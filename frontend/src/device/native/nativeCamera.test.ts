import {
  ImageManipulator,
  type ImageManipulatorContext,
} from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { nativeCamera } from './nativeCamera';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));

const PICKER_RESULT = {
  canceled: false as const,
  assets: [{ uri: 'file:///cache/original.heic', width: 0, height: 0 }],
};

function mockPhoto(width: number, height: number) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/compressed.jpg' })),
  };
  const context = {
    release: jest.fn(),
    renderAsync: async () => image,
    resize: jest.fn(),
  };
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue(context as unknown as ImageManipulatorContext);
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue(PICKER_RESULT);
  return { context, image };
}

it.each([
  [4000, 3000, { width: 1600 }],
  [3000, 4000, { height: 1600 }],
  [1601, 1601, { width: 1600 }],
])(
  'resizes a %i × %i photo by its long side',
  async (width, height, expectedSize) => {
    const { context } = mockPhoto(width, height);

    await nativeCamera.takePhoto();

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  },
);

it.each([
  [1600, 1200],
  [640, 480],
])('does not resize a %i × %i photo', async (width, height) => {
  const { context } = mockPhoto(width, height);

  await nativeCamera.takePhoto();

  expect(context.resize).not.toHaveBeenCalled();
});

it('re-encodes a small photo as JPEG', async () => {
  const { image } = mockPhoto(640, 480);

  await nativeCamera.takePhoto();

  expect(image.saveAsync).toHaveBeenCalledWith({
    format: 'jpeg',
    compress: 0.7,
  });
});

it('releases the native objects when saving fails', async () => {
  const { context, image } = mockPhoto(640, 480);
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(nativeCamera.takePhoto()).rejects.toThrow('ENOSPC');

  expect(image.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
});

it('returns null when the user cancels', async () => {
  jest
    .mocked(ImagePicker.launchCameraAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeCamera.takePhoto()).toBeNull();
});

it.each([
  ['a photo', PICKER_RESULT, 'file:///cache/compressed.jpg'],
  [
    'an error',
    { code: 'E_PICKER', message: 'Failed to read the result' },
    null,
  ],
  ['null', null, null],
])(
  'recovers from a pending result that is %s',
  async (_description, pendingResult, expectedUri) => {
    mockPhoto(640, 480);
    jest
      .mocked(ImagePicker.getPendingResultAsync)
      .mockResolvedValue(pendingResult);

    expect(await nativeCamera.recoverPendingPhoto()).toBe(expectedUri);
  },
);
