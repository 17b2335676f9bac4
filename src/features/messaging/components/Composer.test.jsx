import { screen, waitFor } from '@testing-library/react-native';

import {
  clientKeyring,
  OTHER_KEY,
  pinPeerKey,
} from '../../../../test/encryptionFixtures';
import {
  createClientStorage,
  createMessage,
  createMessages,
} from '../../../../test/messagingFixtures';
import { LAWYER_ID } from '../../../../test/userFixtures';
import { CodedError } from '../../../api/errors';
import {
  pressWhenEnabled,
  renderThread,
  sendText,
  typeText,
} from '../../../../test/messaging/renderThread';
import { MAX_MESSAGE_LENGTH } from './Composer';

jest.mock('../../triage', () => ({
  useIssueDrafts: () => ({
    data: [{ id: '1', text: 'My landlord kept the deposit', createdAt: 0 }],
  }),
}));

const getSendButton = () => screen.getByRole('button', { name: 'Send' });

describe('Composer', () => {
  it('sends only ciphertext, and shows the acknowledged message once', async () => {
    const { socket } = await renderThread();
    socket.request.mockImplementation((_type, data) =>
      createMessage({ ...data, sequence: 1, keyring: clientKeyring }),
    );

    await sendText(' Good morning\n');

    await screen.findByLabelText('Sent');
    expect(screen.getByTestId('message-text').props.children).toBe(
      'Good morning',
    );
    expect(JSON.stringify(socket.request.mock.calls)).not.toContain('morning');
  });

  it('shows a message as sending while the socket is closed', async () => {
    const { socket } = await renderThread();
    socket.setConnected(false);

    await sendText('Good morning');

    expect(await screen.findByText('Sending')).toBeOnTheScreen();
  });

  it('says why a message was refused, and keeps its text', async () => {
    const { socket } = await renderThread();
    socket.request.mockRejectedValue(new CodedError('action_not_permitted'));

    await sendText('Good morning');

    expect(
      await screen.findByText('Messaging closed before this could be sent.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Good morning')).toBeOnTheScreen();
  });

  it('deletes a refused message after confirmation', async () => {
    const { socket } = await renderThread();
    socket.request.mockRejectedValue(new CodedError('action_not_permitted'));
    await sendText('Good morning');

    await pressWhenEnabled('Delete');
    await pressWhenEnabled('Delete message');

    expect(await screen.findByText('Start the conversation')).toBeOnTheScreen();
  });

  it('asks for the consultation again when the server reports a replaced key', async () => {
    const { socket, onConsultationStale } = await renderThread();
    socket.request.mockRejectedValue(new CodedError('key_replaced'));

    await sendText('Good morning');

    await screen.findByText('Waiting for you to accept the new key');
    expect(onConsultationStale).toHaveBeenCalled();
  });

  it('does not send until a changed key is accepted', async () => {
    const storage = createClientStorage();
    await pinPeerKey(storage, LAWYER_ID, OTHER_KEY);
    await renderThread({ storage });
    await screen.findByText('Start the conversation');

    await typeText('Good morning');

    expect(getSendButton()).toBeDisabled();
  });

  it('returns the text to the input when the outbox cannot be stored', async () => {
    const { storage } = await renderThread();
    await screen.findByText('Start the conversation');
    jest
      .spyOn(storage, 'setItem')
      .mockRejectedValue(new Error('Storage is full'));

    await sendText('Good morning');

    expect(await screen.findByDisplayValue('Good morning')).toBeOnTheScreen();
  });

  it('accepts 8,000 characters and refuses one more', async () => {
    await renderThread();

    await typeText('😀'.repeat(MAX_MESSAGE_LENGTH));
    await waitFor(() => expect(getSendButton()).toBeEnabled());
    await typeText('a'.repeat(MAX_MESSAGE_LENGTH + 1));

    expect(getSendButton()).toBeDisabled();
    expect(screen.getByText(/Too long.*8,001 \/ 8,000/)).toBeOnTheScreen();
  });

  it('restores the typed text after a restart', async () => {
    const { storage, unmount } = await renderThread();
    await typeText('Good morning');
    await unmount();

    await renderThread({ storage });

    expect(await screen.findByDisplayValue('Good morning')).toBeOnTheScreen();
  });

  it('keeps the typed text after the consultation ends', async () => {
    const { storage, unmount } = await renderThread();
    await typeText('Good morning');
    await unmount();

    await renderThread({ storage, consultation: { status: 'completed' } });

    expect(await screen.findByDisplayValue('Good morning')).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
  });

  it('does not render the list while the user types', async () => {
    await renderThread({ messages: await createMessages(1) });
    await screen.findByText('Message 1');
    await typeText('G');
    const { renderItem } = screen.getByTestId('message-list').props;

    await typeText('Go');

    expect(renderItem).toBeDefined();
    expect(screen.getByTestId('message-list').props.renderItem).toBe(
      renderItem,
    );
  });

  it('inserts the issue description without sending it', async () => {
    const { socket } = await renderThread();

    await pressWhenEnabled('Attach');
    await pressWhenEnabled(/Insert my description/);

    expect(
      await screen.findByDisplayValue('My landlord kept the deposit'),
    ).toBeOnTheScreen();
    expect(socket.request).not.toHaveBeenCalled();
  });
});
