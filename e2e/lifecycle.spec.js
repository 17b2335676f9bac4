import {
  chooseSlot,
  getPayButton,
  openBookingAgain,
  payFee,
  setGatewayMode,
} from './steps/booking';
import {
  advanceConsultationClock,
  expectPaymentState,
  expectStatus,
  openConsultation,
  openDetailTab,
} from './steps/consultations';
import { createAccount, createConsultation, expect, t, test } from './support';

const MINUTES_PER_DAY = 24 * 60;

let client;
let lawyer;
let clientPage;

test.beforeEach(async ({ openDevice }) => {
  client = await createAccount('client');
  lawyer = await createAccount('lawyer', {
    fees: { video: 150_000, voice: null, message: 80_000 },
    lateCancellationPolicy: 'no_refund',
  });
  clientPage = await openDevice({ account: client });
});

function clickButton(page, key, values) {
  return page.getByRole('button', { name: t(key, values) }).click();
}

async function openNewConsultation(fields, group) {
  const consultation = await createConsultation({
    client,
    lawyer,
    startsInMinutes: 5 * MINUTES_PER_DAY,
    ...fields,
  });
  await openConsultation(clientPage, lawyer.fullName, group);
  return consultation;
}

test.describe('payment', () => {
  test('succeeds after a decline', async () => {
    await setGatewayMode(client, 'decline');
    await openNewConsultation({ status: 'payment_pending' });
    await payFee(clientPage);
    await expect(
      clientPage.getByText(t('booking:outcomes.declined.title')),
    ).toBeVisible();

    await setGatewayMode(client, 'approve');
    await payFee(clientPage);

    await expectStatus(clientPage, 'pending_confirmation');
  });

  test('is reconciled when the answer of the gateway is lost', async () => {
    await setGatewayMode(client, 'lose_response');
    await openNewConsultation({ status: 'payment_pending' });
    await payFee(clientPage);
    await expect(
      clientPage.getByText(t('booking:outcomes.pending.title')),
    ).toBeVisible();

    await setGatewayMode(client, 'approve');

    await expectStatus(clientPage, 'pending_confirmation');
  });

  test('is approved on the page of the gateway', async () => {
    await setGatewayMode(client, 'action_required');
    await openNewConsultation({ status: 'payment_pending' });

    await payFee(clientPage);
    await clientPage.frameLocator('iframe').locator('#approve').click();

    await expectStatus(clientPage, 'pending_confirmation');
  });
});

test.describe('a hold', () => {
  test('survives a restart of the app', async () => {
    await openBookingAgain(clientPage, { client, lawyer });
    await chooseSlot(clientPage);
    await getPayButton(clientPage).waitFor();

    await clientPage.goto('/');
    await openConsultation(clientPage, lawyer.fullName);

    await expect(clientPage.getByRole('timer')).toHaveText(/Held \d:\d\d/);
  });

  test('expires on the fee screen after 10 minutes', async () => {
    const consultation = await openNewConsultation({
      status: 'payment_pending',
    });

    await advanceConsultationClock(consultation, 10);

    await expect(
      clientPage.getByText(t('booking:hold.endedTitle')),
    ).toBeVisible();
  });

  test('is released on request', async () => {
    await openNewConsultation({ status: 'payment_pending' });

    await clickButton(clientPage, 'booking:hold.release');

    await expect(
      clientPage.getByText(t('consultations:empty.upcoming.title')),
    ).toBeVisible();
  });
});

test('a rescheduled consultation keeps its payment and is confirmed again', async ({
  openDevice,
}) => {
  await openNewConsultation({ status: 'confirmed' });
  await openDetailTab(clientPage, 'details');

  await clickButton(clientPage, 'consultations:reschedule.label');
  await chooseSlot(clientPage);
  await clickButton(clientPage, 'booking:reschedule.confirm');
  await expectStatus(clientPage, 'pending_confirmation');
  await clickButton(
    await openDevice({ account: lawyer }),
    'consultations:accept.label',
  );

  await expectStatus(clientPage, 'confirmed');
  await expectPaymentState(clientPage, 'authorized');
  await expect(
    clientPage.getByText(t('consultations:timeline.rescheduled')),
  ).toBeVisible();
});

test('an early cancellation releases the payment', async () => {
  await openNewConsultation({ status: 'confirmed' });
  await openDetailTab(clientPage, 'details');

  await clickButton(clientPage, 'consultations:cancel.label');
  await clickButton(clientPage, 'consultations:cancel.free.confirm');

  await expectStatus(clientPage, 'cancelled');
  await expectPaymentState(clientPage, 'voided');
});

test('a late cancellation under no_refund charges the stated cost', async () => {
  await openNewConsultation({ status: 'confirmed', startsInMinutes: 120 });
  await openDetailTab(clientPage, 'details');

  await clickButton(clientPage, 'consultations:cancel.label');
  await clickButton(clientPage, 'consultations:cancel.charged.confirm', {
    cost: '1,500 TRY',
  });

  await expectStatus(clientPage, 'cancelled');
  await expectPaymentState(clientPage, 'captured');
});

test('a declined request releases the payment', async ({ openDevice }) => {
  await openNewConsultation({ status: 'pending_confirmation' });
  const lawyerPage = await openDevice({ account: lawyer });

  await clickButton(lawyerPage, 'consultations:decline.label');
  await clickButton(lawyerPage, 'consultations:decline.confirm');

  await expectStatus(clientPage, 'declined');
  await expectPaymentState(clientPage, 'voided');
});

test('the worker expires an unanswered request and releases the payment', async () => {
  const consultation = await openNewConsultation({
    status: 'pending_confirmation',
  });
  await expectPaymentState(clientPage, 'authorized');

  await advanceConsultationClock(consultation, MINUTES_PER_DAY);

  await expectStatus(clientPage, 'expired');
  await expectPaymentState(clientPage, 'voided');
});

test('ending a consultation captures the fee', async () => {
  await openNewConsultation(
    { status: 'in_progress', startsInMinutes: -5 },
    'active',
  );
  await openDetailTab(clientPage, 'details');

  await clickButton(clientPage, 'consultations:complete.label');
  await clickButton(clientPage, 'consultations:complete.confirm');

  await expectStatus(clientPage, 'completed');
  await expectPaymentState(clientPage, 'captured');
});
