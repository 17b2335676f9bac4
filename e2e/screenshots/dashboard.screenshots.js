import { getButton } from '../steps/auth';
import {
  captureScreen,
  createAccount,
  createConsultation,
  t,
  test,
} from '../support';

const CONSULTATIONS_BY_CLIENT_NAME = {
  'Deniz Arslan': {
    status: 'pending_confirmation',
    type: 'voice',
    startsInMinutes: 4000,
  },
  'Selin Yıldız': { startsInMinutes: 45 },
  'Burak Çelik': { type: 'message', startsInMinutes: 90 },
  'Ece Koç': { status: 'completed', startsInMinutes: -1500 },
};

test('requests and schedule', async ({ openDevice }) => {
  const lawyer = await createAccount('lawyer', { online: true });
  for (const [fullName, fields] of Object.entries(
    CONSULTATIONS_BY_CLIENT_NAME,
  )) {
    await createConsultation({
      client: await createAccount('client', { fullName }),
      lawyer,
      ...fields,
    });
  }
  const page = await openDevice({ account: lawyer });
  await getButton(page, 'consultations:accept.label').waitFor();
  await captureScreen(page, 'dashboard');
  await page.context().setOffline(true);
  await captureScreen(page, 'dashboard-offline');
});

test('no consultations', async ({ openDevice }) => {
  const page = await openDevice({ account: await createAccount('lawyer') });
  await page.getByText(t('dashboard:requests.emptyTitle')).waitFor();
  await captureScreen(page, 'dashboard-empty');
});

for (const verification of ['draft', 'rejected']) {
  test(`checklist of a ${verification} application`, async ({ openDevice }) => {
    const page = await openDevice({
      account: await createAccount('lawyer', { verification, hasHours: false }),
    });
    await page.getByText(t('dashboard:setup.hours.title')).waitFor();
    await captureScreen(page, `dashboard-checklist-${verification}`);
  });
}
