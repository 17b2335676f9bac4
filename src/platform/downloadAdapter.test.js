import { File } from 'expo-file-system';

import { apiClient, configureApiClient } from '../api/client';
import { getErrorCode } from '../api/errors';
import { downloadAdapter } from './downloadAdapter';

jest.mock('expo-file-system', () => {
  const MockFile = jest.fn(() => ({
    exists: true,
    bytes: async () => Uint8Array.of(1, 2),
    delete: jest.fn(),
  }));
  MockFile.downloadFileAsync = jest.fn();
  return { File: MockFile, Paths: {} };
});

const onUnauthorized = jest.fn();
configureApiClient({
  baseUrl: 'https://terazi.test',
  getToken: () => 'token-1',
  onUnauthorized,
});

function downloadDocument(options) {
  return apiClient.get('/documents/1', {
    adapter: downloadAdapter,
    ...options,
  });
}

afterEach(() => jest.clearAllMocks());

it('resolves with the downloaded bytes', async () => {
  expect((await downloadDocument()).data).toEqual(Uint8Array.of(1, 2));
});

it('passes the URL, the token and the abort signal', async () => {
  const { signal } = new AbortController();

  await downloadDocument({ signal });

  const [url, , options] = File.downloadFileAsync.mock.lastCall;
  expect(url).toBe('https://terazi.test/documents/1');
  expect(options.headers.Authorization).toBe('Bearer token-1');
  expect(options.signal).toBe(signal);
});

it('reports the progress as a fraction', async () => {
  const onDownloadProgress = jest.fn();
  File.downloadFileAsync.mockImplementationOnce((_url, _file, { onProgress }) =>
    onProgress({ bytesWritten: 1, totalBytes: 4 }),
  );

  await downloadDocument({ onDownloadProgress });

  expect(onDownloadProgress).toHaveBeenCalledWith({ progress: 0.25 });
});

it('deletes the downloaded file', async () => {
  await downloadDocument();

  const [, file] = File.downloadFileAsync.mock.lastCall;
  expect(file.delete).toHaveBeenCalled();
});

it('reports a lost connection as a network error', async () => {
  File.downloadFileAsync.mockRejectedValueOnce(new Error('Connection reset'));

  expect(await downloadDocument().catch(getErrorCode)).toBe('network');
});

it.each([
  ['Android', 'Unable to download a file: response has status: 401'],
  ['iOS', 'Unable to download a file: response has status 401'],
])('reports a rejected token on %s', async (_platformName, message) => {
  File.downloadFileAsync.mockRejectedValueOnce(new Error(message));

  await expect(downloadDocument()).rejects.toThrow(message);
  expect(onUnauthorized).toHaveBeenCalled();
});
