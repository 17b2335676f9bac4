import { advanceConsultationClock } from '../steps/consultations';
import {
  openNotificationPreferences,
  openNotifications,
} from '../steps/notifications';
import {
  captureScreen,
  createAccount,
  createConsultation,
  expect,
  requestApi,
  t,
  test,
} from '../support';

const DAY_MINUTES = 24 * 60;

async function createNotifications(client) {
  const lawyer = await createAccount('lawyer');

  async function actAsLawyer(action, status, startsInMinutes) {
    const { id } = await createConsultation({
      client,
      lawyer,
      status,
      startsInMinutes,
    });
    return requestApi('POST', `/consultations/${id}/${action}`, {
      account: lawyer,
    });
  }

  await actAsLawyer('decline', 'pending_confirmation', 3 * DAY_MINUTES);
  await actAsLawyer('cancel', 'confirmed', 4 * DAY_MINUTES);
  await requestApi('POST', '/notifications/read', { account: client });
  const consultation = await actAsLawyer(
    'confirm',
    'pending_confirmation',
    DAY_MINUTES + 5,
  );
  await advanceConsultationClock(consultation, 5);
}

test('notification list', async ({ openDevice }) => {
  const client = await createAccount('client');
  const page = await openDevice({ account: client });
  await openNotifications(page);
  await page.getByText(t('notifications:empty.title')).waitFor();
  await captureScreen(page, 'notifications-list-empty');

  await createNotifications(client);
  await page
    .getByText(t('notifications:kinds.reminder_24_hours.title'))
    .waitFor();
  await captureScreen(page, 'notifications-list');

  await page
    .getByRole('button', { name: t('notifications:markAllRead') })
    .click();
  await expect(
    page.getByRole('img', { name: t('notifications:unread') }),
  ).toHaveCount(0);
  await page.context().setOffline(true);
  await captureScreen(page, 'notifications-list-offline');
});

test('notification preferences', async ({ openDevice }) => {
  const page = await openDevice({ account: await createAccount('client') });
  await openNotificationPreferences(page);
  await page
    .getByRole('switch', {
      name: t('notifications:preferences.messages.title'),
    })
    .click();
  await captureScreen(page, 'notifications-preferences');

  await page.context().setOffline(true);
  await captureScreen(page, 'notifications-preferences-offline');
});

test(
  'notification permission denied',
  { tag: '@state' },
  async ({ openDevice }) => {
    const page = await openDevice({ account: await createAccount('client') });
    await page.evaluate(() =>
      localStorage.setItem('notificationPermission', 'denied'),
    );
    await openNotificationPreferences(page);
    await page
      .getByText(t('notifications:permission.denied.message'))
      .waitFor();
    await captureScreen(page, 'notifications-preferences-denied');
  },
);
