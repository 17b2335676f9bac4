import { getButton, getField } from '../steps/auth';
import { openConsultation } from '../steps/consultations';
import { getLawyerCard } from '../steps/lawyerDirectory';
import {
  fillPracticeStep,
  fillRegistrationStep,
  openDecisions,
  openSetupStep,
  saveStep,
  submitApplication,
  uploadVerificationFile,
} from '../steps/verification';
import {
  captureScreen,
  createAccount,
  createConsultation,
  requestApi,
  SERVER_URL,
  t,
  test,
} from '../support';

async function decideApplication(lawyer, action) {
  const account = await createAccount('verifier');
  const path = `/applications/${lawyer.id}`;
  const { version } = await requestApi('GET', path, { account });
  const reason = t('verification:reasons.unreadable.text');
  await requestApi('POST', `${path}/${action}`, {
    account,
    body: { version, reason },
  });
}

test('application', async ({ openDevice }) => {
  const applicant = {
    fullName: 'Nehir Akbaş',
    area: 'labour',
    city: 'Eskişehir',
    registryNo: String(Date.now()).slice(-5),
  };
  const lawyer = await createAccount('lawyer', { verification: 'draft' });
  const page = await openDevice({ account: lawyer });
  await openSetupStep(page, 'application');
  await fillPracticeStep(page, applicant);
  await captureScreen(page, 'verification-step1');
  await saveStep(page);
  await fillRegistrationStep(page, applicant);
  await captureScreen(page, 'verification-step2');
  await saveStep(page);
  await uploadVerificationFile(page, 'id_card');
  await captureScreen(page, 'verification-step3');
  await uploadVerificationFile(page, 'bar_card');
  await getButton(page, 'common:continue').click();
  await captureScreen(page, 'verification-step4');
  await submitApplication(page);
  await captureScreen(page, 'verification-status-submitted');

  await decideApplication(lawyer, 'reject');
  await getButton(page, 'verification:application.correct').waitFor();
  await captureScreen(page, 'verification-status-rejected');
  await requestApi('POST', '/me/application/submit', { account: lawyer });
  await decideApplication(lawyer, 'approve');
  await page
    .getByRole('heading', { name: t('verification:status.verified.title') })
    .waitFor();
  await captureScreen(page, 'verification-status-verified');
});

test('verifier', async ({ openDevice }) => {
  await createAccount('lawyer', {
    fullName: 'Ayşegül Nur Küçükkaragözoğlu Demirci',
    verification: 'submitted',
  });
  const page = await openDevice({ account: await createAccount('verifier') });
  await getLawyerCard(page, 'Can Aydın').waitFor();
  await captureScreen(page, 'verification-queue');
  await getLawyerCard(page, 'Can Aydın').click();
  await page.getByRole('checkbox').waitFor();
  await captureScreen(page, 'verification-review');
  await page.getByRole('checkbox').click();
  await getButton(page, 'verification:approve.action').click();
  await captureScreen(page, 'verification-approve');
  await getButton(page, 'common:close').click();

  await getButton(page, 'verification:fileKinds.bar_card').click();
  await captureScreen(page, 'verification-file');
  await page.mouse.dblclick(160, 400, { delay: 40 });
  await captureScreen(page, 'verification-file-zoomed');
  await getButton(page, 'common:back').click();

  await getButton(page, 'verification:reject.action').click();
  await getButton(page, 'verification:reasons.unreadable.label').click();
  await captureScreen(page, 'verification-reject');
  await getButton(page, 'common:close').click();
  await getButton(page, 'common:back').click();

  await openDecisions(page);
  await captureScreen(page, 'verification-decisions');
  await getField(page, 'verification:decisions.search').fill('zzz');
  await page.getByText(t('common:noResults')).waitFor();
  await captureScreen(page, 'verification-decisions-noMatch');
});

test('revocation', async ({ openDevice }) => {
  const client = await createAccount('client');
  const lawyer = await createAccount('lawyer', {
    fullName: 'Kerem Uysal',
    verification: 'submitted',
  });
  await decideApplication(lawyer, 'approve');
  await createConsultation({ client, lawyer, startsInMinutes: 4000 });
  const page = await openDevice({ account: await createAccount('verifier') });
  await openDecisions(page);
  await getLawyerCard(page, lawyer.fullName).first().click();
  await getButton(page, 'verification:revoke.action').waitFor();
  await captureScreen(page, 'verification-review-verified');

  await getButton(page, 'verification:revoke.action').click();
  await getButton(page, 'verification:reasons.notRegistered.label').click();
  await captureScreen(page, 'verification-revoke');
  await getButton(page, 'verification:revoke.confirm').click();
  await page
    .getByText(t('verification:badges.revoked'), { exact: true })
    .filter({ visible: true })
    .first()
    .waitFor();
  await captureScreen(page, 'verification-decisions-revoked');

  const lawyerPage = await openDevice({ account: lawyer });
  await openSetupStep(lawyerPage, 'correction');
  await getButton(lawyerPage, 'verification:application.correct').waitFor();
  await captureScreen(lawyerPage, 'verification-status-revoked');

  const clientPage = await openDevice({ account: client });
  await openConsultation(clientPage, lawyer.fullName, 'past');
  await captureScreen(clientPage, 'consultations-detail-revoked');
});

test('empty lists', { tag: '@state' }, async ({ openDevice }) => {
  const page = await openDevice({
    account: await createAccount('verifier'),
    beforeLoad: newPage =>
      newPage.route(
        `${SERVER_URL}/{applications,verification-decisions}*`,
        route => route.fulfill({ json: { results: [], nextCursor: null } }),
      ),
  });
  await page.getByText(t('verification:queue.emptyTitle')).waitFor();
  await captureScreen(page, 'verification-queue-empty');
  await openDecisions(page);
  await page.getByText(t('verification:decisions.emptyTitle')).waitFor();
  await captureScreen(page, 'verification-decisions-empty');
});
