import DateTimePicker from '@react-native-community/datetimepicker';

import { renderScreen } from '../../test/renderScreen';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const DATES = {
  value: new Date(1990, 0, 1, 12),
  minimumDate: new Date(1900, 0, 1),
  maximumDate: new Date(2027, 0, 9),
};

async function renderPicker(props) {
  DateTimePicker.mockClear();
  await renderScreen(
    <DatePicker
      title="Date of birth"
      onClose={jest.fn()}
      {...DATES}
      {...props}
    />,
  );
  return DateTimePicker.mock.lastCall?.[0];
}

it('mounts no native picker while hidden', async () => {
  expect(await renderPicker({ visible: false })).toBeUndefined();
});

it('passes the date and its range to the native picker', async () => {
  expect(await renderPicker({ visible: true })).toMatchObject({
    mode: 'date',
    ...DATES,
  });
});

it('passes a midnight as noon of the same day', async () => {
  const { value } = await renderPicker({
    visible: true,
    value: new Date(1985, 2, 4),
  });

  expect(value).toEqual(new Date(1985, 2, 4, 12));
});

it('reports the chosen date', async () => {
  const onChange = jest.fn();
  const date = new Date(1985, 2, 4);
  const { onValueChange } = await renderPicker({ visible: true, onChange });

  onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date);

  expect(onChange).toHaveBeenCalledWith(date);
});
