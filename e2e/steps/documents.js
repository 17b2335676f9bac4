import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, ROOT_DIRECTORY, t } from '../support';
import { getButton } from './auth';
import { getMessage } from './messaging';

export const SAMPLE_PDF = {
  name: 'Kira sözleşmesi.pdf',
  mimeType: 'application/pdf',
  buffer: readFileSync(
    path.join(ROOT_DIRECTORY, 'server/dev/sample_lease.pdf'),
  ),
};

/** From the Messages tab, picks `file` from `source`: `files`, `camera` or `library`. */
export async function pickFile(page, file, source = 'files') {
  await getButton(page, 'messaging:composer.attach').click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page
      .getByRole('button', { name: t(`documents:attach.${source}.title`) })
      .click(),
  ]);
  await fileChooser.setFiles(file);
}

export function confirmUpload(page) {
  return getButton(page, 'documents:confirm.send').click();
}

/** From the Messages tab, sends SAMPLE_PDF with `overrides`, and waits for its entry in the thread. */
export async function uploadDocument(page, overrides) {
  const file = { ...SAMPLE_PDF, ...overrides };
  await pickFile(page, file);
  await confirmUpload(page);
  await expect(getMessage(page, file.name)).toBeVisible({ timeout: 60_000 });
}

/** Opens the document `name`, and waits until it is decrypted. */
export async function openDocument(page, name = SAMPLE_PDF.name) {
  await page.getByRole('button', { name }).click();
  await expect(getButton(page, 'common:share')).toBeVisible({
    timeout: 60_000,
  });
}

export function closeDocument(page) {
  return getButton(page, 'common:back').click();
}

/** Opens the document `name`, resolves with its decrypted content, and closes it. */
export async function readDocument(page, name) {
  await openDocument(page, name);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'common:share').click(),
  ]);
  const content = readFileSync(await download.path());
  await closeDocument(page);
  return content;
}
