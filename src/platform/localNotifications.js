import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'reminders';

function takePayload(response) {
  Notifications.clearLastNotificationResponse();
  return response.notification.request.content.data;
}

export const localNotifications = {
  /**
   * `inexact` means that Android may delay a notification to save battery.
   *
   * @returns {Promise<'granted' | 'inexact' | 'requestable' | 'denied'>}
   */
  async getPermissionStatus() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted) {
      return canAskAgain ? 'requestable' : 'denied';
    }
    const exactAlarms = await Notifications.getExactAlarmPermissionsAsync();
    return exactAlarms.granted ? 'granted' : 'inexact';
  },

  async requestPermission() {
    await Notifications.requestPermissionsAsync();
  },

  /** Opens Android's settings page, and resolves when the user returns. */
  async requestExactTiming() {
    await Notifications.requestExactAlarmPermissionsAsync();
  },

  /**
   * Cancels every scheduled notification, then schedules `notifications`.
   *
   * @param {{ id: string, title: string, body: string, date: Date, payload: object }[]} notifications
   * @param {{ channelName: string }} options The name is shown in Android's settings.
   */
  async replaceScheduled(notifications, { channelName }) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      // eslint-disable-next-line import/namespace -- the rule misses this `export *` of the library
      importance: Notifications.AndroidImportance.HIGH,
    });
    for (const { id, title, body, date, payload } of notifications) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: payload, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNEL_ID,
        },
      });
    }
  },

  dismissDelivered() {
    return Notifications.dismissAllNotificationsAsync();
  },

  /** Resolves once with the payload of a notification that was pressed before any listener existed. */
  async takeLaunchPayload() {
    const response = Notifications.getLastNotificationResponse();
    return response ? takePayload(response) : null;
  },

  /** Calls `listener` with the payload of each pressed notification. Returns the unsubscribe function. */
  addPressListener(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(
      response => listener(takePayload(response)),
    );
    return () => subscription.remove();
  },
};
