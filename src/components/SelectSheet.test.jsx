import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { renderScreen } from '../../test/renderScreen';
import { SelectSheet } from './SelectSheet';

const OPTIONS = ['Adana', 'İstanbul', 'İzmir'].map(city => ({
  value: city,
  label: city,
}));

function CitySheet(props) {
  const [visible, setVisible] = useState(true);
  return (
    <SelectSheet
      title="City"
      options={OPTIONS}
      visible={visible}
      onClose={() => setVisible(false)}
      onChange={jest.fn()}
      {...props}
    />
  );
}

it.each(['istanbul', 'ISTANBUL', 'ıstanbul '])(
  'finds İstanbul for the search "%s"',
  async searchText => {
    await renderScreen(<CitySheet searchable />);

    await userEvent.paste(screen.getByLabelText('Search'), searchText);

    expect(screen.getByRole('radio')).toHaveAccessibleName('İstanbul');
  },
);

it('calls onClosed once a single choice has dismissed the sheet', async () => {
  const onClosed = jest.fn();
  await renderScreen(<CitySheet onClosed={onClosed} />);

  await userEvent.press(screen.getByRole('radio', { name: 'Adana' }));

  await waitFor(() => expect(onClosed).toHaveBeenCalledTimes(1));
  expect(screen.queryByText('City')).not.toBeOnTheScreen();
});

it.each([
  ['İzmir', ['Adana', 'İzmir']],
  ['Adana', []],
])('toggles %s in a multiple selection', async (city, expectedValue) => {
  const onChange = jest.fn();
  await renderScreen(
    <CitySheet multiple value={['Adana']} onChange={onChange} />,
  );

  await userEvent.press(screen.getByRole('checkbox', { name: city }));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
