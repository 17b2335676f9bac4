import { onlineManager } from '@tanstack/react-query';
import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../test/renderScreen';
import { QueryBoundary } from './QueryBoundary';
import { Text } from './Text';

function renderBoundary(query) {
  return renderScreen(
    <QueryBoundary query={query}>{data => <Text>{data}</Text>}</QueryBoundary>,
  );
}

it('shows a skeleton while loading', async () => {
  await renderBoundary({});

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

it('keeps cached data after a failed refetch', async () => {
  await renderBoundary({ data: 'Cached', isError: true });

  expect(screen.getByText('Cached')).toBeOnTheScreen();
});

it('refetches when Retry is pressed', async () => {
  const refetch = jest.fn();
  await renderBoundary({
    isError: true,
    error: new Error('Request failed'),
    refetch,
  });

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

it('shows the offline state when nothing is cached', async () => {
  onlineManager.setOnline(false);

  await renderBoundary({});

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});
