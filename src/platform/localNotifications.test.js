import * as Notifications from 'expo-notifications';

import { localNotifications } from './localNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const PAYLOAD = { consultationId: 'consultation-1' };
const RESPONSE = { notification: { request: { content: { data: PAYLOAD } } } };
const OPTIONS = { channelName: 'Reminders' };

afterEach(() => {
  jest.clearAllMocks();
});

it.each([
  ['granted', { granted: true }, true],
  ['inexact', { granted: true }, false],
  ['requestable', { granted: false, canAskAgain: true }, true],
  ['denied', { granted: false, canAskAgain: false }, true],
])(
  'reports the permission status %s',
  async (expectedStatus, permissions, allowsExactAlarms) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permissions);
    Notifications.getExactAlarmPermissionsAsync.mockResolvedValue({
      granted: allowsExactAlarms,
    });

    expect(await localNotifications.getPermissionStatus()).toBe(expectedStatus);
  },
);

it('schedules a notification for its date on the reminders channel', async () => {
  const date = new Date('2027-02-04T11:15:00Z');

  await localNotifications.replaceScheduled(
    [{ id: 'id', title: 'Title', body: 'Body', date, payload: PAYLOAD }],
    OPTIONS,
  );

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id',
    content: { title: 'Title', body: 'Body', data: PAYLOAD, sound: true },
    trigger: { type: 'date', date, channelId: 'reminders' },
  });
});

it('cancels the previous schedule', async () => {
  await localNotifications.replaceScheduled([], OPTIONS);

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
});

it('returns the launch payload and clears it', async () => {
  Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);

  expect(await localNotifications.takeLaunchPayload()).toEqual(PAYLOAD);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('passes the payload of a pressed notification to the listener', () => {
  const listener = jest.fn();
  localNotifications.addPressListener(listener);
  const [emitResponse] =
    Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(RESPONSE);

  expect(listener).toHaveBeenCalledWith(PAYLOAD);
});
