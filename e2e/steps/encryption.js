import { expect, t } from '../support';
import { enterConfirmationCode, getButton, getField } from './auth';
import { openSettings } from './settings';

function expectText(page, key) {
  return expect(page.getByText(t(key))).toBeVisible();
}

/** Starts on Encryption setup. */
export function skipBackup(page) {
  return getButton(page, 'encryption:setup.skip').click();
}

/** Starts on any tab. */
export function openBackupSettings(page) {
  return openSettings(page, 'encryption:backup.title');
}

/** Starts where the words are shown, ends after the check, and resolves with the code. */
export async function confirmRecoveryCode(page) {
  const wordLocator = page.getByTestId('recovery-word');
  await expect(wordLocator).toHaveCount(24);
  const words = await wordLocator.allTextContents();
  await getButton(page, 'encryption:recoveryCode.savedIt').click();

  const fields = page.getByRole('textbox');
  await expect(fields).toHaveCount(3);
  for (const field of await fields.all()) {
    const [position] = (await field.getAttribute('aria-label')).match(/\d+/);
    await field.fill(words[position - 1]);
  }
  await getButton(page, 'encryption:recoveryCode.finish').click();
  return words.join(' ');
}

/** Starts on Encryption setup or Encryption backup, and resolves with the code. */
export async function saveRecoveryCode(page) {
  await getButton(page, 'encryption:methods.code.add').click();
  const recoveryCode = await confirmRecoveryCode(page);
  await expectText(page, 'encryption:methods.code.saved');
  return recoveryCode;
}

/** Gives the page a platform authenticator that verifies the user at once. */
export async function addVirtualAuthenticator(page, { hasPrf = true } = {}) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
      hasPrf,
    },
  });
}

/** Starts on Encryption setup or Encryption backup. */
export async function savePasskey(page) {
  await getButton(page, 'encryption:methods.passkey.add').click();
  await expectText(page, 'encryption:methods.passkey.saved');
}

/** Starts on Restore. */
export async function submitRecoveryCode(page, recoveryCode) {
  await getButton(page, 'encryption:restore.code').click();
  await getField(page, 'encryption:methods.code.name').fill(recoveryCode);
  await getButton(page, 'encryption:codeEntry.submit').click();
}

/** Starts on Restore. */
export async function restoreByRecoveryCode(page, recoveryCode) {
  await submitRecoveryCode(page, recoveryCode);
  await expectText(page, 'encryption:restore.restored');
}

/** Starts on Restore. */
export async function restoreByPasskey(page) {
  await getButton(page, 'encryption:methods.passkey.add').click();
  await expectText(page, 'encryption:restore.restored');
}

/** Starts on Restore, and resolves with a PNG of the QR code. */
export async function showTransferCode(page) {
  await getButton(page, 'encryption:restore.transfer').click();
  return page
    .getByRole('img', { name: t('encryption:receive.qrCode') })
    .screenshot();
}

/** Starts on the scanner of the old device. */
export function scanImage(page, buffer) {
  return page
    .getByTestId('qr-scanner')
    .setInputFiles({ name: 'code.png', mimeType: 'image/png', buffer });
}

/** Starts on an open reauthentication sheet, whose title has the key `titleKey`. */
export async function reauthenticate(page, email, titleKey) {
  await getButton(page, 'encryption:reauthentication.sendCode').click();
  await enterConfirmationCode(page, email);
  await getButton(page.getByRole('dialog'), titleKey).click();
}

/** Starts on Restore, and ends on Encryption setup. */
export async function resetKey(page, email) {
  await getButton(page, 'encryption:restore.noBackup').click();
  await getButton(page, 'encryption:reset.submit').click();
  await reauthenticate(page, email, 'encryption:reset.title');
  await expect(getButton(page, 'encryption:setup.skip')).toBeVisible();
}

/** Starts where the notice about the other participant's new key is shown. */
export async function acceptPeerKey(page) {
  await getButton(page, 'encryption:peerKey.review').click();
  await getButton(page, 'encryption:peerKey.accept').click();
}
