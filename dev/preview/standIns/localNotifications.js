const STORAGE_KEY = 'localNotifications';

/** Shows nothing. It writes the schedule to localStorage, where a developer or a test can read it. */
export const localNotifications = {
  getPermissionStatus: async () => 'granted',
  requestPermission: async () => {},
  requestExactTiming: async () => {},
  async replaceScheduled(notifications) {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(notifications));
  },
  dismissDelivered: async () => {},
  takeLaunchPayload: async () => null,
  addPressListener: () => () => {},
};
