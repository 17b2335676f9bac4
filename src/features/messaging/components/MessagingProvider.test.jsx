import { act, screen, waitFor } from '@testing-library/react-native';

import { CONSULTATION_ID } from '../../../../test/consultationFixtures';
import {
  createMessages,
  MessagingWrapper,
  mockMessages,
} from '../../../../test/messagingFixtures';
import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { UnreadBadge } from './UnreadBadge';

function mockUnreadThread({ unreadCount, undeliveredCount = 0 }) {
  mockApi.onGet('/me/unread-messages').reply(200, [
    { consultationId: CONSULTATION_ID, unreadCount, undeliveredCount },
    { consultationId: 'other', unreadCount: 7, undeliveredCount: 0 },
  ]);
}

function renderBadge() {
  return renderScreen(<UnreadBadge consultationId={CONSULTATION_ID} />, {
    wrapper: MessagingWrapper,
  });
}

describe('MessagingProvider', () => {
  it('updates the unread count when a message arrives', async () => {
    const [message] = await createMessages(1);
    mockUnreadThread({ unreadCount: 1 });
    const { socket } = await renderBadge();
    await screen.findByText('1 new');
    mockUnreadThread({ unreadCount: 2 });

    await act(() => socket.emit('message.send', message));

    expect(await screen.findByText('2 new')).toBeOnTheScreen();
  });

  it('receives undelivered messages without opening their thread', async () => {
    mockMessages(await createMessages(2));
    mockUnreadThread({ unreadCount: 2, undeliveredCount: 2 });

    const { socket } = await renderBadge();

    await waitFor(() =>
      expect(socket.request.mock.calls).toEqual([
        ['message.delivered', { consultationId: CONSULTATION_ID, sequence: 2 }],
      ]),
    );
  });
});
