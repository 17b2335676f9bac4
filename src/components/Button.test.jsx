import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../test/renderScreen';
import { Button } from './Button';

it('calls onPress when pressed', async () => {
  const onPress = jest.fn();
  await renderScreen(<Button label="Pay" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Pay' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('ignores presses while loading', async () => {
  const onPress = jest.fn();
  await renderScreen(<Button label="Pay" loading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Pay' }));

  expect(onPress).not.toHaveBeenCalled();
});
