import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createLawyer,
  mockProfileChoices,
} from '../../../../test/lawyerFixtures';
import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { LawyerListScreen } from './LawyerListScreen';

// Each seed differs from the previous one, and the sequence is the same in every run.
jest.mock('../../../crypto/random', () => {
  let callCount = 0;
  return {
    ...jest.requireActual('../../../crypto/random'),
    generateRandomBytes: size =>
      require('node:crypto')
        .createHash('shake256', { outputLength: size })
        .update(String(callCount++))
        .digest(),
  };
});

function createLawyers(count) {
  return Array.from({ length: count }, (_, index) =>
    createLawyer({ id: `id-${index}`, displayName: `Lawyer ${index}` }),
  );
}

const getListedNames = () =>
  screen.getAllByTestId('lawyer-name').map(node => node.props.children);

async function renderList(lawyers, params = {}) {
  mockProfileChoices();
  mockApi.onGet('/lawyers').reply(200, lawyers);
  const result = await renderScreen(LawyerListScreen, {
    params: { area: 'family', ...params },
  });
  await screen.findByText(/verified lawyer|No lawyer/);
  return result;
}

it('acceptance 5: the order differs between three openings', async () => {
  const orders = new Set();
  for (let openingIndex = 0; openingIndex < 3; openingIndex += 1) {
    const { unmount } = await renderList(createLawyers(5));
    orders.add(getListedNames().join());
    await unmount();
  }

  expect(orders.size).toBeGreaterThan(1);
});

it('changes the order on "Shuffle again"', async () => {
  await renderList(createLawyers(6));
  const initialNames = getListedNames();

  await userEvent.press(screen.getByRole('button', { name: 'Shuffle again' }));

  expect(getListedNames()).not.toEqual(initialNames);
});

it('keeps the order when a refresh returns another server order', async () => {
  const { queryClient } = await renderList(createLawyers(6));
  const initialNames = getListedNames();
  const onlineLawyers = createLawyers(6).map(lawyer => ({
    ...lawyer,
    online: true,
  }));
  mockApi.onGet('/lawyers').reply(200, onlineLawyers.reverse());

  await act(() => queryClient.refetchQueries({ queryKey: ['lawyers'] }));

  await screen.findAllByText('Online');
  expect(getListedNames()).toEqual(initialNames);
});

it('adds a lawyer who comes online to the "Online now" list', async () => {
  const { socket } = await renderList(createLawyers(3), { online: true });

  await act(() => socket.emit('presence', { lawyerId: 'id-1', online: true }));

  await waitFor(() => expect(getListedNames()).toEqual(['Av. Lawyer 1']));
});

it('watches its area again after a reconnect', async () => {
  const { socket } = await renderList(createLawyers(1));
  socket.request.mockClear();

  await act(() => socket.emit('connected'));

  expect(socket.request).toHaveBeenCalledWith('presence.watch', {
    area: 'family',
  });
});

it('sends the maximum fee in kuruş', async () => {
  await renderList(createLawyers(1));

  await userEvent.press(screen.getByRole('button', { name: 'Maximum fee' }));
  await userEvent.paste(screen.getByLabelText('Fee for 30 minutes'), '1,500');
  await userEvent.press(screen.getByRole('button', { name: 'Apply' }));

  expect(mockApi.history.get.at(-1).params).toMatchObject({
    area: 'family',
    maxFee: 150_000,
  });
});

it('offers to clear filters that match no lawyer', async () => {
  await renderList(createLawyers(2), { online: true });

  await userEvent.press(screen.getByRole('button', { name: 'Clear filters' }));

  expect(getListedNames()).toHaveLength(2);
});

it('mounts only the visible cards of 5,000 lawyers', async () => {
  await renderList(createLawyers(5000));

  expect(getListedNames().length).toBeLessThan(30);
});

it('asks for an area when it has none', async () => {
  await renderScreen(LawyerListScreen);

  expect(screen.getByRole('button', { name: /Tenancy/ })).toBeOnTheScreen();
});

it('offers the emergency numbers when nobody is online', async () => {
  await renderList(createLawyers(2), { online: true });

  await userEvent.press(
    screen.getByRole('button', { name: 'Emergency numbers' }),
  );

  expect(screen.getByText('112 · Emergency')).toBeOnTheScreen();
});
