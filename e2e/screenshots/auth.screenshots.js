import {
  fillSignUpForm,
  getButton,
  getField,
  requestPasswordReset,
  submitSignInForm,
  tickConsents,
} from '../steps/auth';
import { expectWelcome } from '../steps/settings';
import {
  captureScreen,
  createAccount,
  expect,
  SERVER_URL,
  suspendRequests,
  t,
  test,
} from '../support';

const DETAILS = {
  email: 'deniz.arslan@example.com',
  password: 'violet-lantern-orchard',
};

test('welcome and sign-up', async ({ openDevice }) => {
  const page = await openDevice();
  await expectWelcome(page);
  await captureScreen(page, 'auth-welcome');

  await fillSignUpForm(page, DETAILS);
  await captureScreen(page, 'auth-sign-up');

  await getButton(page, 'auth:signUp.submit').click();
  await captureScreen(page, 'auth-sign-up-consent-error');
  await expect(
    page.getByText(t('auth:validation.termsRequired')),
  ).toBeInViewport();

  for (const document of ['privacy', 'terms']) {
    await page
      .getByRole('button', { name: t(`auth:legal.${document}`) })
      .click();
    await expect(page.frameLocator('iframe').locator('h1')).toBeVisible();
    await captureScreen(page, `auth-${document}`);
    await getButton(page, 'common:back').click();
  }

  await tickConsents(page);
  await getButton(page, 'auth:signUp.submit').click();
  await getField(page, 'auth:code.label').fill('482');
  await captureScreen(page, 'auth-code');
});

test('sign-in and password reset', async ({ openDevice }) => {
  const page = await openDevice();
  await getButton(page, 'auth:signIn.title').click();
  await captureScreen(page, 'auth-sign-in');

  await requestPasswordReset(page, '0532 123 45 67');
  await expect(getField(page, 'auth:code.label')).toBeVisible();
  await captureScreen(page, 'auth-reset-password');

  await getButton(page, 'common:back').click();
  await captureScreen(page, 'auth-forgot-password');
});

test('renewed consent', async ({ openDevice }) => {
  const page = await openDevice({
    account: await createAccount('client'),
    beforeLoad: newPage =>
      newPage.route(`${SERVER_URL}/me`, async route => {
        const response = await route.fetch();
        const user = await response.json();
        await route.fulfill({
          response,
          json: { ...user, consentRequired: true },
        });
      }),
  });
  await expect(getButton(page, 'auth:consent.declineAction')).toBeVisible();
  await captureScreen(page, 'auth-consent');

  await getButton(page, 'auth:consent.declineAction').click();
  await captureScreen(page, 'auth-consent-declined');
});

test('sign-up errors', { tag: '@state' }, async ({ openDevice }) => {
  const page = await openDevice();
  await fillSignUpForm(page, {
    role: 'lawyer',
    email: '0532 123 45 6',
    password: 'short',
  });
  await getButton(page, 'auth:signUp.submit').click();
  await getField(page, 'auth:fields.birthDate').fill(
    `01.01.${new Date().getFullYear() - 17}`,
  );
  await captureScreen(page, 'auth-sign-up-error');
});

test('sign-in states', { tag: '@state' }, async ({ openDevice }) => {
  const page = await openDevice({
    account: { ...(await createAccount('client')), token: 'expired' },
  });
  await submitSignInForm(page, DETAILS);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth-sign-in-error');

  await page.context().setOffline(true);
  await captureScreen(page, 'auth-sign-in-offline');
});

test('legal document loading', { tag: '@state' }, async ({ openDevice }) => {
  const page = await openDevice();
  await getButton(page, 'auth:signUp.title').click();
  await suspendRequests(page, '/legal/terms*');

  await page.getByRole('button', { name: t('auth:legal.terms') }).click();

  await captureScreen(page, 'auth-terms-loading');
});
