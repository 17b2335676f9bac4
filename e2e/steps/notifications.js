import { t } from '../support';

/** Opens the list from a screen that has the bell. */
export function openNotifications(page) {
  return page
    .getByRole('button', { name: t('notifications:title') })
    .first()
    .click();
}

export async function openNotificationPreferences(page) {
  await openNotifications(page);
  await page
    .getByRole('button', { name: t('notifications:preferences.title') })
    .first()
    .click();
}
