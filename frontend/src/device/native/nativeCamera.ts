import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { CameraAdapter } from '../camera';
import { createNativePermission } from './nativePermission';

const MAX_PHOTO_SIDE_PX = 1600;
const JPEG_QUALITY = 0.7;

async function compressPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker can report a size of 0, so the decoded image is measured.
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > MAX_PHOTO_SIDE_PX) {
    // Passing one dimension preserves the aspect ratio.
    context.resize(
      image.width >= image.height
        ? { width: MAX_PHOTO_SIDE_PX }
        : { height: MAX_PHOTO_SIDE_PX },
    );
    const originalImage = image;
    image = await context.renderAsync();
    originalImage.release();
  }
  try {
    const result = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return result.uri;
  } finally {
    image.release();
    context.release();
  }
}

async function compressPickerResult(
  result: ImagePicker.ImagePickerResult,
): Promise<string | null> {
  const asset = result.assets?.[0];
  return asset ? compressPhoto(asset.uri) : null;
}

export const nativeCamera: CameraAdapter = {
  ...createNativePermission(
    ImagePicker.getCameraPermissionsAsync,
    ImagePicker.requestCameraPermissionsAsync,
  ),

  takePhoto: async () =>
    compressPickerResult(
      await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }),
    ),

  async recoverPendingPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? compressPickerResult(result) : null;
  },
};
