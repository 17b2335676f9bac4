/** Tests read `scheduled`, set `permissionStatus`, and call `pressNotification`. */
export function createFakeLocalNotifications() {
  const pressListeners = new Set();
  const grantPermission = async () => {
    fake.permissionStatus = 'granted';
  };
  const fake = {
    permissionStatus: 'granted',
    scheduled: [],
    pressNotification: payload =>
      pressListeners.forEach(listener => listener(payload)),

    getPermissionStatus: async () => fake.permissionStatus,
    requestPermission: jest.fn(grantPermission),
    requestExactTiming: jest.fn(grantPermission),
    async replaceScheduled(notifications) {
      fake.scheduled = notifications;
    },
    dismissDelivered: jest.fn(async () => {}),
    takeLaunchPayload: jest.fn(async () => null),
    addPressListener(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
  return fake;
}
