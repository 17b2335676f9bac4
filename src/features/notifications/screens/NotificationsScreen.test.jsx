import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { NotificationsScreen } from './NotificationsScreen';

const NOTIFICATION = {
  id: 'notification-1',
  kind: 'confirmed',
  consultationId: 'consultation-1',
  consultationStart: '2027-02-04T11:30:00Z',
  createdAt: '2027-01-01T09:00:00Z',
  isRead: false,
};

function mockNotifications(results) {
  const count = results.filter(({ isRead }) => !isRead).length;
  mockApi.onGet('/notifications').reply(200, { results, nextCursor: null });
  mockApi.onGet('/notifications/unread-count').reply(200, { count });
  mockApi.onPost('/notifications/read').reply(204);
}

it('opens the consultation of a pressed row', async () => {
  mockNotifications([NOTIFICATION]);
  const { navigations } = await renderScreen(NotificationsScreen);

  await userEvent.press(await screen.findByText('Consultation confirmed'));

  expect(navigations).toEqual([
    {
      name: 'ConsultationDetail',
      params: { consultationId: 'consultation-1' },
    },
  ]);
});

it('marks a pressed row as read', async () => {
  mockNotifications([NOTIFICATION]);
  await renderScreen(NotificationsScreen);

  await userEvent.press(await screen.findByText('Consultation confirmed'));

  expect(JSON.parse(mockApi.history.post[0].data)).toEqual({
    ids: [NOTIFICATION.id],
  });
});

it('opens the application from a verification decision', async () => {
  mockNotifications([
    { ...NOTIFICATION, kind: 'verification_approved', consultationId: null },
  ]);
  const { navigations } = await renderScreen(NotificationsScreen);

  await userEvent.press(await screen.findByText('Application approved'));

  expect(navigations).toEqual([{ name: 'Application' }]);
});

it('marks every row as read', async () => {
  mockNotifications([NOTIFICATION]);
  await renderScreen(NotificationsScreen);
  const button = await screen.findByRole('button', {
    name: 'Mark all as read',
  });
  mockNotifications([{ ...NOTIFICATION, isRead: true }]);

  await userEvent.press(button);

  await waitFor(() => expect(screen.queryByLabelText('Unread')).toBeNull());
});

it('explains an empty list', async () => {
  mockNotifications([]);
  await renderScreen(NotificationsScreen);

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});
