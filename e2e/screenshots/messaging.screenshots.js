import { getButton } from '../steps/auth';
import { openConsultation } from '../steps/consultations';
import { uploadDocument } from '../steps/documents';
import { resetKey, skipBackup } from '../steps/encryption';
import {
  createConversation,
  getComposer,
  openThread,
  queueMessage,
  sendMessage,
} from '../steps/messaging';
import { describeIssue } from '../steps/triage';
import {
  captureScreen,
  expect,
  failRequests,
  getProjectLanguage,
  requestApi,
  suspendRequests,
  t,
  test,
} from '../support';

const MESSAGES_PATH = '/consultations/*/messages';
const TEXTS = {
  en: [
    'Hello. Could you send the lease and the notice before our call?',
    'Here is the lease. I will photograph the notice now.',
    'Thank you, I have it.',
    'See you at half past two.',
  ],
  tr: [
    'Merhaba. Görüşmeden önce sözleşmeyi ve ihtarnameyi gönderebilir misiniz?',
    'Sözleşme bu. İhtarnamenin fotoğrafını şimdi çekiyorum.',
    'Teşekkürler, aldım.',
    'İki buçukta görüşmek üzere.',
  ],
};

test('thread', async ({ openDevice }) => {
  const [question, answer, thanks, farewell] = TEXTS[getProjectLanguage()];
  const { client, lawyer, consultation } = await createConversation();
  const page = await openThread(openDevice, client, lawyer);
  const lawyerPage = await openThread(openDevice, lawyer, client);
  await captureScreen(page, 'messaging-thread-empty');

  await sendMessage(lawyerPage, question);
  await uploadDocument(page);
  await sendMessage(page, answer);
  await sendMessage(lawyerPage, thanks);
  await captureScreen(page, 'messaging-thread');

  await getComposer(page).fill(`${answer} `.repeat(160));
  await captureScreen(page, 'messaging-thread-too-long');

  await page.context().setOffline(true);
  await queueMessage(page, farewell);
  await captureScreen(page, 'messaging-thread-offline');

  await requestApi('POST', `/consultations/${consultation.id}/cancel`, {
    account: lawyer,
    body: {},
  });
  await page.context().setOffline(false);
  await expect(page.getByText(t('messaging:readOnly.ended'))).toBeVisible();
  await captureScreen(page, 'messaging-thread-ended');
});

test('key change', async ({ openDevice }) => {
  const [question, answer, thanks] = TEXTS[getProjectLanguage()];
  const { client, lawyer } = await createConversation();
  const page = await openThread(openDevice, client, lawyer);
  await sendMessage(page, answer);
  await uploadDocument(page);
  await page.context().setOffline(true);
  await queueMessage(page, thanks);
  const lawyerPage = await openDevice({ account: lawyer, hasKey: false });
  await resetKey(lawyerPage, lawyer.email);
  await skipBackup(lawyerPage);
  await openConsultation(lawyerPage, client.fullName);
  await sendMessage(lawyerPage, question);
  await captureScreen(lawyerPage, 'messaging-thread-locked');

  await page.context().setOffline(false);
  await expect(page.getByText(t('documents:unverified'))).toBeVisible();
  await captureScreen(page, 'messaging-thread-key-changed');
});

test('insert my description', async ({ openDevice }) => {
  const { client, lawyer } = await createConversation();
  const page = await openDevice({ account: client });
  for (const text of TEXTS[getProjectLanguage()].slice(0, 2)) {
    await describeIssue(page, text);
    await getButton(page, 'common:back').click();
  }
  await openConsultation(page, lawyer.fullName);
  await getButton(page, 'messaging:composer.attach').click();
  await captureScreen(page, 'messaging-attach');

  await page
    .getByRole('button', { name: t('messaging:description.insert') })
    .click();
  await expect(page.getByText(t('messaging:description.choose'))).toBeVisible();
  await captureScreen(page, 'messaging-descriptions');
});

test('thread states', { tag: '@state' }, async ({ openDevice }) => {
  const { client, lawyer } = await createConversation();
  const page = await openDevice({ account: client });
  await suspendRequests(page, MESSAGES_PATH);
  await openConsultation(page, lawyer.fullName);
  await captureScreen(page, 'messaging-thread-loading');

  await failRequests(page, MESSAGES_PATH);
  await page.reload();
  await expect(page.getByText(t('common:loadFailed'))).toBeVisible();
  await captureScreen(page, 'messaging-thread-error');
});
