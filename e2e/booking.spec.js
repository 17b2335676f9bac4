import { signIn, signUp } from './steps/auth';
import {
  chooseSlot,
  getPayButton,
  getSlots,
  openBookingAgain,
  payFee,
  selectDay,
} from './steps/booking';
import {
  expectStatus,
  openConsultation,
  openDetailTab,
} from './steps/consultations';
import { restoreByRecoveryCode, saveRecoveryCode } from './steps/encryption';
import { openBooking, openLawyerProfile } from './steps/lawyerDirectory';
import { getMessage, sendMessage } from './steps/messaging';
import { describeIssue, openSuggestedLawyers } from './steps/triage';
import { createAccount, expect, requestApi, t, test } from './support';

const ISSUE = "My landlord wants me out and won't return my deposit";
const QUESTION = 'Can my landlord keep the deposit?';
const ANSWER = 'Please send me the lease before our call.';

test('a new client describes an issue, books, pays and chats with the lawyer', async ({
  openDevice,
}) => {
  const credentials = {
    email: 'selin.yildiz@example.com',
    password: 'lantern-meadow-quartz',
  };
  const lawyer = await createAccount('lawyer', {
    fullName: 'Nihal Ersoy',
    areas: ['tenancy'],
    fees: { video: 150_000, voice: 120_000, message: null },
  });
  const lawyerPage = await openDevice({ account: lawyer });
  const clientPage = await openDevice();

  const recoveryCode =
    await test.step('sign up and back up the key', async () => {
      await signUp(clientPage, credentials);
      return saveRecoveryCode(clientPage);
    });

  await test.step('find a lawyer for the issue', async () => {
    await describeIssue(clientPage, ISSUE);
    await openSuggestedLawyers(clientPage, 'tenancy');
    await openLawyerProfile(clientPage, lawyer.fullName);
  });

  await test.step('acceptance 6: the fee is shown before payment', async () => {
    await openBooking(clientPage);
    await clientPage.getByRole('tab', { name: 'Video' }).click();
    await chooseSlot(clientPage);
    await expect(getPayButton(clientPage)).toHaveText('Pay 1,500 TRY');
    await expect(
      clientPage.getByText(t('booking:fee.commission')),
    ).toBeVisible();
  });

  await test.step('give a name and pay', async () => {
    await clientPage
      .getByLabel(t('booking:fullName.label'))
      .fill('Selin Yıldız');
    await payFee(clientPage);
    await clientPage
      .getByRole('button', { name: t('booking:requested.view') })
      .click();
    await expectStatus(clientPage, 'pending_confirmation');
  });

  await test.step('the lawyer accepts, and the client sees it live', async () => {
    await expect(lawyerPage.getByText('Selin Yıldız')).toBeVisible();
    await lawyerPage
      .getByRole('button', {
        name: t('consultations:accept.label'),
        exact: true,
      })
      .click();
    await expectStatus(clientPage, 'confirmed');
  });

  await test.step('exchange messages', async () => {
    await openDetailTab(clientPage, 'messages');
    await sendMessage(clientPage, QUESTION);
    await openConsultation(lawyerPage, 'Selin Yıldız');
    await expect(getMessage(lawyerPage, QUESTION)).toBeVisible();
    await sendMessage(lawyerPage, ANSWER);
    await expect(getMessage(clientPage, ANSWER)).toBeVisible();
  });

  await test.step('acceptance 8: the server has only ciphertext', async () => {
    const consultations = await requestApi('GET', '/consultations', {
      account: lawyer,
    });
    const messages = await requestApi(
      'GET',
      `/consultations/${consultations.results[0].id}/messages`,
      { account: lawyer },
    );
    const storedTexts = messages.map(({ ciphertext }) => atob(ciphertext));
    expect(storedTexts).toHaveLength(2);
    expect(JSON.stringify([messages, storedTexts])).not.toMatch(
      /deposit|the lease/,
    );
  });

  await test.step('acceptance 10: a second device restores the messages', async () => {
    const secondPage = await openDevice();
    await signIn(secondPage, credentials);
    await restoreByRecoveryCode(secondPage, recoveryCode);
    await openConsultation(secondPage, lawyer.fullName);
    await expect(getMessage(secondPage, QUESTION)).toBeVisible();
    await expect(getMessage(secondPage, ANSWER)).toBeVisible();
  });
});

test('a client in Berlin sees local time with Türkiye time beside it', async ({
  openDevice,
}) => {
  const client = await createAccount('client');
  const lawyer = await createAccount('lawyer');
  const page = await openDevice({
    account: client,
    timezoneId: 'Europe/Berlin',
  });
  await openBookingAgain(page, { client, lawyer });

  await selectDay(page, 1);
  await getSlots(page).filter({ hasText: '23:30' }).click();
  await page.getByRole('button', { name: t('common:continue') }).click();

  await expect(page.getByText('23:30–00:00')).toBeVisible();
  // Berlin is one hour behind Türkiye in summer, and two in winter.
  await expect(
    page.getByText(/^0[01]:30 Türkiye time$/).filter({ visible: true }),
  ).toBeVisible();
});
