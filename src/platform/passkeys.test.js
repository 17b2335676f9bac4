import { create, get, isSupported } from 'react-native-passkeys';

import { passkeys } from './passkeys';

jest.mock('react-native-passkeys', () => ({
  create: jest.fn(),
  get: jest.fn(),
  isSupported: jest.fn(),
}));

function createNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}

it('reports whether the system supports passkeys', () => {
  isSupported.mockReturnValue(false);

  expect(passkeys.isSupported()).toBe(false);
});

describe.each([
  ['createCredential', create],
  ['getCredential', get],
])('%s', (methodName, libraryFunction) => {
  const options = { challenge: 'Y2hhbGxlbmdl' };

  it('passes the options to the library and resolves with its credential', async () => {
    libraryFunction.mockResolvedValue({ id: 'Y3JlZA' });

    expect(await passkeys[methodName](options)).toEqual({ id: 'Y3JlZA' });
    expect(libraryFunction).toHaveBeenLastCalledWith(options);
  });

  it.each([
    [
      'iOS',
      createNativeError(
        'ERR_USER_CANCELLED',
        'The operation could not be completed.',
      ),
    ],
    ['Android', createNativeError('Passkey Get', 'UserCancelled')],
  ])('resolves with null for a cancellation on %s', async (_, error) => {
    libraryFunction.mockRejectedValue(error);

    expect(await passkeys[methodName](options)).toBeNull();
  });

  it.each([
    ['passkey_not_found', createNativeError('Passkey Get', 'NoCredentials')],
    [
      'passkey_failed',
      createNativeError('ERR_BIOMETRIC', 'Biometrics must be enabled'),
    ],
  ])('rejects with code %s', async (code, error) => {
    libraryFunction.mockRejectedValue(error);

    await expect(passkeys[methodName](options)).rejects.toMatchObject({ code });
  });
});
