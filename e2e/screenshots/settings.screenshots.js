import { randomUUID } from 'node:crypto';

import { getButton, getField, signUp } from '../steps/auth';
import { skipBackup } from '../steps/encryption';
import { openSettings } from '../steps/settings';
import {
  captureScreen,
  createAccount,
  expect,
  requestApi,
  t,
  test,
} from '../support';

async function openAs(openDevice, role) {
  const account = await createAccount(role, { fullName: 'Deniz Arslan' });
  const page = await openDevice({ account });
  await openSettings(page);
  return { account, page };
}

function openRow(page, key) {
  return page.getByRole('button', { name: t(key) }).click();
}

function goBack(page) {
  return getButton(page, 'common:back').click();
}

for (const role of ['lawyer', 'verifier']) {
  test(`settings of a ${role}`, async ({ openDevice }) => {
    const { page } = await openAs(openDevice, role);
    await captureScreen(page, `settings-${role}`);
  });
}

test('account details', async ({ openDevice }) => {
  const { account, page } = await openAs(openDevice, 'client');
  await captureScreen(page, 'settings-client');

  await page.getByRole('button', { name: account.email }).click();
  await captureScreen(page, 'settings-account');

  await openRow(page, 'settings:name.label');
  await captureScreen(page, 'settings-name');
  await goBack(page);

  await openRow(page, 'settings:contact.title');
  await getField(page, 'settings:contact.label').fill('0532 123 45 67');
  await captureScreen(page, 'settings-contact');

  await getButton(page, 'common:continue').click();
  await expect(getField(page, 'auth:code.label')).toBeVisible();
  await captureScreen(page, 'settings-contact-code');
});

test('password, devices, operator, export and deletion', async ({
  openDevice,
}) => {
  const { page } = await openAs(openDevice, 'client');
  for (const name of ['password', 'devices', 'operator', 'export']) {
    await openRow(page, `settings:${name}.title`);
    await captureScreen(page, `settings-${name}`);
    await goBack(page);
  }
  await page.getByText(t('settings:disclaimer')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-client-end');

  await openRow(page, 'settings:deletion.title');
  await captureScreen(page, 'settings-deletion');

  await getButton(page, 'settings:deletion.submit').click();
  await captureScreen(page, 'settings-deletion-confirm');
});

test('other devices, theme and app lock', async ({ openDevice }) => {
  const { account, page } = await openAs(openDevice, 'client');
  for (const deviceName of ['Pixel 9', 'iPhone 17']) {
    await requestApi('POST', '/auth/login', {
      body: {
        emailOrPhone: account.email,
        password: account.password,
        deviceName,
      },
    });
  }
  await openRow(page, 'settings:devices.title');
  await expect(page.getByText('Pixel 9')).toBeVisible();
  await captureScreen(page, 'settings-devices-several');
  await goBack(page);

  page.once('dialog', dialog => dialog.accept());
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();
  await openRow(page, 'settings:preferences.theme');
  await captureScreen(page, 'settings-theme');

  await page.goto('/');
  await expect(getButton(page, 'settings:appLock.unlock')).toBeVisible();
  await captureScreen(page, 'settings-lock');
});

test('sign-out without a backup', async ({ openDevice }) => {
  const page = await openDevice();
  await signUp(page, {
    email: `${randomUUID()}@example.com`,
    password: 'violet-lantern-orchard',
  });
  await skipBackup(page);
  await openSettings(page);
  await captureScreen(page, 'settings-new-account');

  await openRow(page, 'settings:signOut.title');
  await captureScreen(page, 'settings-sign-out');
});
