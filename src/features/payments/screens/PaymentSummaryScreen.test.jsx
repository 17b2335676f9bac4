import { screen, userEvent } from '@testing-library/react-native';

import { mockApi } from '../../../../test/mockApi';
import { createStatementEntry } from '../../../../test/paymentFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { createUser } from '../../../../test/userFixtures';
import { i18n } from '../../../i18n';
import { PaymentSummaryScreen } from './PaymentSummaryScreen';

const PAYMENT = createStatementEntry();
const PAYMENT_PATH = `/payments/${PAYMENT.id}`;
const REFUND_PATH = `/consultations/${PAYMENT.consultationId}/refund`;

async function renderSummary(role) {
  mockApi.onGet(PAYMENT_PATH).reply(200, PAYMENT);
  const result = await renderScreen(PaymentSummaryScreen, {
    user: createUser({ role }),
    params: { paymentId: PAYMENT.id },
  });
  await screen.findByText('Paid');
  return result;
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

it('opens the consultation', async () => {
  const { navigations } = await renderSummary('client');

  await pressButton('View consultation');

  expect(navigations).toEqual([
    {
      name: 'ConsultationDetail',
      params: { consultationId: PAYMENT.consultationId },
    },
  ]);
});

it('offers no refund to the client', async () => {
  await renderSummary('client');

  expect(screen.queryByText('Refund payment')).toBeNull();
});

it('asks before refunding', async () => {
  await renderSummary('lawyer');

  await pressButton('Refund payment');

  expect(screen.getByText(/The full 1,500 TRY goes back/)).toBeOnTheScreen();
  expect(mockApi.history.post).toEqual([]);
});

it('shows the refund after the lawyer confirms it', async () => {
  await renderSummary('lawyer');
  mockApi.onPost(REFUND_PATH).reply(200, {});
  mockApi.onGet(PAYMENT_PATH).reply(200, {
    ...PAYMENT,
    pendingOperation: 'refund',
    isRefundable: false,
  });

  await pressButton('Refund payment');
  await pressButton('Refund 1,500 TRY');

  expect(await screen.findByText('Being refunded')).toBeOnTheScreen();
});

it('shows the cause when the refund request fails', async () => {
  await renderSummary('lawyer');
  mockApi.onPost(REFUND_PATH).networkError();

  await pressButton('Refund payment');
  await pressButton('Refund 1,500 TRY');

  expect(
    await screen.findByText(i18n.t('errors:apiErrors.network')),
  ).toBeOnTheScreen();
});
