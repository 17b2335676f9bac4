import { t } from '../support';

/** Opens Payments from any tab. */
export async function openPayments(page) {
  await page.getByRole('tab', { name: t('navigation:Settings') }).click();
  await page
    .getByRole('button', { name: t('settings:payments') })
    .last()
    .click();
}
