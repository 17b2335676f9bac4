import { View } from 'react-native';

/** Drive it with `fireEvent(screen.getByTestId('qr-scanner'), 'scan', text)`, or `'permissionDenied'`. */
export function createFakeQrScanner() {
  return function QrScanner(props) {
    return <View testID="qr-scanner" {...props} />;
  };
}
