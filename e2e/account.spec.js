import { readFile } from 'node:fs/promises';

import {
  enterConfirmationCode,
  getButton,
  getField,
  resetPassword,
  signIn,
  submitSignInForm,
} from './steps/auth';
import { openConsultation, openDetailTab } from './steps/consultations';
import { restoreByRecoveryCode } from './steps/encryption';
import {
  createConversation,
  getMessage,
  openThread,
  sendMessage,
} from './steps/messaging';
import { deleteAccount, openSettings, signOut } from './steps/settings';
import { describeIssue, getIssueField } from './steps/triage';
import { createAccount, expect, requestApi, t, test } from './support';

const MESSAGE = 'The notice arrived on Monday.';
const ISSUE = "My landlord wants me out and won't return my deposit";
const NEW_PASSWORD = 'violet-lantern-orchard';

/** Resolves with a client who has sent `MESSAGE`, and their page on a tab. */
async function openClientWithHistory(openDevice) {
  const { client, lawyer } = await createConversation();
  const page = await openThread(openDevice, client, lawyer);
  await sendMessage(page, MESSAGE);
  await getButton(page, 'common:back').click();
  return { page, client, lawyer };
}

async function saveDraft(page) {
  await page.getByRole('tab', { name: t('navigation:Home') }).click();
  await describeIssue(page, ISSUE);
  await getButton(page, 'common:back').click();
}

test('history stays readable after a 401 and a password reset', async ({
  openDevice,
}) => {
  const { page, client, lawyer } = await openClientWithHistory(openDevice);
  await requestApi('POST', '/auth/logout', { account: client });
  await expect(page.getByText(t('auth:signIn.sessionEnded'))).toBeVisible();

  await resetPassword(page, { email: client.email, password: NEW_PASSWORD });

  await openConsultation(page, lawyer.fullName);
  await expect(getMessage(page, MESSAGE)).toBeVisible();
});

test('a forgotten password is reset without signing out', async ({
  openDevice,
}) => {
  const client = await createAccount('client');
  const page = await openDevice({ account: client });
  await openSettings(page, 'settings:password.title');

  await getButton(page, 'auth:signIn.forgotPassword').click();
  await enterConfirmationCode(page, client.email);
  await getField(page, 'auth:fields.newPassword').fill(NEW_PASSWORD);
  await getButton(page, 'auth:passwordReset.submit').click();

  await expect(getIssueField(page)).toBeVisible();
});

test('a password change signs the other device out at once', async ({
  openDevice,
}) => {
  const client = await createAccount('client');
  const page = await openDevice({ account: client });
  const otherDevice = await openDevice();
  await signIn(otherDevice, client);
  await expect(getButton(otherDevice, 'encryption:restore.code')).toBeVisible();

  await openSettings(page, 'settings:password.title');
  await getField(page, 'settings:password.current').fill(client.password);
  await getField(page, 'auth:fields.newPassword').fill(NEW_PASSWORD);
  await getButton(page, 'common:save').click();

  await expect(
    otherDevice.getByText(t('auth:signIn.sessionEnded')),
  ).toBeVisible();
});

test('the address changes after a code from the old and the new one', async ({
  openDevice,
}) => {
  const client = await createAccount('client');
  const newEmail = `new-${client.email}`;
  const page = await openDevice({ account: client });
  await openSettings(page);
  await page.getByRole('button', { name: client.email }).click();
  await page.getByRole('button', { name: t('settings:contact.title') }).click();

  await getField(page, 'settings:contact.label').fill(newEmail);
  await getButton(page, 'common:continue').click();
  await enterConfirmationCode(page, client.email);
  await expect(page.getByText(t('settings:contact.step3'))).toBeVisible();
  await enterConfirmationCode(page, newEmail);

  await expect(page.getByRole('button', { name: newEmail })).toBeVisible();
});

test('the export holds the account, decrypted messages and drafts', async ({
  openDevice,
}) => {
  const { page, client } = await openClientWithHistory(openDevice);
  await saveDraft(page);
  await openSettings(page, 'settings:export.title');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'settings:export.submit').click(),
  ]);

  expect(
    JSON.parse(await readFile(await download.path(), 'utf8')),
  ).toMatchObject({
    account: { email: client.email },
    decryptedMessages: [{ text: MESSAGE }],
    issueDrafts: [{ text: ISSUE }],
  });
});

test('the lawyer still reads the thread after the client deletes the account', async ({
  openDevice,
}) => {
  const { page, client, lawyer } = await openClientWithHistory(openDevice);

  await deleteAccount(page, client.password);

  const lawyerPage = await openDevice({ account: lawyer });
  await openConsultation(lawyerPage, t('consultations:deletedAccount'), 'past');
  await openDetailTab(lawyerPage, 'messages');
  await expect(getMessage(lawyerPage, MESSAGE)).toBeVisible();
});

test('sign-out leaves nothing of the account on the device', async ({
  openDevice,
}) => {
  const { page } = await openClientWithHistory(openDevice);

  await signOut(page);

  expect(await page.evaluate(() => ({ ...localStorage }))).toEqual({
    apiUrl: expect.any(String),
    localNotifications: '[]',
    'terazi/v1/preferences': expect.any(String),
  });
});

test('a second account on the same phone sees nothing of the first', async ({
  openDevice,
}) => {
  const { page, client, lawyer } = await openClientWithHistory(openDevice);
  const secondClient = await createAccount('client');
  await saveDraft(page);
  // Unlike sign-out, a 401 leaves the first account's data on the device.
  await requestApi('POST', '/auth/logout', { account: client });

  await submitSignInForm(page, secondClient);
  await restoreByRecoveryCode(page, secondClient.key.recoveryCode);

  await expect(getIssueField(page)).toBeEmpty();
  await expect(page.getByText(ISSUE)).toHaveCount(0);
  await expect(page.getByText(lawyer.fullName)).toHaveCount(0);
});
