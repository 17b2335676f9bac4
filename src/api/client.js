import { create as createAxios } from 'axios';

import { i18n } from '../i18n';
import { synchronizeServerClock } from './serverClock';

const REQUEST_TIMEOUT_MS = 30_000;
const BEARER_PREFIX = 'Bearer ';

export const apiClient = createAxios({ timeout: REQUEST_TIMEOUT_MS });

/**
 * Points `apiClient` at the server and connects it to the session.
 *
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {() => string | null} options.getToken
 * @param {(token: string) => void} options.onUnauthorized Called with a token that the server rejected.
 */
export function configureApiClient({ baseUrl, getToken, onUnauthorized }) {
  apiClient.defaults.baseURL = baseUrl;

  apiClient.interceptors.request.use(request => {
    const token = getToken();
    request.headers.set('Accept-Language', i18n.language);
    request.headers.set('Authorization', token && BEARER_PREFIX + token);
    return request;
  });

  apiClient.interceptors.response.use(
    response => {
      const serverTime = response.headers['x-server-time'];
      if (serverTime) {
        synchronizeServerClock(Number(serverTime));
      }
      return response;
    },
    error => {
      const authorization = error.config?.headers.Authorization;
      if (error.response?.status === 401 && authorization) {
        onUnauthorized(authorization.slice(BEARER_PREFIX.length));
      }
      throw error;
    },
  );
}

/** Returns the absolute URL of a server `path`, or null when there is no path. */
export function resolveApiUrl(path) {
  return path ? apiClient.getUri({ url: path }) : null;
}
