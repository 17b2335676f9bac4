import { act, screen } from '@testing-library/react-native';

import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { NotificationsButton } from './NotificationsButton';

it('updates the badge when a notification arrives', async () => {
  mockApi.onGet('/notifications/unread-count').reply(200, { count: 1 });
  const { socket } = await renderScreen(<NotificationsButton />);
  await screen.findByRole('button', { name: 'Notifications, 1 new' });
  mockApi.onGet('/notifications/unread-count').reply(200, { count: 2 });

  await act(() => socket.emit('notification.created', {}));

  expect(
    await screen.findByRole('button', { name: 'Notifications, 2 new' }),
  ).toBeOnTheScreen();
});
