import { Camera } from 'expo-camera';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { CodedError } from '../api/errors';
import { files } from './files';

// The server keeps no more than this, so a larger upload would only be slower.
const MAX_DIMENSION_PIXELS = 2400;
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_DIMENSION_PIXELS,
  maxHeight: MAX_DIMENSION_PIXELS,
  quality: 0.9,
};
const ERROR_CODES = {
  camera_unavailable: 'photo_camera_unavailable',
  permission: 'photo_permission_denied',
  others: 'photo_picker_failed',
};

async function takePhoto() {
  // On Android, launchCamera fails without asking when the manifest declares the CAMERA permission.
  const { granted } = await Camera.requestCameraPermissionsAsync();
  return granted ? launchCamera(PICKER_OPTIONS) : { errorCode: 'permission' };
}

export const imagePicker = {
  /**
   * @param {'camera' | 'library'} source
   * @returns A file part for `FormData`, or null if the user cancels.
   */
  async pickPhoto(source) {
    const { didCancel, errorCode, errorMessage, assets } = await (source ===
    'camera'
      ? takePhoto()
      : launchImageLibrary(PICKER_OPTIONS));
    if (errorCode) {
      throw new CodedError(
        ERROR_CODES[errorCode],
        errorMessage ?? `Picker failed with errorCode=${errorCode}`,
      );
    }
    if (didCancel) {
      return null;
    }
    // The picker's copy would outlast sign-out, which removes only temporary files.
    const { uri } = await files.createTemporaryFile({
      name: assets[0].uri.split('/').at(-1),
      bytes: await files.consumePickedFile(assets[0]),
    });
    // The server detects the format from the bytes, and does not need the original file name.
    return { uri, name: 'photo', type: 'application/octet-stream' };
  },
};
