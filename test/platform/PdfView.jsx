import { View } from 'react-native';

export function createFakePdfView() {
  return function FakePdfView(props) {
    return <View testID="pdf-view" {...props} />;
  };
}
