import { AxiosError } from 'axios';
import { File, Paths } from 'expo-file-system';

import { apiClient } from '../api/client';
import { generateUuid } from '../crypto/random';

// expo-file-system reports an HTTP status only in the message of its error.
const STATUS_PATTERN = /response has status:? (\d+)/;

function createAxiosError(cause, config) {
  const status = cause.message.match(STATUS_PATTERN)?.[1];
  const response = status && { status: Number(status), headers: {}, config };
  return AxiosError.from(cause, undefined, config, undefined, response);
}

/**
 * An axios adapter for a GET request whose response is large and binary. It streams
 * to a file natively, where React Native's XMLHttpRequest would copy the body through base64.
 */
export async function downloadAdapter(config) {
  const file = new File(Paths.cache, generateUuid());
  try {
    await File.downloadFileAsync(apiClient.getUri(config), file, {
      headers: { ...config.headers.toJSON() },
      signal: config.signal,
      onProgress: ({ bytesWritten, totalBytes }) =>
        config.onDownloadProgress({ progress: bytesWritten / totalBytes }),
    });
    return { status: 200, headers: {}, config, data: await file.bytes() };
  } catch (error) {
    throw createAxiosError(error, config);
  } finally {
    if (file.exists) {
      file.delete();
    }
  }
}
