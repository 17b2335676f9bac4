import { expect, t } from '../support';

export function getComposer(page) {
  return page.getByRole('textbox', {
    name: t('messaging:composer.label'),
    exact: true,
  });
}

/** Locates the thread's row that contains `text`. */
export function getMessage(page, text) {
  return page.getByTestId('message').filter({ hasText: text });
}

/** Queues `text` in the open thread. It does not wait for the server. */
export async function queueMessage(page, text) {
  await getComposer(page).fill(text);
  await page
    .getByRole('button', { name: t('messaging:composer.send'), exact: true })
    .click();
  await expect(getMessage(page, text)).toBeVisible();
}

/** Sends `text` in the open thread, and waits until the server has stored it. */
export async function sendMessage(page, text) {
  await queueMessage(page, text);
  const name = new RegExp(
    `${t('messaging:status.sent')}|${t('messaging:status.delivered')}`,
  );
  await expect(getMessage(page, text).getByRole('img', { name })).toBeVisible();
}

/** Waits until the thread's text messages are exactly `texts`, oldest first. */
export function expectMessages(page, texts) {
  // The list is inverted, so the newest message is first in the DOM.
  return expect(page.getByTestId('message-text')).toHaveText(
    [...texts].reverse(),
  );
}
