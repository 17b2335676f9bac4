import { screen, userEvent } from '@testing-library/react-native';

import {
  CONSULTATION_ID,
  CONSULTATION_PATH,
  createConsultation,
  mockConsultation,
} from '../../../../test/consultationFixtures';
import { createErrorBody, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { LAWYER_ID } from '../../../../test/userFixtures';
import { RescheduleScreen } from './RescheduleScreen';

const RESCHEDULE_PATH = `${CONSULTATION_PATH}/reschedule`;
const LATEST_START = '2027-02-05T06:00:00Z';

function renderReschedule(
  fields = { actions: ['reschedule'], latestRescheduleStart: LATEST_START },
) {
  mockConsultation(fields);
  mockApi
    .onGet(`/lawyers/${LAWYER_ID}/slots`)
    .reply(200, [{ start: LATEST_START }, { start: '2027-02-05T06:30:00Z' }]);
  return renderScreen(RescheduleScreen, {
    params: { consultationId: CONSULTATION_ID },
  });
}

async function requestTime(time) {
  await userEvent.press(await screen.findByRole('radio', { name: time }));
  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await userEvent.press(
    screen.getByRole('button', { name: 'Request new time' }),
  );
}

it('offers no slot after latestRescheduleStart', async () => {
  await renderReschedule();

  expect(await screen.findByRole('radio')).toHaveAccessibleName('09:00');
});

it('requests the new time without a second payment', async () => {
  mockApi
    .onPost(RESCHEDULE_PATH, { start: LATEST_START })
    .reply(200, createConsultation({ status: 'pending_confirmation' }));
  await renderReschedule();

  await requestTime('09:00');

  expect(
    await screen.findByText('We have sent the new time to the lawyer.'),
  ).toBeOnTheScreen();
  expect(mockApi.history.post).toHaveLength(1);
});

it('stays on the screen when the slot was just taken', async () => {
  mockApi.onPost(RESCHEDULE_PATH).reply(409, createErrorBody('slot_taken'));
  const { navigations } = await renderReschedule();

  await requestTime('09:00');

  expect(await screen.findByText(/That time was just taken/)).toBeOnTheScreen();
  expect(navigations).toEqual([]);
});

it('states the rule when rescheduling is no longer permitted', async () => {
  await renderReschedule({ actions: [] });

  expect(await screen.findByText(/can be moved once/)).toBeOnTheScreen();
});
