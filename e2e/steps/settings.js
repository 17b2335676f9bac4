import { expect, t } from '../support';
import { getButton, getField } from './auth';

/** Starts on any tab. With `rowKey`, also opens the row that has that title. */
export async function openSettings(page, rowKey) {
  await page.getByRole('tab', { name: t('navigation:Settings') }).click();
  if (rowKey) {
    await page.getByRole('button', { name: t(rowKey) }).click();
  }
}

export function expectWelcome(page) {
  return expect(getButton(page, 'auth:welcome.emergency')).toBeVisible();
}

/** Starts on any tab, accepts any warning, and ends on Welcome. */
export async function signOut(page) {
  await openSettings(page, 'settings:signOut.title');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('settings:signOut.title') })
    .click();
  await expectWelcome(page);
}

/** Starts on any tab, and ends on Welcome. */
export async function deleteAccount(page, password) {
  await openSettings(page, 'settings:deletion.title');
  await getButton(page, 'settings:deletion.submit').click();
  await getField(page, 'auth:fields.password').fill(password);
  await getButton(page, 'settings:deletion.confirm').click();
  await expectWelcome(page);
}
