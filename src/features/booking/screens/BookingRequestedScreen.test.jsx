import { screen, userEvent } from '@testing-library/react-native';

import {
  CONSULTATION_ID,
  mockConsultation,
} from '../../../../test/consultationFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { BookingRequestedScreen } from './BookingRequestedScreen';

const params = { consultationId: CONSULTATION_ID };

beforeEach(() => {
  mockConsultation({
    status: 'pending_confirmation',
    confirmationDeadline: '2027-02-02T06:41:00Z',
  });
});

afterEach(() => jest.restoreAllMocks());

it('states the confirmation deadline', async () => {
  await renderScreen(BookingRequestedScreen, { params });

  expect(
    await screen.findByText(/The lawyer has until .*09:41 to answer/),
  ).toBeOnTheScreen();
});

it('adds Türkiye time to the deadline on a device in Germany', async () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-60);

  await renderScreen(BookingRequestedScreen, { params });

  expect(
    await screen.findByText(/\(09:41 Türkiye time\) to answer/),
  ).toBeOnTheScreen();
});

it('opens the consultation', async () => {
  const { navigations } = await renderScreen(BookingRequestedScreen, {
    params,
  });

  await userEvent.press(
    screen.getByRole('button', { name: 'View consultation' }),
  );

  expect(navigations).toEqual([{ name: 'ConsultationDetail', params }]);
});
