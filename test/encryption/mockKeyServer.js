import { createPendingCode } from '../authFixtures';
import { createErrorBody, mockApi } from '../mockApi';

export const CONFIRMATION_CODE = '123456';
export const BACKUP_CREATED_AT = '2027-01-05T09:00:00Z';

/** Answers the key and backup requests, and returns the state that they change. */
export function mockKeyServer({ keys, backups }) {
  const state = {
    currentKeyId: keys[0]?.id ?? null,
    keys,
    backups,
    passkeyDomain: 'terazi.test',
  };

  function mockWrite(path, applyWrite) {
    mockApi.onPost(path).reply(({ data, url }) => {
      const { reauthentication, ...body } = JSON.parse(data);
      const { code } = reauthentication ?? body;
      if (code && code !== CONFIRMATION_CODE) {
        return [400, createErrorBody('code_incorrect')];
      }
      applyWrite(body, url);
      return [200, state];
    });
  }

  mockApi.onGet('/me/keys').reply(() => [200, state]);
  mockApi.onPost('/auth/reauthentication').reply(202, createPendingCode());
  mockWrite('/me/keys', key => {
    state.currentKeyId = key.id;
    state.keys = [key, ...state.keys];
  });
  mockWrite('/me/key-backups', backup => {
    const otherBackups = state.backups.filter(
      ({ method }) => method !== backup.method,
    );
    state.backups = [
      { ...backup, createdAt: BACKUP_CREATED_AT },
      ...otherBackups,
    ];
  });
  mockWrite(/\/remove$/, (_body, url) => {
    state.backups = state.backups.filter(({ id }) => !url.includes(id));
  });

  return state;
}

export function listPostedBodies(path) {
  return mockApi.history.post
    .filter(({ url }) => url === path)
    .map(({ data }) => JSON.parse(data));
}
