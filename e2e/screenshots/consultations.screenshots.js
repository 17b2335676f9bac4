import {
  expectStatus,
  openConsultation,
  openConsultationList,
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
let page;

test.beforeEach(async () => {
  client = await createAccount('client', { fullName: 'Deniz Arslan' });
});

async function createConsultationWith(fullName, fields) {
  const lawyer = await createAccount('lawyer', {
    fullName,
    lateCancellationPolicy: 'no_refund',
  });
  await createConsultation({ client, lawyer, ...fields });
  return lawyer;
}

function clickButton(key) {
  return page.getByRole('button', { name: t(key) }).click();
}

test('upcoming', async ({ openDevice }) => {
  await createConsultationWith('Elif Karaca', { startsInMinutes: 8 });
  await createConsultationWith('Murat Özdemir', {
    type: 'voice',
    startsInMinutes: 4000,
  });
  await createConsultationWith('Ayşegül Nurhayat Küçükhacıosmanoğlu', {
    type: 'message',
    status: 'pending_confirmation',
    startsInMinutes: 9500,
  });
  await createConsultationWith('Can Aydın', {
    status: 'payment_pending',
    startsInMinutes: 12_500,
  });
  page = await openDevice({ account: client });
  await openConsultationList(page);
  await page.getByText('Murat Özdemir').waitFor();
  await captureScreen(page, 'consultations-upcoming');

  await openConsultation(page, 'Murat Özdemir');
  await openDetailTab(page, 'details');
  await captureScreen(page, 'consultations-detail-confirmed');
  await page
    .getByText(t('consultations:timeline.confirmed'))
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'consultations-detail-timeline');
  await clickButton('consultations:cancel.label');
  await captureScreen(page, 'consultations-cancel-free');

  await clickButton('common:close');
  await clickButton('common:back');

  await openConsultation(page, 'Elif Karaca');
  await openDetailTab(page, 'details');
  await clickButton('consultations:cancel.label');
  await captureScreen(page, 'consultations-cancel-charged');
});

test('active and past', async ({ openDevice }) => {
  await createConsultationWith('Elif Karaca', {
    status: 'in_progress',
    startsInMinutes: -5,
  });
  page = await openDevice({ account: client });
  await openConsultationList(page, 'active');
  await page.getByText(t('consultations:join.label')).waitFor();
  await captureScreen(page, 'consultations-active');

  await openConsultation(page, 'Elif Karaca');
  await openDetailTab(page, 'details');
  await captureScreen(page, 'consultations-detail-in-progress');
  await clickButton('consultations:complete.label');
  await captureScreen(page, 'consultations-complete');

  await clickButton('common:close');
  await clickButton('common:back');

  await createConsultationWith('Elif Karaca', {
    status: 'completed',
    startsInMinutes: -3200,
  });
  await createConsultationWith('Murat Özdemir', {
    status: 'declined',
    startsInMinutes: -9000,
  });
  await createConsultationWith('Zeynep Şahin', {
    status: 'cancelled',
    startsInMinutes: -15_000,
  });
  await createConsultationWith('Can Aydın', {
    status: 'expired',
    startsInMinutes: -22_000,
  });
  await openConsultationList(page, 'past');
  await page.getByText('Murat Özdemir').waitFor();
  await captureScreen(page, 'consultations-past');

  await openConsultation(page, 'Murat Özdemir');
  await captureScreen(page, 'consultations-detail-declined');
});

test('a request, as its lawyer', async ({ openDevice }) => {
  const lawyer = await createConsultationWith('Elif Karaca', {
    status: 'pending_confirmation',
    startsInMinutes: 4000,
  });
  page = await openDevice({ account: lawyer });
  await openConsultation(page, client.fullName);
  await expectStatus(page, 'pending_confirmation');
  await captureScreen(page, 'consultations-detail-request');
  await clickButton('consultations:decline.label');
  await captureScreen(page, 'consultations-decline');
});

test('empty and offline', { tag: '@state' }, async ({ openDevice }) => {
  page = await openDevice({ account: client });
  await openConsultationList(page);
  await page.getByText(t('consultations:empty.upcoming.title')).waitFor();
  await captureScreen(page, 'consultations-list-empty');

  await createConsultationWith('Elif Karaca', { startsInMinutes: 4000 });
  await openConsultationList(page);
  await page
    .getByText(t('consultations:statuses.confirmed'), { exact: true })
    .waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, 'consultations-list-offline');

  await openConsultation(page, 'Elif Karaca');
  await openDetailTab(page, 'details');
  await captureScreen(page, 'consultations-detail-offline');
});
