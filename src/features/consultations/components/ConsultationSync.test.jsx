import { waitFor } from '@testing-library/react-native';

import {
  CONSULTATION_PAGE_SIZE,
  createConsultations,
  mockConsultationLists,
} from '../../../../test/consultationFixtures';
import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { MAX_SCHEDULED_REMINDER_COUNT } from '../../notifications';
import { ConsultationSync } from './ConsultationSync';

const REMINDERS = [{ kind: 'reminder_15_minutes', at: '2099-02-04T11:15:00Z' }];

function renderWithAcceptedCount(count) {
  mockApi.onGet('/me/notification-preferences').reply(200, { reminders: true });
  mockConsultationLists({
    accepted: createConsultations(count, { reminders: REMINDERS }),
  });
  return renderScreen(ConsultationSync);
}

function waitForScheduledCount({ localNotifications }, count) {
  return waitFor(() =>
    expect(localNotifications.scheduled).toHaveLength(count),
  );
}

it('schedules the reminders of consultations after the first page', async () => {
  const { platform } = await renderWithAcceptedCount(
    CONSULTATION_PAGE_SIZE + 1,
  );

  await waitForScheduledCount(platform, CONSULTATION_PAGE_SIZE + 1);
});

it('loads no more pages than the schedule can hold', async () => {
  const { platform } = await renderWithAcceptedCount(200);

  await waitForScheduledCount(platform, MAX_SCHEDULED_REMINDER_COUNT);

  expect(
    mockApi.history.get.filter(({ url }) => url === '/consultations'),
  ).toHaveLength(
    Math.ceil(MAX_SCHEDULED_REMINDER_COUNT / CONSULTATION_PAGE_SIZE),
  );
});
