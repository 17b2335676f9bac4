import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createConsultationWithKeys,
  MessagingWrapper,
  mockMessages,
} from '../messagingFixtures';
import { renderScreen } from '../renderScreen';
import { MessageThread } from '../../src/features/messaging/components/MessageThread';

/** Renders the client's thread. With `messages` null, the request for them fails. */
export async function renderThread({
  messages = [],
  consultation,
  ...renderOptions
} = {}) {
  if (messages) {
    mockMessages(messages);
  }
  const onConsultationStale = jest.fn();
  const result = await renderScreen(
    <MessageThread
      consultation={createConsultationWithKeys(consultation)}
      onConsultationStale={onConsultationStale}
    />,
    { wrapper: MessagingWrapper, ...renderOptions },
  );
  return { ...result, onConsultationStale };
}

export function typeText(text) {
  return fireEvent.changeText(screen.getByLabelText('Message'), text);
}

export async function pressWhenEnabled(name) {
  await waitFor(() =>
    expect(screen.getByRole('button', { name })).toBeEnabled(),
  );
  await fireEvent.press(screen.getByRole('button', { name }));
}

export async function sendText(text) {
  await typeText(text);
  await pressWhenEnabled('Send');
}
