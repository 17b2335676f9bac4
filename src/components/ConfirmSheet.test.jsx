import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../test/renderScreen';
import { ConfirmSheet } from './ConfirmSheet';

it('cannot be closed while the action is loading', async () => {
  const onClose = jest.fn();
  await renderScreen(
    <ConfirmSheet visible loading title="Delete?" onClose={onClose} />,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).not.toHaveBeenCalled();
});

it('shows the cause of a failed action', async () => {
  await renderScreen(
    <ConfirmSheet visible title="Delete?" error={{ code: 'not_found' }} />,
  );

  expect(screen.getByRole('alert')).toHaveTextContent(
    'This is no longer available.',
  );
});
