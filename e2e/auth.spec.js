import { randomInt, randomUUID } from 'node:crypto';

import {
  enterConfirmationCode,
  fillSignUpForm,
  getButton,
  getField,
  signIn,
  signUp,
  tickConsents,
} from './steps/auth';
import { skipBackup } from './steps/encryption';
import { getIssueField } from './steps/triage';
import { expect, t, test } from './support';

const PASSWORD = 'violet-lantern-orchard';

function createDetails(overrides) {
  return {
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    ...overrides,
  };
}

test('a new client stays signed in after a restart', async ({ openDevice }) => {
  const page = await openDevice();
  await signUp(page, createDetails());
  await skipBackup(page);
  await expect(getIssueField(page)).toBeVisible();

  await page.goto('/');

  await expect(getIssueField(page)).toBeVisible();
});

test('a phone number signs in however it is typed', async ({ openDevice }) => {
  const digits = String(randomInt(1_000_000, 10_000_000));
  const firstDevice = await openDevice();
  await fillSignUpForm(firstDevice, createDetails({ email: `0532 ${digits}` }));
  await tickConsents(firstDevice);
  await getButton(firstDevice, 'auth:signUp.submit').click();
  await enterConfirmationCode(firstDevice, `+90532${digits}`);
  await skipBackup(firstDevice);
  const secondDevice = await openDevice();

  await signIn(secondDevice, createDetails({ email: `+90 (532) ${digits}` }));

  await expect(
    getButton(secondDevice, 'encryption:restore.noBackup'),
  ).toBeVisible();
});

test('acceptance 1: sign-up stays disabled at age 17', async ({
  openDevice,
}) => {
  const page = await openDevice();
  const birthDate = `01.01.${new Date().getFullYear() - 17}`;

  await fillSignUpForm(page, createDetails({ birthDate }));
  await tickConsents(page);

  await expect(page.getByText(t('auth:apiErrors.under_age'))).toBeVisible();
  await expect(getButton(page, 'auth:signUp.submit')).toBeDisabled();
});

test('acceptance 2: sign-up is refused without the privacy notice tick', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await fillSignUpForm(page, createDetails());
  await page
    .getByRole('checkbox', { name: t('auth:consent.termsAccepted') })
    .click();

  await getButton(page, 'auth:signUp.submit').click();

  await expect(
    page.getByText(t('auth:validation.privacyNoticeRequired')),
  ).toBeVisible();
});

test('reading the privacy notice keeps the typed form', async ({
  openDevice,
}) => {
  const details = createDetails();
  const page = await openDevice();
  await fillSignUpForm(page, details);

  await page.getByRole('button', { name: t('auth:legal.privacy') }).click();
  await expect(
    page.frameLocator('iframe').getByText('not a law firm'),
  ).toBeVisible();
  await getButton(page, 'common:back').click();

  await expect(getField(page, 'auth:fields.contact')).toHaveValue(
    details.email,
  );
});
