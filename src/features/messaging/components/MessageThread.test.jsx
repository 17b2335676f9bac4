import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { CONSULTATION_ID } from '../../../../test/consultationFixtures';
import {
  clientKeyring,
  otherKeyring,
} from '../../../../test/encryptionFixtures';
import {
  createMessage,
  createMessages,
  MessagingWrapper,
  mockDocument,
  mockMessages,
} from '../../../../test/messagingFixtures';
import { mockApi } from '../../../../test/mockApi';
import {
  pressWhenEnabled,
  renderThread,
} from '../../../../test/messaging/renderThread';
import { AppLockContext } from '../../../hooks/useAppLockState';

const READ_RECEIPT = [
  'message.read',
  { consultationId: CONSULTATION_ID, sequence: 1 },
];

describe('MessageThread', () => {
  beforeEach(() => focusManager.setFocused(true));

  it('invites the first message', async () => {
    await renderThread();

    expect(await screen.findByText('Start the conversation')).toBeOnTheScreen();
  });

  it('separates the messages by day', async () => {
    const sentAt = subDays(Date.now(), 1).toISOString();
    const messages = await Promise.all(
      [{ sequence: 1, sentAt }, { sequence: 2 }, { sequence: 3 }].map(
        createMessage,
      ),
    );

    await renderThread({ messages });

    expect(
      await screen.findAllByRole('heading', { name: /Today|Yesterday/ }),
    ).toHaveLength(2);
  });

  it('locks only the message that cannot be decrypted', async () => {
    const [first, second] = await createMessages(2);

    await renderThread({
      messages: [{ ...first, ciphertext: second.ciphertext }, second],
    });

    expect(await screen.findByText('Locked message')).toBeOnTheScreen();
    expect(screen.getByText('Message 2')).toBeOnTheScreen();
  });

  it('marks a message from an unknown key and asks for the consultation again', async () => {
    const { onConsultationStale } = await renderThread({
      messages: [await createMessage({ sequence: 1, keyring: otherKeyring })],
    });

    expect(await screen.findByText('Key not verified')).toBeOnTheScreen();
    expect(onConsultationStale).toHaveBeenCalledTimes(1);
  });

  it('shows a delivery receipt', async () => {
    const { socket } = await renderThread({
      messages: [await createMessage({ sequence: 1, keyring: clientKeyring })],
    });
    await screen.findByLabelText('Sent');

    await act(() =>
      socket.emit('message.delivered', {
        consultationId: CONSULTATION_ID,
        sequence: 1,
        deliveredAt: '2027-02-01T10:00:00Z',
      }),
    );

    expect(await screen.findByLabelText('Delivered')).toBeOnTheScreen();
  });

  it('sends the read receipt only in the foreground', async () => {
    focusManager.setFocused(false);
    const { socket } = await renderThread({
      messages: await createMessages(1),
    });
    await screen.findByText('Message 1');
    expect(socket.request).not.toHaveBeenCalledWith(...READ_RECEIPT);

    await act(() => focusManager.setFocused(true));

    await waitFor(() =>
      expect(socket.request).toHaveBeenCalledWith(...READ_RECEIPT),
    );
  });

  it('sends no read receipt while the app is locked', async () => {
    const { socket } = await renderThread({
      messages: await createMessages(1),
      wrapper: ({ children }) => (
        <AppLockContext value={{ isLocked: true }}>
          <MessagingWrapper>{children}</MessagingWrapper>
        </AppLockContext>
      ),
    });

    await screen.findByText('Message 1');

    expect(socket.request).not.toHaveBeenCalledWith(...READ_RECEIPT);
  });

  it('fetches missed messages when the app enters the foreground', async () => {
    focusManager.setFocused(false);
    await renderThread();
    await screen.findByText('Start the conversation');
    mockMessages(await createMessages(1));

    await act(() => focusManager.setFocused(true));

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });

  it('requests the previous page at the top of the list', async () => {
    await renderThread({ messages: await createMessages(60) });

    await fireEvent(await screen.findByTestId('message-list'), 'endReached');

    await waitFor(() =>
      expect(
        mockApi.history.get.map(request => request.params?.before),
      ).toContain(11),
    );
  });

  it('stays readable offline after a restart', async () => {
    const { storage, unmount } = await renderThread({
      messages: await createMessages(1),
    });
    await screen.findByText('Message 1');
    await unmount();
    onlineManager.setOnline(false);

    await renderThread({ storage });

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });

  it('loads the messages on retry after a failure', async () => {
    await renderThread({ messages: null });
    await screen.findByRole('button', { name: 'Retry' });
    mockMessages(await createMessages(1));

    await pressWhenEnabled('Retry');

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });

  it('opens a document from its entry', async () => {
    const document = await mockDocument();
    const { navigations } = await renderThread({
      messages: [await createMessage({ sequence: 1, document })],
    });

    await pressWhenEnabled(/Lease\.pdf/);

    expect(navigations).toMatchObject([
      { name: 'Document', params: { document: { id: document.id } } },
    ]);
  });

  it('is read-only after the consultation ends', async () => {
    await renderThread({
      messages: await createMessages(1),
      consultation: { status: 'completed' },
    });

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});
