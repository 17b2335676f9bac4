import { getButton, signIn, signUp } from './steps/auth';
import { openConsultation, openDetailTab } from './steps/consultations';
import { readDocument, SAMPLE_PDF, uploadDocument } from './steps/documents';
import {
  acceptPeerKey,
  addVirtualAuthenticator,
  confirmRecoveryCode,
  openBackupSettings,
  reauthenticate,
  resetKey,
  restoreByPasskey,
  restoreByRecoveryCode,
  savePasskey,
  saveRecoveryCode,
  scanImage,
  showTransferCode,
  skipBackup,
  submitRecoveryCode,
} from './steps/encryption';
import { getMessage, queueMessage, sendMessage } from './steps/messaging';
import { signOut } from './steps/settings';
import {
  createAccount,
  createConsultation,
  expect,
  requestApi,
  t,
  test,
} from './support';

const CLIENT_TEXT = 'Ev sahibim depozitomu iade etmiyor.';
const LAWYER_TEXT = 'I have attached the notice.';

function goBack(page) {
  return getButton(page, 'common:back').click();
}

async function openThread(page, counterpart) {
  await openConsultation(page, counterpart.fullName);
  await openDetailTab(page, 'messages');
}

/** Creates a consultation in which the client has written from `clientPage`. */
async function startConversation(clientPage, client) {
  const lawyer = await createAccount('lawyer');
  await createConsultation({ client, lawyer });
  await openThread(clientPage, lawyer);
  await sendMessage(clientPage, CLIENT_TEXT);
  await goBack(clientPage);
  return { client, lawyer };
}

/** Sends a message and a PDF, and resolves with the lawyer's page. */
async function replyAsLawyer(openDevice, conversation) {
  const page = await openDevice({ account: conversation.lawyer });
  await openThread(page, conversation.client);
  await sendMessage(page, LAWYER_TEXT);
  await uploadDocument(page, SAMPLE_PDF);
  return page;
}

async function expectReadableHistory(page, { lawyer }) {
  await openThread(page, lawyer);
  await expect(getMessage(page, CLIENT_TEXT)).toBeVisible();
  await expect(getMessage(page, LAWYER_TEXT)).toBeVisible();
  expect(await readDocument(page, SAMPLE_PDF.name)).toEqual(SAMPLE_PDF.buffer);
}

async function signUpWithRecoveryCode(page) {
  const credentials = {
    email: `${crypto.randomUUID()}@example.com`,
    password: 'correct-horse-battery',
  };
  await signUp(page, credentials);
  const recoveryCode = await saveRecoveryCode(page);
  const account = await requestApi('POST', '/auth/login', {
    body: { emailOrPhone: credentials.email, password: credentials.password },
  });
  const user = await requestApi('PATCH', '/me', {
    account,
    body: { fullName: 'Ayşe Demir' },
  });
  return { ...user, ...credentials, recoveryCode };
}

async function openSafetyNumber(page) {
  await openDetailTab(page, 'details');
  await getButton(page, 'encryption:safetyNumber.title').click();
  return page.getByTestId('safety-number');
}

test('acceptance 10: the recovery code opens the history on a second device', async ({
  openDevice,
}) => {
  const firstDevice = await openDevice();
  const client = await signUpWithRecoveryCode(firstDevice);
  const conversation = await startConversation(firstDevice, client);
  await signOut(firstDevice);
  const lawyerPage = await replyAsLawyer(openDevice, conversation);
  await lawyerPage.close();

  const secondDevice = await openDevice();
  await signIn(secondDevice, client);
  await restoreByRecoveryCode(secondDevice, client.recoveryCode);

  await expectReadableHistory(secondDevice, conversation);
});

test('a passkey opens the history on a device without the key', async ({
  openDevice,
}) => {
  const client = await createAccount('client');
  const page = await openDevice({ account: client });
  await addVirtualAuthenticator(page);
  await openBackupSettings(page);
  await savePasskey(page);
  await goBack(page);
  const conversation = await startConversation(page, client);
  await replyAsLawyer(openDevice, conversation);

  // Chromium cannot copy a PRF credential to another context, so sign-out wipes this one.
  await signOut(page);
  await signIn(page, client);
  await restoreByPasskey(page);

  await expectReadableHistory(page, conversation);
});

test('a QR code transfer opens the history on a second device', async ({
  openDevice,
}) => {
  const client = await createAccount('client');
  const oldDevice = await openDevice({ account: client });
  const conversation = await startConversation(oldDevice, client);
  const lawyerPage = await replyAsLawyer(openDevice, conversation);
  await lawyerPage.close();
  const newDevice = await openDevice();
  await signIn(newDevice, client);

  await openBackupSettings(oldDevice);
  await getButton(oldDevice, 'encryption:send.title').click();
  await scanImage(oldDevice, await showTransferCode(newDevice));
  await getButton(oldDevice, 'encryption:send.confirm').click();

  await expect(
    newDevice.getByRole('tab', { name: t('navigation:Home') }),
  ).toBeVisible();
  await expectReadableHistory(newDevice, conversation);
});

test('a replaced recovery code no longer restores the key', async ({
  openDevice,
}) => {
  const client = await createAccount('client');
  const firstDevice = await openDevice({ account: client });
  await openBackupSettings(firstDevice);
  await getButton(firstDevice, 'encryption:methods.code.replace').click();
  await confirmRecoveryCode(firstDevice);
  await reauthenticate(
    firstDevice,
    client.email,
    'encryption:methods.code.replace',
  );
  await expect(
    getButton(firstDevice, 'encryption:methods.code.remove'),
  ).toBeVisible();

  const secondDevice = await openDevice({ account: client, hasKey: false });
  await submitRecoveryCode(secondDevice, client.key.recoveryCode);

  await expect(
    secondDevice.getByText(t('encryption:apiErrors.backup_mismatch')),
  ).toBeVisible();
});

test('a user without the key can sign out', async ({ openDevice }) => {
  const page = await openDevice({
    account: await createAccount('client'),
    hasKey: false,
  });

  await getButton(page, 'settings:signOut.title').click();
  await getButton(page.getByRole('dialog'), 'settings:signOut.title').click();

  await expect(getButton(page, 'auth:signUp.title')).toBeVisible();
});

test.describe('after a key reset', () => {
  let client, conversation, oldDevice, newDevice, lawyerPage;

  test.beforeEach(async ({ openDevice }) => {
    client = await createAccount('client');
    oldDevice = await openDevice({ account: client });
    conversation = await startConversation(oldDevice, client);
    lawyerPage = await replyAsLawyer(openDevice, conversation);
    newDevice = await openDevice({ account: client, hasKey: false });
    await resetKey(newDevice, client.email);
    await skipBackup(newDevice);
    await expect(
      getButton(oldDevice, 'encryption:restore.transfer'),
    ).toBeVisible();
    await openThread(newDevice, conversation.lawyer);
  });

  test('the history is locked until the earlier key is restored', async () => {
    await expect(
      newDevice.getByText(t('messaging:locked.title')).first(),
    ).toBeVisible();

    await goBack(newDevice);
    await openBackupSettings(newDevice);
    await getButton(newDevice, 'encryption:backup.restoreEarlier').click();
    await restoreByRecoveryCode(newDevice, client.key.recoveryCode);
    await expect(getButton(newDevice, 'encryption:send.title')).toBeVisible();
    await goBack(newDevice);

    await expectReadableHistory(newDevice, conversation);
  });

  test("the lawyer's next message is delivered once the new key is accepted", async () => {
    const text = 'Did you change your phone?';
    await queueMessage(lawyerPage, text);
    await expect(
      getButton(lawyerPage, 'encryption:peerKey.review'),
    ).toBeVisible();
    await expect(getMessage(newDevice, text)).toBeHidden();

    await acceptPeerKey(lawyerPage);

    await expect(getMessage(newDevice, text)).toBeVisible();
  });

  test('both participants see the same safety number', async () => {
    await sendMessage(newDevice, 'I have a new phone.');
    await expect(
      getButton(lawyerPage, 'encryption:peerKey.review'),
    ).toBeVisible();

    const clientNumber = await openSafetyNumber(newDevice);
    const lawyerNumber = await openSafetyNumber(lawyerPage);

    await expect(clientNumber).toHaveText(/^\d{60}$/);
    await expect(lawyerNumber).toHaveText(await clientNumber.textContent());
  });
});
