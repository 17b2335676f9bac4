import { expect, readOutbox, t } from '../support';

const enteredMessages = new Set();

export function getButton(page, key) {
  return page.getByRole('button', { name: t(key), exact: true });
}

export function getField(page, key) {
  return page.getByLabel(t(key), { exact: true }).filter({ visible: true });
}

async function findUnusedCode(emailOrPhone) {
  const message = (await readOutbox(emailOrPhone)).findLast(({ body }) =>
    /\d{6}/.test(body),
  );
  if (!message || enteredMessages.has(message.sentAt)) {
    return null;
  }
  enteredMessages.add(message.sentAt);
  return message.body.match(/\d{6}/)[0];
}

/** Waits for a new code to `emailOrPhone` (in its canonical form), and types it. */
export async function enterConfirmationCode(page, emailOrPhone) {
  let code;
  await expect(async () => {
    code = await findUnusedCode(emailOrPhone);
    expect(code).not.toBeNull();
  }).toPass();
  await getField(page, 'auth:code.label').fill(code);
}

/** Starts on Welcome. */
export async function signIn(page, account) {
  await getButton(page, 'auth:signIn.title').click();
  await submitSignInForm(page, account);
}

export async function submitSignInForm(page, { email, password }) {
  await getField(page, 'auth:fields.contact').fill(email);
  await getField(page, 'auth:fields.password').fill(password);
  await getButton(page, 'auth:signIn.title').click();
}

/** Starts on Welcome, and leaves both consents unticked. */
export async function fillSignUpForm(
  page,
  { role = 'client', email, password, birthDate = '17051990' },
) {
  await getButton(page, 'auth:signUp.title').click();
  await page.getByRole('tab', { name: t(`auth:signUp.${role}.label`) }).click();
  await getField(page, 'auth:fields.contact').fill(email);
  await getField(page, 'auth:fields.password').fill(password);
  await getField(page, 'auth:fields.birthDate').fill(birthDate);
}

export async function tickConsents(page) {
  await page
    .getByRole('checkbox', { name: t('auth:consent.privacyNoticeRead') })
    .click();
  await page
    .getByRole('checkbox', { name: t('auth:consent.termsAccepted') })
    .click();
}

/** Starts on Welcome, and ends when the code has been entered. */
export async function signUp(page, details) {
  await fillSignUpForm(page, details);
  await tickConsents(page);
  await getButton(page, 'auth:signUp.submit').click();
  await enterConfirmationCode(page, details.email);
}

/** Starts on Sign in, and ends on the screen that takes the code and the new password. */
export async function requestPasswordReset(page, email) {
  await getButton(page, 'auth:signIn.forgotPassword').click();
  await expect(getButton(page, 'auth:code.send')).toBeVisible();
  await getField(page, 'auth:fields.contact').fill(email);
  await getButton(page, 'auth:code.send').click();
}

/** Starts on Sign in, and ends signed in. */
export async function resetPassword(page, { email, password }) {
  await requestPasswordReset(page, email);
  await enterConfirmationCode(page, email);
  await getField(page, 'auth:fields.newPassword').fill(password);
  await getButton(page, 'auth:passwordReset.submit').click();
}
