import { getButton } from '../steps/auth';
import { openDetailTab } from '../steps/consultations';
import {
  closeDocument,
  confirmUpload,
  openDocument,
  pickFile,
  SAMPLE_PDF,
  uploadDocument,
} from '../steps/documents';
import { createConversation, openThread } from '../steps/messaging';
import {
  captureScreen,
  expect,
  failRequests,
  suspendRequests,
  t,
  test,
} from '../support';

const LIST_PATH = '/consultations/*/documents';
// Chromium's PDF viewer emits no event when it has drawn a page.
const VIEWER_START_DURATION_MS = 2500;
const WORD_FILE = {
  name: 'Depozitonun iadesi için ihtarname taslağı (son hâli).docx',
  mimeType: 'application/msword',
  buffer: Buffer.alloc(1_300_000),
};

async function renderNoticeImage(context) {
  const page = await context.newPage();
  await page.setContent(`<article style="height: 420px; padding: 40px; background: white; font: 13px/2 serif">
    <h3>İHTARNAME</h3><p>Kiralananın otuz gün içinde tahliye edilmesini ihtar ederim.</p></article>`);
  const image = await page.getByRole('article').screenshot();
  await page.close();
  return image;
}

test('list and viewer', async ({ openDevice }) => {
  const { client, lawyer } = await createConversation();
  const page = await openThread(openDevice, client, lawyer);
  await openDetailTab(page, 'documents');
  await expect(page.getByText(t('documents:list.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'documents-list-empty');

  const image = {
    name: 'IMG_2041.png',
    mimeType: 'image/png',
    buffer: await renderNoticeImage(page.context()),
  };
  await openDetailTab(page, 'messages');
  for (const [type, file] of Object.entries({
    pdf: SAMPLE_PDF,
    image,
    other: WORD_FILE,
  })) {
    await uploadDocument(page, file);
    await openDocument(page, file.name);
    await page.waitForTimeout(VIEWER_START_DURATION_MS);
    await captureScreen(page, `documents-viewer-${type}`);
    await closeDocument(page);
  }

  await failRequests(page, '/documents');
  await pickFile(page, SAMPLE_PDF);
  await expect(page.getByText(t('documents:confirm.title'))).toBeVisible();
  await captureScreen(page, 'documents-confirm');
  await confirmUpload(page);
  await expect(page.getByText(t('errors:apiErrors.network'))).toBeVisible();
  await captureScreen(page, 'documents-upload-failed');

  await suspendRequests(page, '/documents');
  await getButton(page, 'common:retry').click();
  await openDetailTab(page, 'documents');
  await expect(page.getByText(WORD_FILE.name)).toBeVisible();
  await captureScreen(page, 'documents-list');
});

test('document states', { tag: '@state' }, async ({ openDevice }) => {
  const { client, lawyer } = await createConversation();
  const page = await openThread(openDevice, client, lawyer);
  await uploadDocument(page);
  await suspendRequests(page, '/documents/*');
  await page.getByRole('button', { name: SAMPLE_PDF.name }).click();
  await captureScreen(page, 'documents-viewer-loading');

  await page.context().setOffline(true);
  await captureScreen(page, 'documents-viewer-offline');

  await page.context().setOffline(false);
  await closeDocument(page);
  await failRequests(page, LIST_PATH);
  await openDetailTab(page, 'documents');
  await captureScreen(page, 'documents-list-loading');
  await expect(page.getByText(t('common:loadFailed'))).toBeVisible();
  await captureScreen(page, 'documents-list-error');
});
