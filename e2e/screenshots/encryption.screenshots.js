import { getButton, getField, signIn, signUp } from '../steps/auth';
import { openConsultation, openDetailTab } from '../steps/consultations';
import {
  addVirtualAuthenticator,
  openBackupSettings,
  resetKey,
  savePasskey,
  scanImage,
  showTransferCode,
  skipBackup,
} from '../steps/encryption';
import {
  captureScreen,
  createAccount,
  createConsultation,
  expect,
  failRequests,
  requestApi,
  suspendRequests,
  t,
  test,
} from '../support';

function signUpNewClient(page) {
  return signUp(page, {
    email: `${crypto.randomUUID()}@example.com`,
    password: 'correct-horse-battery',
  });
}

async function captureWithText(page, textKey, name) {
  await expect(page.getByText(t(textKey)).last()).toBeVisible();
  await captureScreen(page, `encryption-${name}`);
}

test('setup', async ({ openDevice }) => {
  const page = await openDevice();
  await addVirtualAuthenticator(page, { hasPrf: false });
  await signUpNewClient(page);
  await captureWithText(page, 'encryption:setup.skip', 'setup');

  await getButton(page, 'encryption:methods.passkey.add').click();
  await captureWithText(
    page,
    'encryption:apiErrors.passkey_unsupported',
    'setup-passkey-unsupported',
  );

  await getButton(page, 'encryption:methods.code.add').click();
  await captureScreen(page, 'encryption-code-words');
  await getButton(page, 'encryption:recoveryCode.savedIt').click();
  await captureScreen(page, 'encryption-code-check');
  await getButton(page, 'encryption:recoveryCode.finish').click();
  await captureScreen(page, 'encryption-code-check-error');
});

test('backup settings', async ({ openDevice }) => {
  const page = await openDevice({ account: await createAccount('client') });
  await addVirtualAuthenticator(page);
  await openBackupSettings(page);
  await captureScreen(page, 'encryption-backup');

  await getButton(page, 'encryption:methods.code.remove').click();
  await captureScreen(page, 'encryption-backup-remove');
  await getButton(page, 'encryption:reauthentication.sendCode').click();
  await captureWithText(page, 'auth:code.hint', 'backup-remove-code');
  await getButton(page, 'common:cancel').click();

  await savePasskey(page);
  await captureScreen(page, 'encryption-backup-complete');
});

test('restore by recovery code', async ({ openDevice }) => {
  const account = await createAccount('client');
  const page = await openDevice({ account, hasKey: false });
  await captureWithText(page, 'encryption:restore.message', 'restore');

  await getButton(page, 'encryption:restore.code').click();
  await captureScreen(page, 'encryption-restore-code');
  const field = getField(page, 'encryption:methods.code.name');
  await field.fill('zebra unusual loan sc');
  await captureScreen(page, 'encryption-restore-code-suggestions');
  await field.fill(account.key.recoveryCode.replace('creek', 'crek'));
  await getButton(page, 'encryption:codeEntry.submit').click();
  await captureScreen(page, 'encryption-restore-code-error');
});

test('device transfer', async ({ openDevice }) => {
  const account = await createAccount('client');
  const oldDevice = await openDevice({ account });
  const newDevice = await openDevice();
  await signIn(newDevice, account);
  const qrCode = await showTransferCode(newDevice);
  await captureScreen(newDevice, 'encryption-transfer-receive');

  await openBackupSettings(oldDevice);
  await getButton(oldDevice, 'encryption:send.title').click();
  await scanImage(oldDevice, await oldDevice.screenshot());
  await captureWithText(
    oldDevice,
    'encryption:apiErrors.transfer_code_invalid',
    'transfer-scan-error',
  );
  await scanImage(oldDevice, qrCode);
  await captureWithText(
    oldDevice,
    'encryption:send.confirmTitle',
    'transfer-confirm',
  );
  await getButton(oldDevice, 'encryption:send.confirm').click();
  await captureWithText(
    oldDevice,
    'encryption:send.sentTitle',
    'transfer-sent',
  );
});

test('key reset and the new safety number', async ({ openDevice }) => {
  const client = await createAccount('client');
  const lawyer = await createAccount('lawyer');
  await createConsultation({ client, lawyer });
  const lawyerPage = await openDevice({ account: lawyer });
  await openConsultation(lawyerPage, client.fullName);
  await openDetailTab(lawyerPage, 'details');
  await getButton(lawyerPage, 'encryption:safetyNumber.title').click();
  await captureScreen(lawyerPage, 'encryption-safety-number');

  const page = await openDevice({ account: client, hasKey: false });
  await getButton(page, 'encryption:restore.noBackup').click();
  await captureScreen(page, 'encryption-reset');
  await getButton(page, 'common:back').click();
  await resetKey(page, client.email);
  await skipBackup(page);
  await openBackupSettings(page);
  await captureScreen(page, 'encryption-backup-none');
  await getButton(page, 'encryption:backup.restoreEarlier').click();
  await captureScreen(page, 'encryption-restore-earlier');

  await lawyerPage.goto('/');
  await openConsultation(lawyerPage, client.fullName);
  await openDetailTab(lawyerPage, 'messages');
  await captureWithText(
    lawyerPage,
    'encryption:peerKey.changedTitle',
    'peer-key-changed',
  );
  await getButton(lawyerPage, 'encryption:peerKey.review').click();
  await captureScreen(lawyerPage, 'encryption-peer-key-review');
});

test('key creation states', { tag: '@state' }, async ({ openDevice }) => {
  const page = await openDevice();
  await page.route('**/me/keys', route =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await signUpNewClient(page);
  await captureWithText(page, 'encryption:setup.failedTitle', 'creation-error');

  await suspendRequests(page, '/me/keys');
  await getButton(page, 'common:retry').click();
  await captureWithText(
    page,
    'encryption:setup.creatingTitle',
    'creation-loading',
  );
});

test('transfer states', { tag: '@state' }, async ({ openDevice }) => {
  const account = await createAccount('client');
  const page = await openDevice({ account, hasKey: false });
  const creation = page.waitForRequest('**/me/key-transfers');
  await showTransferCode(page);
  const { id } = (await creation).postDataJSON();
  await requestApi('DELETE', `/me/key-transfers/${id}`, { account });
  await captureWithText(
    page,
    'encryption:receive.expiredTitle',
    'transfer-expired',
  );

  await failRequests(page, '/me/key-transfers');
  await getButton(page, 'encryption:receive.newCode').click();
  await captureScreen(page, 'encryption-transfer-loading');
  await captureWithText(page, 'common:retry', 'transfer-error');
});

test('backup settings offline', { tag: '@state' }, async ({ openDevice }) => {
  const page = await openDevice({ account: await createAccount('client') });
  await openBackupSettings(page);
  await page.context().setOffline(true);
  await captureWithText(page, 'common:offline.banner', 'backup-offline');
});
