import AxiosMockAdapter from 'axios-mock-adapter';

import { apiClient } from '../src/api/client';

apiClient.defaults.baseURL = 'https://terazi.test';

/** Answers the requests of `apiClient`; see axios-mock-adapter. Reset before each test. */
export const mockApi = new AxiosMockAdapter(apiClient);

/** Returns the server's error body for `code`, optionally about the field `attr`. */
export function createErrorBody(code, attr = null) {
  return {
    type: attr ? 'validation_error' : 'client_error',
    errors: [{ code, attr, detail: `Test error with code=${code}` }],
  };
}

beforeEach(() => {
  mockApi.reset();
});
