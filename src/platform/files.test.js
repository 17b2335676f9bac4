import { shareAsync } from 'expo-sharing';

import { files } from './files';

const mockBytesByUri = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.map(segment => segment.uri ?? segment).join('/');
    }
    listUris = () =>
      [...mockBytesByUri.keys()].filter(uri => uri.startsWith(this.uri));
    get exists() {
      return this.listUris().length > 0;
    }
    create() {}
    delete = () => this.listUris().forEach(uri => mockBytesByUri.delete(uri));
    write = async bytes => mockBytesByUri.set(this.uri, bytes);
    bytes = async () => mockBytesByUri.get(this.uri);
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'file:///cache' } };
});

const FILE = {
  name: 'Lease.pdf',
  mimeType: 'application/pdf',
  bytes: Uint8Array.of(1),
};

describe('files', () => {
  beforeEach(() => mockBytesByUri.clear());

  it('removes one temporary file without another of the same name', async () => {
    const firstFile = await files.createTemporaryFile(FILE);
    const secondFile = await files.createTemporaryFile(FILE);

    firstFile.remove();

    expect([...mockBytesByUri.keys()]).toEqual([secondFile.uri]);
  });

  it('removes all temporary files and no other cached file', async () => {
    mockBytesByUri.set('file:///cache/image', FILE.bytes);
    await files.createTemporaryFile(FILE);

    files.removeTemporaryFiles();

    expect([...mockBytesByUri.keys()]).toEqual(['file:///cache/image']);
  });

  it("deletes a picker's copy after reading it", async () => {
    mockBytesByUri.set('file:///cache/photo.jpg', FILE.bytes);

    expect(
      await files.consumePickedFile({ uri: 'file:///cache/photo.jpg' }),
    ).toBe(FILE.bytes);
    expect(mockBytesByUri.size).toBe(0);
  });

  it('creates an upload part that refers to a file', async () => {
    const { part } = await files.createUploadPart(FILE.bytes);

    expect(mockBytesByUri.get(part.uri)).toBe(FILE.bytes);
  });

  it('shares a file under its name', async () => {
    await files.shareFile(FILE);

    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/\/Lease\.pdf$/),
      { mimeType: FILE.mimeType },
    );
  });

  it('removes the shared file when sharing fails', async () => {
    shareAsync.mockRejectedValueOnce(new Error('Sharing failed'));

    await expect(files.shareFile(FILE)).rejects.toThrow('Sharing failed');
    expect(mockBytesByUri.size).toBe(0);
  });
});
