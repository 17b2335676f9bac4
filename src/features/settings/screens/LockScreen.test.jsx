import { pressButton } from '../../../../test/authFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { LockScreen } from './LockScreen';

it('calls onUnlock when Unlock is pressed', async () => {
  const onUnlock = jest.fn();
  await renderScreen(<LockScreen onUnlock={onUnlock} />);

  await pressButton('Unlock');

  expect(onUnlock).toHaveBeenCalledTimes(1);
});
