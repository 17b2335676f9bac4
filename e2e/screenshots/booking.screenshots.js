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
  t,
  test,
} from '../support';

let client;
let lawyer;
let page;

test.beforeEach(async () => {
  client = await createAccount('client');
  lawyer = await createAccount('lawyer', { fullName: 'Elif Karaca' });
});

function clickButton(key) {
  return page.getByRole('button', { name: t(key) }).click();
}

test('book and pay', async ({ openDevice }) => {
  page = await openDevice({ account: client });
  await openBookingAgain(page, { client, lawyer });
  await selectDay(page, 3);
  await page.getByRole('radio', { name: '14:30' }).click();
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

test('reschedule from Germany', async ({ openDevice }) => {
  await createConsultation({ client, lawyer, startsInMinutes: 8000 });
  page = await openDevice({ account: client, timezoneId: 'Europe/Berlin' });
  await openConsultation(page, lawyer.fullName);
  await openDetailTab(page, 'details');
  await captureScreen(page, 'consultations-detail-abroad');
  await clickButton('consultations:reschedule.label');
  await selectDay(page, 2);
  await captureScreen(page, 'booking-reschedule');

  await getSlots(page).nth(20).click();
  await clickButton('common:continue');
  await captureScreen(page, 'booking-reschedule-confirm');
});

test(
  'no slots, gateway timeout and offline',
  { tag: '@state' },
  async ({ openDevice }) => {
    page = await openDevice({ account: client });
    await openBookingAgain(page, {
      client,
      lawyer: await createAccount('lawyer', { hasHours: false }),
    });
    await page.getByText(t('booking:slots.emptyTitle')).waitFor();
    await captureScreen(page, 'booking-slot-empty');
    await clickButton('booking:book.otherLawyers');

    await openBookingAgain(page, { client, lawyer });
    await setGatewayMode(client, 'timeout');
    await chooseSlot(page);
    await payFee(page);
    await page.getByText(t('booking:outcomes.pending.title')).waitFor();
    await captureScreen(page, 'booking-payment-timeout');

    await page.context().setOffline(true);
    await captureScreen(page, 'booking-payment-offline');
    await clickButton('common:back');
    await captureScreen(page, 'booking-slot-offline');
  },
);
