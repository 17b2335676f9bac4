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
  failRequests,
  suspendRequests,
  t,
  test,
} from '../support';

let client;
let page;

test.beforeEach(async ({ openDevice }) => {
  client = await createAccount('client', { fullName: 'Deniz Arslan' });
  page = await openDevice({ account: client });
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

test('upcoming', async () => {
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
});

test('late cancellation', async () => {
  await createConsultationWith('Elif Karaca', { startsInMinutes: 120 });
  await openConsultation(page, 'Elif Karaca');
  await openDetailTab(page, 'details');
  await clickButton('consultations:cancel.label');
  await captureScreen(page, 'consultations-cancel-charged');
});

test('active', async () => {
  await createConsultationWith('Elif Karaca', {
    status: 'in_progress',
    startsInMinutes: -5,
  });
  await openConsultationList(page, 'active');
  await page.getByText(t('consultations:join.label')).waitFor();
  await captureScreen(page, 'consultations-active');

  await openConsultation(page, 'Elif Karaca');
  await openDetailTab(page, 'details');
  await captureScreen(page, 'consultations-detail-in-progress');
  await clickButton('consultations:complete.label');
  await captureScreen(page, 'consultations-complete');
});

test('past', async () => {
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

test.describe('states', { tag: '@state' }, () => {
  test('loading', async () => {
    await suspendRequests(page, '/consultations*');
    await openConsultationList(page);
    await captureScreen(page, 'consultations-list-loading');
  });

  test('error', async () => {
    await failRequests(page, '/consultations*');
    await openConsultationList(page);
    await page.getByText(t('common:retry')).waitFor();
    await captureScreen(page, 'consultations-list-error');
  });

  test('empty', async () => {
    await openConsultationList(page);
    await page.getByText(t('consultations:empty.upcoming.title')).waitFor();
    await captureScreen(page, 'consultations-list-empty');
  });

  test('offline', async () => {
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
});
