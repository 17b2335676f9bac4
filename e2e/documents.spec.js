import { randomBytes } from 'node:crypto';

import { getButton } from './steps/auth';
import { openDetailTab } from './steps/consultations';
import {
  confirmUpload,
  pickFile,
  readDocument,
  SAMPLE_PDF,
  uploadDocument,
} from './steps/documents';
import { createConversation, openThread } from './steps/messaging';
import {
  createAccount,
  expect,
  requestApi,
  SERVER_URL,
  t,
  test,
} from './support';

const MAX_DOCUMENT_SIZE_BYTES = 25 * 1024 * 1024;

test('acceptance 9: a third user cannot download a document', async ({
  openDevice,
}) => {
  const { client, lawyer, consultation } = await createConversation();
  await uploadDocument(await openThread(openDevice, client, lawyer));
  const { results } = await requestApi(
    'GET',
    `/consultations/${consultation.id}/documents`,
    { account: lawyer },
  );

  const download = requestApi('GET', `/documents/${results[0].id}`, {
    account: await createAccount('lawyer'),
  });

  await expect(download).rejects.toThrow('status=404');
});

test('a file of exactly 25 MB arrives, and a larger one is refused', async ({
  openDevice,
}) => {
  const { client, lawyer } = await createConversation();
  const page = await openThread(openDevice, client, lawyer);
  const file = {
    name: 'Scans.zip',
    mimeType: 'application/zip',
    buffer: randomBytes(MAX_DOCUMENT_SIZE_BYTES),
  };

  await uploadDocument(page, file);
  expect((await readDocument(page, file.name)).equals(file.buffer)).toBe(true);

  await pickFile(page, {
    ...file,
    buffer: Buffer.alloc(MAX_DOCUMENT_SIZE_BYTES + 1),
  });
  await expect(
    page.getByText(t('documents:apiErrors.document_too_large')),
  ).toBeVisible();
});

test('a retried upload is listed once, under a safe name', async ({
  openDevice,
}) => {
  const { client, lawyer } = await createConversation();
  const page = await openThread(openDevice, client, lawyer);
  await page.route(`${SERVER_URL}/documents`, route => route.abort(), {
    times: 1,
  });
  await pickFile(page, { ...SAMPLE_PDF, name: '2024/153 İhtarname şubat.pdf' });
  await confirmUpload(page);
  await openDetailTab(page, 'documents');

  await getButton(page, 'common:retry').click();

  expect(await readDocument(page, '2024-153 İhtarname şubat.pdf')).toEqual(
    SAMPLE_PDF.buffer,
  );
});
