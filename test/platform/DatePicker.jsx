import { View } from 'react-native';

/** Choose a date with `fireEvent(getByTestId('date-picker'), 'change', date)`. */
export function createFakeDatePicker() {
  return function FakeDatePicker({ visible, onChange }) {
    return visible && <View testID="date-picker" onChange={onChange} />;
  };
}
