import { createFakePlatform } from '../../../../test/platform';
import { MAX_DOCUMENT_SIZE_BYTES, pickFile } from './pickFile';

function pickDocument({ byteCount = 1, ...overrides }) {
  const platform = createFakePlatform();
  platform.documentPicker.pickDocument.mockResolvedValue({
    name: 'Lease.pdf',
    mimeType: 'application/pdf',
    sizeBytes: byteCount,
    readBytes: async () => new Uint8Array(byteCount),
    ...overrides,
  });
  return pickFile({ platform, source: 'files', defaultName: 'Document' });
}

describe('pickFile', () => {
  it('accepts a file of exactly 25 MB', async () => {
    const file = await pickDocument({ byteCount: 25 * 1024 * 1024 });

    expect(file.bytes.length).toBe(MAX_DOCUMENT_SIZE_BYTES);
  });

  it('refuses a larger file without reading it', async () => {
    const readBytes = jest.fn();

    await expect(
      pickDocument({ sizeBytes: MAX_DOCUMENT_SIZE_BYTES + 1, readBytes }),
    ).rejects.toMatchObject({ code: 'document_too_large' });
    expect(readBytes).not.toHaveBeenCalled();
  });

  it.each([
    [
      'document_too_large',
      { byteCount: MAX_DOCUMENT_SIZE_BYTES + 1, sizeBytes: null },
    ],
    ['document_empty', { byteCount: 0 }],
    [
      'document_unreadable',
      { readBytes: () => Promise.reject(new Error('Read failed')) },
    ],
  ])('rejects with %s', async (code, document) => {
    await expect(pickDocument(document)).rejects.toMatchObject({ code });
  });

  it('supplies the name and type that a provider omits', async () => {
    expect(await pickDocument({ name: null, mimeType: null })).toMatchObject({
      name: 'Document',
      mimeType: 'application/octet-stream',
    });
  });

  it.each([
    ['jpeg', 0xff],
    ['png', 0x89],
  ])('detects a %s photo from its bytes', async (format, firstByte) => {
    const platform = createFakePlatform();
    platform.imagePicker.pickPhoto.mockResolvedValue(
      new Blob([Uint8Array.of(firstByte)]),
    );

    expect(
      await pickFile({ platform, source: 'camera', defaultName: 'Page' }),
    ).toMatchObject({
      name: `Page.${format}`,
      mimeType: `image/${format}`,
    });
  });

  it('resolves with null when the user cancels', async () => {
    expect(
      await pickFile({ platform: createFakePlatform(), source: 'files' }),
    ).toBeNull();
  });
});
