import { fireEvent, screen } from '@testing-library/react-native';

import { createUser } from './userFixtures';

export const SESSION = { token: 'new-token', user: createUser() };

export function createPendingCode(overrides = {}) {
  return {
    codeId: '33333333-3333-4333-8333-333333333333',
    sentTo: 'deniz@example.com',
    expiresAt: new Date(Date.now() + 600_000).toISOString(),
    resendAvailableAt: new Date(Date.now() + 300_000).toISOString(),
    ...overrides,
  };
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Waits until the button is enabled, and presses it. */
export async function pressButton(name) {
  await fireEvent.press(
    await screen.findByRole('button', { name, disabled: false }),
  );
}
