import { render } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';

import { QrScanner } from './QrScanner';

jest.mock('expo-camera', () => ({
  CameraView: jest.fn(() => null),
  useCameraPermissions: jest.fn(),
}));

async function renderScanner(permission) {
  const props = { onScan: jest.fn(), onPermissionDenied: jest.fn() };
  useCameraPermissions.mockReturnValue([permission]);
  await render(<QrScanner {...props} />);
  return props;
}

beforeEach(() => jest.clearAllMocks());

it('requests the permission before it starts the camera', async () => {
  const { onPermissionDenied } = await renderScanner(null);

  expect(useCameraPermissions).toHaveBeenCalledWith({ request: true });
  expect(CameraView).not.toHaveBeenCalled();
  expect(onPermissionDenied).not.toHaveBeenCalled();
});

it('reports a denied permission', async () => {
  const { onPermissionDenied } = await renderScanner({ granted: false });

  expect(onPermissionDenied).toHaveBeenCalled();
});

it('passes on the text of a scanned QR code', async () => {
  const { onScan } = await renderScanner({ granted: true });
  const [cameraProps] = CameraView.mock.lastCall;

  cameraProps.onBarcodeScanned({ type: 'qr', data: 'scanned text' });

  expect(cameraProps.barcodeScannerSettings).toEqual({ barcodeTypes: ['qr'] });
  expect(onScan).toHaveBeenCalledWith('scanned text');
});
