import { mockApi } from '../../test/mockApi';
import { apiClient, configureApiClient, resolveApiUrl } from './client';
import { getServerNow } from './serverClock';

const onUnauthorized = jest.fn();
let token;

configureApiClient({
  baseUrl: 'https://terazi.test',
  getToken: () => token,
  onUnauthorized,
});

beforeEach(() => {
  token = 'first-token';
  onUnauthorized.mockClear();
});

describe('apiClient', () => {
  it('sends the token as a bearer header', async () => {
    mockApi.onGet('/me').reply(200);

    await apiClient.get('/me');

    expect(mockApi.history[0].headers.Authorization).toBe('Bearer first-token');
  });

  it('reports the token that a 401 rejects', async () => {
    mockApi.onGet('/me').reply(401);

    await expect(apiClient.get('/me')).rejects.toThrow();

    expect(onUnauthorized.mock.calls).toEqual([['first-token']]);
  });

  it('does not report the token of a later session for a late 401', async () => {
    mockApi.onGet('/me').reply(() => {
      token = 'second-token';
      return [401];
    });

    await expect(apiClient.get('/me')).rejects.toThrow();

    expect(onUnauthorized).not.toHaveBeenCalledWith('second-token');
  });

  it("follows the server's clock", async () => {
    const serverTimeMs = Date.now() + 600_000;
    mockApi
      .onGet('/me')
      .reply(200, {}, { 'x-server-time': String(serverTimeMs) });

    await apiClient.get('/me');

    expect(getServerNow()).toBeGreaterThanOrEqual(serverTimeMs);
  });
});

describe('resolveApiUrl', () => {
  it("prepends the server's address", () => {
    expect(resolveApiUrl('/socket')).toBe('https://terazi.test/socket');
  });
});
