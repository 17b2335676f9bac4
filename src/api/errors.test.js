import { createErrorBody, mockApi } from '../../test/mockApi';
import { apiClient } from './client';
import {
  applyFieldErrors,
  CodedError,
  getErrorCode,
  getErrorMessage,
} from './errors';

function catchRequestError() {
  return apiClient.get('/me').catch(error => error);
}

describe('getErrorCode', () => {
  it("returns the server's code", async () => {
    mockApi.onGet().reply(429, createErrorBody('throttled'));

    expect(getErrorCode(await catchRequestError())).toBe('throttled');
  });

  it('returns network when there is no response', async () => {
    mockApi.onGet().networkError();

    expect(getErrorCode(await catchRequestError())).toBe('network');
  });

  it('returns timeout when the request times out', async () => {
    mockApi.onGet().timeout();

    expect(getErrorCode(await catchRequestError())).toBe('timeout');
  });

  it("returns server_unavailable for a proxy's error page", async () => {
    mockApi.onGet().reply(502, '<html>Bad Gateway</html>');

    expect(getErrorCode(await catchRequestError())).toBe('server_unavailable');
  });
});

describe('getErrorMessage', () => {
  it('translates the code', () => {
    expect(getErrorMessage(new CodedError('not_found', 'No row'))).toBe(
      'This is no longer available.',
    );
  });

  it('hides the technical message of an unknown error', () => {
    expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
      'Something went wrong. Please try again.',
    );
  });
});

describe('applyFieldErrors', () => {
  it('sets a translation key on the named field', async () => {
    mockApi.onGet().reply(400, createErrorBody('max_length', 'fullName'));
    const setError = jest.fn();

    applyFieldErrors(await catchRequestError(), setError);

    expect(setError).toHaveBeenCalledWith('fullName', {
      type: 'max_length',
      message: 'errors:apiErrors.max_length',
    });
  });
});
