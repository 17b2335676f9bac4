import { getButton, getField, signUp } from './steps/auth';
import {
  addMondayHours,
  openAvailability,
  setVideoFee,
} from './steps/availability';
import { chooseSlot, getPayButton, payFee } from './steps/booking';
import { skipBackup } from './steps/encryption';
import {
  filterByCity,
  getLawyerCard,
  openBooking,
  openLawyerList,
} from './steps/lawyerDirectory';
import {
  approveApplication,
  choosePhoto,
  fillPracticeStep,
  fillRegistrationStep,
  openSetupStep,
  rejectApplication,
  saveStep,
  submitApplication,
  uploadVerificationFile,
} from './steps/verification';
import {
  createAccount,
  createConsultation,
  expect,
  requestApi,
  t,
  test,
} from './support';

const APPLICANT = {
  fullName: 'Nehir Akbaş',
  area: 'labour',
  city: 'Sinop',
  registryNo: '4821',
};

test('a new lawyer is rejected, resubmits, is approved and gets a booking', async ({
  openDevice,
}) => {
  const lawyerPage = await openDevice();

  await test.step('the lawyer signs up and applies', async () => {
    await signUp(lawyerPage, {
      role: 'lawyer',
      email: 'nehir.akbas@example.com',
      password: 'mavi-defter-2027',
    });
    await skipBackup(lawyerPage);
    await openSetupStep(lawyerPage, 'application');
    await fillPracticeStep(lawyerPage, APPLICANT);
    await saveStep(lawyerPage);
    await fillRegistrationStep(lawyerPage, APPLICANT);
    await saveStep(lawyerPage);
    await uploadVerificationFile(lawyerPage, 'id_card');
    await uploadVerificationFile(lawyerPage, 'bar_card');
    await getButton(lawyerPage, 'common:continue').click();
    await submitApplication(lawyerPage);
  });

  const verifierPage = await openDevice({
    account: await createAccount('verifier'),
  });

  await test.step('the rejection reaches the open screen', async () => {
    await rejectApplication(
      verifierPage,
      APPLICANT.fullName,
      'The bar card is blurred.',
    );
    await expect(
      lawyerPage.getByText('The bar card is blurred.'),
    ).toBeVisible();
  });

  await test.step('the lawyer replaces the photo and is approved', async () => {
    await getButton(lawyerPage, 'verification:application.correct').click();
    await lawyerPage.getByRole('button', { name: 'Edit, Documents' }).click();
    await uploadVerificationFile(lawyerPage, 'bar_card');
    await getButton(lawyerPage, 'common:continue').click();
    await submitApplication(lawyerPage);
    await verifierPage.reload();
    await approveApplication(verifierPage, APPLICANT.fullName);
    await expect(
      lawyerPage.getByRole('heading', {
        name: t('verification:status.verified.title'),
      }),
    ).toBeVisible();
  });

  await test.step('the lawyer sets hours and a fee', async () => {
    await getButton(
      lawyerPage,
      'verification:application.setHoursAndFees',
    ).click();
    await addMondayHours(lawyerPage, '10:00', '16:00');
    await getButton(lawyerPage, 'availability:copy.title').click();
    await getButton(lawyerPage, 'availability:copy.confirm').click();
    await openAvailability(lawyerPage, 'fees');
    await setVideoFee(lawyerPage, '2,750');
  });

  await test.step('a client finds the lawyer and books', async () => {
    const clientPage = await openDevice({
      account: await createAccount('client'),
    });
    await openLawyerList(clientPage, APPLICANT.area);
    await filterByCity(clientPage, APPLICANT.city);
    await getLawyerCard(clientPage, APPLICANT.fullName).click();
    await openBooking(clientPage);
    await chooseSlot(clientPage);
    await expect(getPayButton(clientPage)).toContainText('2,750 TRY');
    await payFee(clientPage);
  });

  await lawyerPage
    .getByRole('tab', { name: t('navigation:Dashboard') })
    .click();
  await expect(
    lawyerPage.getByRole('button', { name: 'Deniz Arslan' }),
  ).toContainText('2,750 TRY');
});

test('a revocation cancels a confirmed consultation', async ({
  openDevice,
}) => {
  const lawyer = await createAccount('lawyer', {
    fullName: 'Işıl Özgür',
    verification: 'submitted',
  });
  const client = await createAccount('client');
  const page = await openDevice({ account: await createAccount('verifier') });
  await approveApplication(page, lawyer.fullName);
  const { id } = await createConsultation({
    client,
    lawyer,
    startsInMinutes: 3000,
  });

  await page.getByRole('tab', { name: t('navigation:Decisions') }).click();
  await getField(page, 'verification:decisions.search').fill('isil');
  await getLawyerCard(page, lawyer.fullName).click();
  await getButton(page, 'verification:revoke.action').click();
  await getButton(page, 'verification:reasons.notRegistered.label').click();
  await getButton(page, 'verification:revoke.confirm').click();

  await expect(page.getByText(t('verification:revoke.done'))).toBeVisible();
  expect(
    await requestApi('GET', `/consultations/${id}`, { account: client }),
  ).toMatchObject({ status: 'cancelled', endReason: 'verification_revoked' });
});

test.describe('Edit profile', () => {
  let page;

  test.beforeEach(async ({ openDevice }) => {
    page = await openDevice({ account: await createAccount('lawyer') });
    await getButton(page, 'dashboard:editProfile').click();
  });

  test('shows an uploaded photo', async () => {
    await getButton(page, 'profile:photo.add').click();
    await choosePhoto(page);

    await expect(
      page.locator('img[src*="/lawyer-photos/"]').last(),
    ).toHaveJSProperty('naturalWidth', 192);
  });

  test('asks before it discards typed text', async () => {
    await getField(page, 'profile:fields.displayName').fill('Aylin Demir');

    await getButton(page, 'common:back').click();
    await getButton(page, 'common:unsavedChanges.discard').click();

    await expect(
      page.getByRole('heading', { name: 'Av. Aylin Soysal' }),
    ).toBeVisible();
  });
});
