import {
  createAccount,
  createConsultation,
  expect,
  SERVER_URL,
  t,
} from '../support';
import { getButton, getField } from './auth';
import { openConsultation } from './consultations';

/** Creates a client, a lawyer and their confirmed consultation. */
export async function createConversation() {
  const client = await createAccount('client', { fullName: 'Deniz Arslan' });
  const lawyer = await createAccount('lawyer', { fullName: 'Elif Karaca' });
  const consultation = await createConsultation({
    client,
    lawyer,
    startsInMinutes: 48 * 60,
  });
  return { client, lawyer, consultation };
}

/** Opens a device of `account` on its thread with `peer`, and resolves with the page. */
export async function openThread(openDevice, account, peer) {
  const page = await openDevice({ account });
  await openConsultation(page, peer.fullName);
  await expect(getComposer(page)).toBeVisible();
  return page;
}

/** Makes the server unreachable from the next page load on. Resolves with the function that ends this. */
export async function blockServer(page) {
  let isBlocked = true;
  await page.route(`${SERVER_URL}/**`, route =>
    isBlocked ? route.abort() : route.continue(),
  );
  await page.routeWebSocket(/\/socket$/, socket =>
    isBlocked ? socket.close() : socket.connectToServer(),
  );
  return () => {
    isBlocked = false;
  };
}

export function getComposer(page) {
  return getField(page, 'messaging:composer.label');
}

/** Locates the thread's row that contains `text`. */
export function getMessage(page, text) {
  return page.getByTestId('message').filter({ hasText: text });
}

/** Queues `text` in the open thread. It does not wait for the server. */
export async function queueMessage(page, text) {
  await getComposer(page).fill(text);
  await getButton(page, 'messaging:composer.send').click();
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
