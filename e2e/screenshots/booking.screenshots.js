import {
  chooseSlot,
  getPayButton,
  getSlots,
  openBookingAgain,
  payFee,
  selectDay,
  setGatewayMode,
} from '../steps/booking';
import {
  advanceConsultationClock,
  expectStatus,
  openConsultation,
  openDetailTab,
} from '../steps/consultations';
import {
  captureScreen,
  createAccount,
  createConsultation,
  failRequests,
  suspendRequests,
  t,
  test,
} from '../support';

let client;
let lawyer;
let page;

test.beforeEach(async ({ openDevice }) => {
  client = await createAccount('client');
  lawyer = await createAccount('lawyer', { fullName: 'Elif Karaca' });
  page = await openDevice({ account: client });
});

function clickButton(key) {
  return page.getByRole('button', { name: t(key) }).click();
}

test('book and pay', async () => {
  await openBookingAgain(page, { client, lawyer });
  await selectDay(page, 3);
  await getSlots(page).nth(2).click();
  await captureScreen(page, 'booking-slot');

  await clickButton('common:continue');
  await getPayButton(page).waitFor();
  await captureScreen(page, 'booking-payment');

  await clickButton('common:back');
  await page.getByText(t('booking:hold.resume')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'booking-slot-held');

  await clickButton('booking:hold.resume');
  await setGatewayMode(client, 'action_required');
  await payFee(page);
  const gatewayPage = page.frameLocator('iframe');
  await gatewayPage.locator('#decline').waitFor();
  await captureScreen(page, 'booking-payment-action');

  await gatewayPage.locator('#decline').click();
  await page.getByText(t('booking:outcomes.declined.title')).waitFor();
  await captureScreen(page, 'booking-payment-declined');

  await setGatewayMode(client, 'approve');
  await payFee(page);
  await expectStatus(page, 'pending_confirmation');
  await captureScreen(page, 'booking-requested');
});

test('first payment, with a long name and a large fee', async ({
  openDevice,
}) => {
  client = await createAccount('client', { fullName: '' });
  lawyer = await createAccount('lawyer', {
    fullName: 'Ayşegül Nurhayat Küçükhacıosmanoğlu',
    areas: ['enforcement'],
    fees: { video: 9_875_050, voice: null, message: null },
    lateCancellationPolicy: 'no_refund',
  });
  const hold = await createConsultation({
    client,
    lawyer,
    area: 'enforcement',
    status: 'payment_pending',
    startsInMinutes: 4000,
  });
  page = await openDevice({ account: client });
  await openConsultation(page, lawyer.fullName);
  await payFee(page);
  await captureScreen(page, 'booking-payment-name');

  await advanceConsultationClock(hold, 10);
  await page.getByText(t('booking:hold.endedTitle')).waitFor();
  await captureScreen(page, 'booking-payment-expired');
});

test('reschedule', async () => {
  await createConsultation({ client, lawyer, startsInMinutes: 8000 });
  await openConsultation(page, lawyer.fullName);
  await openDetailTab(page, 'details');
  await clickButton('consultations:reschedule.label');
  await selectDay(page, 2);
  await captureScreen(page, 'booking-reschedule');

  await getSlots(page).nth(20).click();
  await clickButton('common:continue');
  await captureScreen(page, 'booking-reschedule-confirm');
});

test.describe('states', { tag: '@state' }, () => {
  test('loading', async () => {
    await suspendRequests(page, '/lawyers/*/slots');
    await openBookingAgain(page, { client, lawyer });
    await captureScreen(page, 'booking-slot-loading');
  });

  test('error', async () => {
    await failRequests(page, '/lawyers/*/slots');
    await openBookingAgain(page, { client, lawyer });
    await page.getByText(t('common:retry')).waitFor();
    await captureScreen(page, 'booking-slot-error');
  });

  test('empty', async () => {
    lawyer = await createAccount('lawyer', { hasHours: false });
    await openBookingAgain(page, { client, lawyer });
    await page.getByText(t('booking:slots.emptyTitle')).waitFor();
    await captureScreen(page, 'booking-slot-empty');
  });

  test('gateway timeout and offline', async () => {
    await setGatewayMode(client, 'timeout');
    await openBookingAgain(page, { client, lawyer });
    await chooseSlot(page);
    await payFee(page);
    await page.getByText(t('booking:outcomes.pending.title')).waitFor();
    await captureScreen(page, 'booking-payment-timeout');

    await page.context().setOffline(true);
    await captureScreen(page, 'booking-payment-offline');
    await clickButton('common:back');
    await captureScreen(page, 'booking-slot-offline');
  });
});
