import { act, screen, userEvent } from '@testing-library/react-native';

import { mockApi } from '../../../../test/mockApi';
import { createStatementEntry } from '../../../../test/paymentFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { createUser } from '../../../../test/userFixtures';
import { PaymentsScreen } from './PaymentsScreen';
import { PaymentSummaryScreen } from './PaymentSummaryScreen';

const MONTHLY_TOTALS = [
  { month: '2020-03-01', capturedKurus: 270_000, authorizedKurus: 0 },
  { month: '2020-02-01', capturedKurus: 80_000, authorizedKurus: 0 },
];

function mockPayments(...results) {
  mockApi.onGet('/payments').reply(200, { results, nextCursor: null });
  mockApi.onGet('/payments/monthly-totals').reply(200, MONTHLY_TOTALS);
}

it('shows the total of each month above its payments', async () => {
  mockPayments(createStatementEntry({ transactedAt: '2020-03-04T12:00:00Z' }));
  await renderScreen(PaymentsScreen);

  expect(await screen.findByText('2,700 TRY')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'March 2020' })).toBeOnTheScreen();
});

it('sums all months', async () => {
  mockPayments(createStatementEntry());
  await renderScreen(PaymentsScreen);

  expect(await screen.findByText('3,500 TRY')).toBeOnTheScreen();
});

it.each([
  ['client', {}, 'Av. Elif Karaca'],
  ['lawyer', {}, 'Deniz Arslan'],
  ['client', { lawyerName: null }, 'Deleted account'],
])(
  'names the other party for a %s, given %j',
  async (role, overrides, expectedName) => {
    mockPayments(createStatementEntry(overrides));
    await renderScreen(PaymentsScreen, { user: createUser({ role }) });

    expect(await screen.findByText(expectedName)).toBeOnTheScreen();
  },
);

it('shows a settlement when its event arrives', async () => {
  mockPayments(createStatementEntry({ status: 'authorized' }));
  const { socket } = await renderScreen(PaymentsScreen);
  await screen.findByText('Reserved');
  mockPayments(createStatementEntry({ status: 'voided' }));

  await act(() => socket.emit('consultation.status', {}));

  expect(await screen.findByText('Not charged')).toBeOnTheScreen();
});

it('opens the summary from the cached row when its request fails', async () => {
  mockPayments(createStatementEntry());
  mockApi.onGet('/payments/payment-1').networkError();
  await renderScreen(PaymentsScreen, {
    screens: { PaymentSummary: PaymentSummaryScreen },
  });

  await userEvent.press(await screen.findByText('Av. Elif Karaca'));

  expect(await screen.findByText('Terazi commission')).toBeOnTheScreen();
});

it('offers the lawyer list to a client without payments', async () => {
  mockPayments();
  const { navigations } = await renderScreen(PaymentsScreen);

  await userEvent.press(
    await screen.findByRole('button', { name: 'Find a lawyer' }),
  );

  expect(navigations).toEqual([
    { name: 'Tabs', params: { screen: 'Lawyers' } },
  ]);
});
