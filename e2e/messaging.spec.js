import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { openConsultation, openConsultationList } from './steps/consultations';
import { readDocument, uploadDocument } from './steps/documents';
import { acceptPeerKey, resetKey, skipBackup } from './steps/encryption';
import {
  blockServer,
  createConversation,
  expectMessages,
  getMessage,
  openThread,
  queueMessage,
  sendMessage,
} from './steps/messaging';
import {
  DATA_DIRECTORY,
  expect,
  readOutbox,
  requestApi,
  SERVER_ENVIRONMENT,
  t,
  test,
} from './support';

function dumpDatabase() {
  return execFileSync(
    'pg_dump',
    ['--data-only', SERVER_ENVIRONMENT.DATABASE_URL],
    { maxBuffer: Infinity },
  );
}

/** The file storage, the server's log, and the mail, SMS and push outbox. */
function readServerFiles() {
  return readdirSync(DATA_DIRECTORY, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => readFileSync(path.join(entry.parentPath, entry.name)));
}

test('acceptance 8: the server holds no message text, file name or file content', async ({
  openDevice,
}) => {
  const text = 'The landlord changed the locks on Tuesday';
  const file = {
    name: 'Eviction-notice-from-Kemal.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Vacate the flat within thirty days!!'),
  };
  const { client, lawyer, consultation } = await createConversation();
  const clientPage = await openThread(openDevice, client, lawyer);
  await sendMessage(clientPage, text);
  await uploadDocument(clientPage, file);
  const lawyerPage = await openThread(openDevice, lawyer, client);
  await expectMessages(lawyerPage, [text]);
  expect(await readDocument(lawyerPage, file.name)).toEqual(file.buffer);

  const serverData = Buffer.concat([dumpDatabase(), ...readServerFiles()]);

  const [message] = await requestApi(
    'GET',
    `/consultations/${consultation.id}/messages`,
    { account: client },
  );
  expect(
    serverData.includes(
      Buffer.from(message.ciphertext, 'base64').toString('hex'),
    ),
  ).toBe(true);
  expect(serverData.includes('method=PUT path=/documents')).toBe(true);
  const encodedPlaintexts = [text, file.name, file.buffer].flatMap(plaintext =>
    ['utf8', 'hex', 'base64'].map(encoding =>
      Buffer.from(plaintext).toString(encoding),
    ),
  );
  expect(
    encodedPlaintexts.filter(plaintext => serverData.includes(plaintext)),
  ).toEqual([]);
});

test('a new message is pushed, counted as unread and shown as delivered', async ({
  openDevice,
}) => {
  const { client, lawyer } = await createConversation();
  const clientPage = await openThread(openDevice, client, lawyer);
  await sendMessage(clientPage, 'Good morning');
  await expect
    .poll(() => readOutbox(lawyer.id), { timeout: 60_000 })
    .toHaveLength(1);

  const lawyerPage = await openDevice({ account: lawyer });
  await openConsultationList(lawyerPage);
  await expect(
    lawyerPage.getByText(t('messaging:unread', { count: 1 })),
  ).toBeVisible();
  await expect(
    clientPage.getByRole('img', { name: t('messaging:status.delivered') }),
  ).toBeVisible();

  await openConsultation(lawyerPage, client.fullName);
  await expect
    .poll(() => requestApi('GET', '/me/unread-messages', { account: lawyer }))
    .toEqual([]);
});

test('going offline, reloading and reconnecting loses, repeats and reorders nothing', async ({
  openDevice,
}) => {
  const { client, lawyer } = await createConversation();
  const clientPage = await openThread(openDevice, client, lawyer);
  const lawyerPage = await openThread(openDevice, lawyer, client);
  await sendMessage(lawyerPage, 'Before the outage');
  await expectMessages(clientPage, ['Before the outage']);

  await clientPage.clock.setSystemTime(Date.now() - 10 * 60_000);
  await clientPage.context().setOffline(true);
  await queueMessage(clientPage, 'Queued A');
  await queueMessage(clientPage, 'Queued B');
  // The preview itself must load, so only the server stays unreachable.
  const unblockServer = await blockServer(clientPage);
  await clientPage.goto('about:blank');
  await clientPage.context().setOffline(false);
  await clientPage.goto('/');
  await openConsultation(clientPage, lawyer.fullName);
  await queueMessage(clientPage, 'Queued C');
  await expectMessages(clientPage, [
    'Before the outage',
    'Queued A',
    'Queued B',
    'Queued C',
  ]);
  await sendMessage(lawyerPage, 'During the outage');

  unblockServer();

  const expectedTexts = [
    'Before the outage',
    'During the outage',
    'Queued A',
    'Queued B',
    'Queued C',
  ];
  await expectMessages(lawyerPage, expectedTexts);
  await expectMessages(clientPage, expectedTexts);
});

test('a message whose acknowledgement is lost arrives once', async ({
  openDevice,
}) => {
  const { client, lawyer, consultation } = await createConversation();
  const page = await openThread(openDevice, client, lawyer);
  let sendCount = 0;
  await page.routeWebSocket(/\/socket$/, socket => {
    const server = socket.connectToServer();
    socket.onMessage(frame => {
      server.send(frame);
      if (JSON.parse(frame).type === 'message.send' && ++sendCount === 1) {
        server.onMessage(() => socket.close());
      }
    });
  });
  await page.reload();

  await sendMessage(page, 'Only once');

  await expect.poll(() => sendCount).toBe(2);
  await expectMessages(page, ['Only once']);
  expect(
    await requestApi('GET', `/consultations/${consultation.id}/messages`, {
      account: lawyer,
    }),
  ).toHaveLength(1);
});

test('a message queued for a cancelled consultation says why and keeps its text', async ({
  openDevice,
}) => {
  const { client, lawyer, consultation } = await createConversation();
  const page = await openThread(openDevice, client, lawyer);
  await page.context().setOffline(true);
  await queueMessage(page, 'One more question');
  await requestApi('POST', `/consultations/${consultation.id}/cancel`, {
    account: lawyer,
    body: {},
  });

  await page.context().setOffline(false);

  await expect(getMessage(page, 'One more question')).toContainText(
    t('messaging:failed.closed'),
  );
  await expect(page.getByText(t('messaging:readOnly.ended'))).toBeVisible();
});

test('a queued message waits until the new key of the peer is accepted', async ({
  openDevice,
}) => {
  const { client, lawyer } = await createConversation();
  const clientPage = await openThread(openDevice, client, lawyer);
  await clientPage.context().setOffline(true);
  await queueMessage(clientPage, 'For the new key');
  const lawyerPage = await openDevice({ account: lawyer, hasKey: false });
  await resetKey(lawyerPage, lawyer.email);
  await skipBackup(lawyerPage);
  await clientPage.context().setOffline(false);
  await expect(
    clientPage.getByText(t('messaging:status.paused')),
  ).toBeVisible();

  await acceptPeerKey(clientPage);

  await openConsultation(lawyerPage, client.fullName);
  await expectMessages(lawyerPage, ['For the new key']);
});

test('older history loads on scroll', async ({ openDevice }) => {
  const { client, lawyer } = await createConversation();
  const clientPage = await openThread(openDevice, client, lawyer);
  for (let number = 1; number <= 55; number += 1) {
    await queueMessage(clientPage, `Message ${number}.`);
  }
  await sendMessage(clientPage, 'Last message');
  const lawyerPage = await openThread(openDevice, lawyer, client);
  await getMessage(lawyerPage, 'Last message').hover();

  await expect(async () => {
    await lawyerPage.mouse.wheel(0, -2000);
    await expect(getMessage(lawyerPage, 'Message 1.')).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
});
