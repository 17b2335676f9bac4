import { apiClient } from '../../../api/client';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PaginatedNotificationList']>} */
export async function fetchNotifications(cursor) {
  const response = await apiClient.get('/notifications', {
    params: { cursor },
  });
  return response.data;
}

/** @returns {Promise<Schemas['UnreadNotificationCount']>} */
export async function fetchUnreadNotificationCount() {
  const response = await apiClient.get('/notifications/unread-count');
  return response.data;
}

/** @param {Schemas['MarkNotificationsReadRequest']} request */
export async function markNotificationsRead(request) {
  await apiClient.post('/notifications/read', request);
}

/** @returns {Promise<Schemas['NotificationPreferences']>} */
export async function fetchNotificationPreferences() {
  const response = await apiClient.get('/me/notification-preferences');
  return response.data;
}

/**
 * @param {Schemas['PatchedNotificationPreferencesRequest']} changes
 * @returns {Promise<Schemas['NotificationPreferences']>}
 */
export async function updateNotificationPreferences(changes) {
  const response = await apiClient.patch(
    '/me/notification-preferences',
    changes,
  );
  return response.data;
}
