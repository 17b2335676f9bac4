import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/** Asks for the camera, then calls `onScan` with the text of the QR code in every frame that has one. */
export function QrScanner({ onScan, onPermissionDenied, style }) {
  const [permission] = useCameraPermissions({ request: true });
  const isDenied = permission?.granted === false;

  useEffect(() => {
    if (isDenied) {
      onPermissionDenied();
    }
  }, [isDenied, onPermissionDenied]);

  if (!permission?.granted) {
    return null;
  }
  return (
    <CameraView
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={style}
    />
  );
}
