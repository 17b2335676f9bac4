export function createFakeLocalNotifications() {}
