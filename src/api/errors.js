import { isAxiosError } from 'axios';

import { i18n, NAMESPACES } from '../i18n';

const AXIOS_TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
const UNKNOWN_ERROR_KEY = 'errors:apiErrors.unknown';

/** An error raised on the device, with a `code` that is translated like the server's. */
export class CodedError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'CodedError';
    this.code = code;
  }
}

function getResponseErrors(error) {
  return error.response?.data?.errors ?? [];
}

/** Returns the stable code of an HTTP, socket or device error. */
export function getErrorCode(error) {
  if (!isAxiosError(error)) {
    return error?.code ?? 'unknown';
  }
  if (!error.response) {
    return AXIOS_TIMEOUT_CODES.includes(error.code) ? 'timeout' : 'network';
  }
  // A reverse proxy answers without the server's error body.
  return getResponseErrors(error)[0]?.code ?? 'server_unavailable';
}

/** Returns the translation key of `code`. Each feature translates its own codes. */
export function getErrorKey(code) {
  return (
    NAMESPACES.map(namespace => `${namespace}:apiErrors.${code}`).find(key =>
      i18n.exists(key),
    ) ?? UNKNOWN_ERROR_KEY
  );
}

/** Returns the sentence that tells the user what went wrong. */
export function getErrorMessage(error) {
  return i18n.t(getErrorKey(getErrorCode(error)));
}

/**
 * Passes each field error of a response to react-hook-form's `setError`.
 *
 * @returns {boolean} Whether the response had a field error.
 */
export function applyFieldErrors(error, setError) {
  const fieldErrors = getResponseErrors(error).filter(({ attr }) => attr);
  for (const { attr, code } of fieldErrors) {
    setError(attr, { type: code, message: getErrorKey(code) });
  }
  return fieldErrors.length > 0;
}

/** Whether repeating the same HTTP request could succeed. */
export function isTransientError(error) {
  return (
    isAxiosError(error) && (!error.response || error.response.status >= 500)
  );
}
