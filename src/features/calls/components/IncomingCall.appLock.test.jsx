import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/authFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { createUser } from '../../../../test/userFixtures';
import { AppLockContext } from '../../../hooks/useAppLockState';
import { createInstantRequest } from '../../../../test/calls/callFixtures';
import { IncomingCall } from './IncomingCall';

async function renderWhileLocked() {
  const requestUnlock = jest.fn();
  await renderScreen(
    <AppLockContext value={{ isLocked: true, requestUnlock }}>
      <IncomingCall consultation={createInstantRequest()} />
    </AppLockContext>,
    { user: createUser({ role: 'lawyer' }) },
  );
  await screen.findByRole('timer');
  return { requestUnlock };
}

describe('while the app is locked', () => {
  it('shows no name, area or fee', async () => {
    await renderWhileLocked();

    expect(screen.queryByText(/Deniz Arslan|Tenancy|TRY/)).toBeNull();
  });

  it('has no Accept button', async () => {
    await renderWhileLocked();

    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  });

  it('prompts for the unlock', async () => {
    const { requestUnlock } = await renderWhileLocked();

    await pressButton('Unlock to answer');

    expect(requestUnlock).toHaveBeenCalledTimes(1);
  });
});
