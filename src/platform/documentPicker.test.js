import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { documentPicker } from './documentPicker';
import { files } from './files';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('./files', () => ({ files: { consumePickedFile: jest.fn() } }));

describe('documentPicker', () => {
  beforeEach(() => {
    pick.mockResolvedValue([
      {
        uri: 'content://documents/1',
        name: 'Lease.pdf',
        type: 'application/pdf',
        size: 3,
      },
    ]);
  });

  it('resolves with the metadata of the picked file', async () => {
    expect(await documentPicker.pickDocument()).toMatchObject({
      name: 'Lease.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 3,
    });
  });

  it('reads a content URI through a local copy', async () => {
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///cache/document' },
    ]);
    const document = await documentPicker.pickDocument();

    await document.readBytes();

    expect(files.consumePickedFile).toHaveBeenCalledWith({
      uri: 'file:///cache/document',
    });
  });

  it('rejects when the copy fails', async () => {
    keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'No space' },
    ]);
    const document = await documentPicker.pickDocument();

    await expect(document.readBytes()).rejects.toThrow('copyError=No space');
  });

  it('resolves with null when the user cancels', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await documentPicker.pickDocument()).toBeNull();
  });
});
