import { Camera } from 'expo-camera';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { files } from './files';
import { imagePicker } from './imagePicker';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('./files', () => ({
  files: {
    consumePickedFile: jest.fn(),
    createTemporaryFile: async ({ name }) => ({
      uri: `file:///temporary/${name}`,
    }),
  },
}));

beforeEach(() => {
  launchCamera.mockReset();
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

it('returns a form part for the chosen photo', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///cache/a.heic' }],
  });

  await expect(imagePicker.pickPhoto('library')).resolves.toEqual({
    uri: 'file:///temporary/a.heic',
    name: 'photo',
    type: 'application/octet-stream',
  });
});

it("leaves no copy of the photo in the picker's directory", async () => {
  const asset = { uri: 'file:///cache/card.jpg' };
  launchCamera.mockResolvedValue({ assets: [asset] });

  await imagePicker.pickPhoto('camera');

  expect(files.consumePickedFile).toHaveBeenCalledWith(asset);
});

it('returns null when the user cancels', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  await expect(imagePicker.pickPhoto('camera')).resolves.toBeNull();
});

it('does not launch the camera without permission', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(imagePicker.pickPhoto('camera')).rejects.toMatchObject({
    code: 'photo_permission_denied',
  });
  expect(launchCamera).not.toHaveBeenCalled();
});

it('rejects when the library resolves with an error code', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

  await expect(imagePicker.pickPhoto('camera')).rejects.toMatchObject({
    code: 'photo_camera_unavailable',
  });
});
