import { openPayments } from '../steps/payments';
import {
  captureScreen,
  createAccount,
  createConsultation,
  t,
  test,
} from '../support';

const DAY_MINUTES = 24 * 60;
const CONSULTATIONS = [
  { status: 'confirmed', type: 'voice', startsInMinutes: 2 * DAY_MINUTES },
  { status: 'completed', type: 'video', startsInMinutes: -90 },
  { status: 'cancelled', type: 'message', startsInMinutes: -31 * DAY_MINUTES },
  { status: 'completed', type: 'voice', startsInMinutes: -34 * DAY_MINUTES },
];

async function openPaymentsWithHistory(openDevice, role) {
  const accounts = {
    client: await createAccount('client'),
    lawyer: await createAccount('lawyer'),
  };
  for (const fields of CONSULTATIONS) {
    await createConsultation({ ...accounts, ...fields });
  }
  const page = await openDevice({ account: accounts[role] });
  await openPayments(page);
  await page.getByText(t('payments:totals.capturedKurus')).waitFor();
  return page;
}

function pressButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

test('payments of a client', async ({ openDevice }) => {
  const page = await openPaymentsWithHistory(openDevice, 'client');
  await captureScreen(page, 'payments-list-client');

  await page.context().setOffline(true);
  await captureScreen(page, 'payments-list-offline');
  await pressButton(page, t('payments:states.captured.label'));
  await captureScreen(page, 'payments-summary-client-offline');
});

test('payments of a lawyer, with a refund', async ({ openDevice }) => {
  const page = await openPaymentsWithHistory(openDevice, 'lawyer');
  await captureScreen(page, 'payments-list-lawyer');

  await pressButton(page, t('payments:states.captured.label'));
  await captureScreen(page, 'payments-summary-lawyer');

  await pressButton(page, t('payments:refund.open'));
  await captureScreen(page, 'payments-refund');

  await pressButton(page.getByRole('dialog'), /1.500/);
  await page.getByText(t('payments:states.refunded.message_lawyer')).waitFor();
  await captureScreen(page, 'payments-summary-refunded');
});

test('payments empty', { tag: '@state' }, async ({ openDevice }) => {
  const page = await openDevice({ account: await createAccount('client') });
  await openPayments(page);
  await page.getByText(t('payments:empty.title')).waitFor();
  await captureScreen(page, 'payments-list-empty');
});
