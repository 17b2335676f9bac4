import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../test/renderScreen';
import { Calendar } from './Calendar';

function renderCalendar(props) {
  return renderScreen(
    <Calendar
      minDate="2027-02-03"
      maxDate="2027-03-04"
      selectedDates={[]}
      {...props}
    />,
  );
}

it('reports the date of a pressed day', async () => {
  const onDayPress = jest.fn();
  await renderCalendar({ onDayPress });

  await userEvent.press(
    screen.getByRole('checkbox', { name: 'Thursday 4 February' }),
  );

  expect(onDayPress).toHaveBeenCalledWith('2027-02-04');
});

it('disables a day before minDate', async () => {
  await renderCalendar();

  expect(
    screen.getByRole('checkbox', { name: 'Tuesday 2 February' }),
  ).toBeDisabled();
});

it('disables a day that is not in availableDates', async () => {
  await renderCalendar({ availableDates: ['2027-02-05'] });

  expect(
    screen.getByRole('checkbox', { name: 'Thursday 4 February' }),
  ).toBeDisabled();
});

it('stops at the month of maxDate', async () => {
  await renderCalendar();

  await userEvent.press(screen.getByRole('button', { name: 'Next month' }));

  expect(screen.getByText('March 2027')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});
