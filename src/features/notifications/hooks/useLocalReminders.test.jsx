import { useQuery } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { mockApi } from '../../../../test/mockApi';
import { createFakePlatform } from '../../../../test/platform';
import { renderScreen } from '../../../../test/renderScreen';
import { Button } from '../../../components';
import {
  useCancelLocalReminders,
  useLocalReminders,
} from './useLocalReminders';

const CONSULTATIONS_QUERY_KEY = ['testConsultations'];
const CONSULTATION = {
  id: 'consultation-1',
  reminders: [{ kind: 'reminder_15_minutes', at: '2099-02-04T11:15:00Z' }],
};
const PAYLOAD = { consultationId: CONSULTATION.id };
const DETAIL_NAVIGATION = { name: 'ConsultationDetail', params: PAYLOAD };

let platform;
let localNotifications;

function ReminderHost() {
  const { data } = useQuery({
    queryKey: CONSULTATIONS_QUERY_KEY,
    queryFn: () => [CONSULTATION],
  });
  useLocalReminders(data);
  return <Button label="Sign out" onPress={useCancelLocalReminders()} />;
}

function waitForScheduledCount(count) {
  return waitFor(() =>
    expect(localNotifications.scheduled).toHaveLength(count),
  );
}

async function renderWithReminder() {
  const result = await renderScreen(ReminderHost, { platform });
  await waitForScheduledCount(1);
  return result;
}

beforeEach(() => {
  platform = createFakePlatform();
  ({ localNotifications } = platform);
  mockApi.onGet('/me/notification-preferences').reply(200, { reminders: true });
});

it('schedules a reminder whose text names no person or area', async () => {
  await renderWithReminder();

  expect(localNotifications.scheduled[0]).toMatchObject({
    title: 'Starting soon',
    body: 'Your appointment starts in 15 minutes.',
  });
});

it('removes the reminder of a cancelled consultation', async () => {
  const { queryClient } = await renderWithReminder();

  await act(() => queryClient.setQueryData(CONSULTATIONS_QUERY_KEY, []));

  await waitFor(() => expect(localNotifications.scheduled).toEqual([]));
});

it('removes the reminders when the preference is turned off', async () => {
  const { queryClient } = await renderWithReminder();
  mockApi
    .onGet('/me/notification-preferences')
    .reply(200, { reminders: false });

  await act(() => queryClient.invalidateQueries());

  await waitFor(() => expect(localNotifications.scheduled).toEqual([]));
});

it('removes scheduled and delivered reminders at sign-out', async () => {
  await renderWithReminder();

  await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  await waitFor(() =>
    expect(localNotifications.dismissDelivered).toHaveBeenCalled(),
  );
  expect(localNotifications.scheduled).toEqual([]);
});

it('does not request permission again after the prompt was dismissed', async () => {
  localNotifications.permissionStatus = 'requestable';
  localNotifications.requestPermission.mockResolvedValue();
  const { unmount } = await renderWithReminder();
  await waitFor(() =>
    expect(localNotifications.requestPermission).toHaveBeenCalled(),
  );
  await unmount();
  localNotifications.scheduled = [];

  await renderWithReminder();

  expect(localNotifications.requestPermission).toHaveBeenCalledTimes(1);
});

it('opens the consultation of a pressed reminder', async () => {
  const { navigations } = await renderWithReminder();

  await act(() => localNotifications.pressNotification(PAYLOAD));

  expect(navigations).toEqual([DETAIL_NAVIGATION]);
});

it('opens the consultation of the reminder that launched the app', async () => {
  localNotifications.takeLaunchPayload.mockResolvedValueOnce(PAYLOAD);

  const { navigations } = await renderWithReminder();

  expect(navigations).toEqual([DETAIL_NAVIGATION]);
});
