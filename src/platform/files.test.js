import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { files, SHARED_FILE_LIFETIME_MS } from './files';

const mockBytesByUri = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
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
  afterEach(() => jest.restoreAllMocks());

  it('removes one temporary file without another of the same name', async () => {
    const firstFile = await files.createTemporaryFile(FILE);
    const secondFile = await files.createTemporaryFile(FILE);

    firstFile.remove();

    expect([...mockBytesByUri.keys()]).toEqual([secondFile.uri]);
  });

  it('removes all temporary files and no other cached file', async () => {
    mockBytesByUri.set('file:///cache/image', FILE.bytes);
    await files.createTemporaryFile(FILE);

    await files.removeTemporaryFiles();

    expect([...mockBytesByUri.keys()]).toEqual(['file:///cache/image']);
  });

  it('rejects instead of throwing when the removal fails', async () => {
    await files.createTemporaryFile(FILE);
    jest.spyOn(mockBytesByUri, 'delete').mockImplementation(() => {
      throw new Error('Removal failed');
    });

    await expect(files.removeTemporaryFiles()).rejects.toThrow(
      'Removal failed',
    );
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

  it('replaces the characters of a name that Android rejects in a URI', async () => {
    const { uri } = await files.createTemporaryFile({
      ...FILE,
      name: 'Lease[1].pdf',
    });

    expect(uri).toMatch(/\/Lease-1-\.pdf$/);
  });

  describe('shareFile on Android', () => {
    beforeEach(() => {
      jest.useFakeTimers();
      jest.replaceProperty(Platform, 'OS', 'android');
    });

    it('shares the file with its name and type', async () => {
      await files.shareFile(FILE);

      expect(shareAsync).toHaveBeenLastCalledWith(
        expect.stringMatching(/\/Lease\.pdf$/),
        { mimeType: FILE.mimeType },
      );
    });

    it('keeps the file for the receiving app', async () => {
      await files.shareFile(FILE);

      expect(mockBytesByUri.size).toBe(1);
    });

    it('removes the file after its lifetime', async () => {
      await files.shareFile(FILE);

      jest.advanceTimersByTime(SHARED_FILE_LIFETIME_MS);

      expect(mockBytesByUri.size).toBe(0);
    });
  });

  describe('shareFile on iOS', () => {
    beforeEach(() => {
      jest.replaceProperty(Platform, 'OS', 'ios');
    });

    it('shares the file with its name only', async () => {
      await files.shareFile(FILE);

      expect(shareAsync).toHaveBeenLastCalledWith(
        expect.stringMatching(/\/Lease\.pdf$/),
      );
    });

    it('removes the file when the sheet closes', async () => {
      await files.shareFile(FILE);

      expect(mockBytesByUri.size).toBe(0);
    });

    it('removes the file when sharing fails', async () => {
      shareAsync.mockRejectedValueOnce(new Error('Sharing failed'));

      await expect(files.shareFile(FILE)).rejects.toThrow('Sharing failed');
      expect(mockBytesByUri.size).toBe(0);
    });
  });
});
