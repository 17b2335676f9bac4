import { getButton } from '../steps/auth';
import { getIssueField } from '../steps/triage';
import {
  captureScreen,
  createAccount,
  createConsultation,
  test,
} from '../support';

test('home with a consultation', async ({ openDevice }) => {
  const client = await createAccount('client');
  const lawyer = await createAccount('lawyer', { fullName: 'Elif Karaca' });
  await createConsultation({
    client,
    lawyer,
    status: 'confirmed',
    startsInMinutes: 120,
  });
  const page = await openDevice({ account: client });

  await page.getByText(lawyer.fullName).waitFor();
  await captureScreen(page, 'home');
});

test('home states', { tag: '@state' }, async ({ openDevice }) => {
  const page = await openDevice({ account: await createAccount('client') });

  await getIssueField(page).fill('Help');
  await getButton(page, 'triage:form.classify').click();
  await captureScreen(page, 'home-too-short');

  await getIssueField(page).fill('My landlord will not return my deposit.');
  await page.context().setOffline(true);
  await captureScreen(page, 'home-offline');
});
