import { create as createAxios } from 'axios';

import { i18n } from '../i18n';
import { synchronizeServerClock } from './serverClock';

const REQUEST_TIMEOUT_MS = 30_000;

export const apiClient = createAxios({ timeout: REQUEST_TIMEOUT_MS });

/**
 * Points `apiClient` at the server and connects it to the session.
 *
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {() => string | null} options.getToken
 * @param {() => void} options.onUnauthorized Called when the server rejects the current token.
 */
export function configureApiClient({ baseUrl, getToken, onUnauthorized }) {
  const getAuthorization = () => getToken() && `Bearer ${getToken()}`;

  apiClient.defaults.baseURL = baseUrl;

  apiClient.interceptors.request.use(request => {
    request.headers.set('Accept-Language', i18n.language);
    request.headers.set('Authorization', getAuthorization());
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
      // A late response to a request of an earlier session must not end this one.
      const isCurrentTokenRejected =
        error.response?.status === 401 &&
        getToken() &&
        error.config.headers.Authorization === getAuthorization();
      if (isCurrentTokenRejected) {
        onUnauthorized();
      }
      throw error;
    },
  );
}

/** Returns the absolute URL of a server `path`, or null when there is no path. */
export function resolveApiUrl(path) {
  return path ? apiClient.getUri({ url: path }) : null;
}
