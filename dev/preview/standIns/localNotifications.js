/**
 * Shows nothing. In localStorage, `localNotifications` holds the schedule, and
 * `notificationPermission` simulates a permission status other than `granted`.
 */
export const localNotifications = {
  getPermissionStatus: async () =>
    localStorage.getItem('notificationPermission') ?? 'granted',
  requestPermission: grantPermission,
  requestExactTiming: grantPermission,
  async replaceScheduled(notifications) {
    localStorage.setItem('localNotifications', JSON.stringify(notifications));
  },
  dismissDelivered: async () => {},
  takeLaunchPayload: async () => null,
  addPressListener: () => () => {},
};

async function grantPermission() {
  localStorage.removeItem('notificationPermission');
}
