import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/authFixtures';
import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { createUser } from '../../../../test/userFixtures';
import { ConsentGate } from './ConsentGate';
import { Text } from '../../../components';

function renderGate(consentRequired) {
  return renderScreen(
    <ConsentGate>
      <Text>Content</Text>
    </ConsentGate>,
    { user: createUser({ consentRequired }) },
  );
}

it('shows its children when the consent is current', async () => {
  await renderGate(false);

  expect(screen.getByText('Content')).toBeOnTheScreen();
});

it('hides its children when there is a new version', async () => {
  await renderGate(true);

  expect(screen.queryByText('Content')).toBeNull();
});

it('shows its children once both texts are accepted', async () => {
  mockApi.onPost('/me/consent').reply(200, createUser());
  await renderGate(true);
  for (const checkbox of screen.getAllByRole('checkbox')) {
    await fireEvent.press(checkbox);
  }

  await pressButton('Continue');

  expect(await screen.findByText('Content')).toBeOnTheScreen();
});
