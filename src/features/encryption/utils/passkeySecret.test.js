import { createFakePasskeys } from '../../../../test/platform/passkeys';
import { createPasskeySecret, readPasskeySecret } from './passkeySecret';

const UNSUPPORTED = { code: 'passkey_unsupported' };
let passkeys;

beforeEach(() => {
  passkeys = createFakePasskeys();
});

it('reads the secret that the creation returned', async () => {
  const passkey = await createPasskeySecret({ passkeys });

  expect(
    await readPasskeySecret({
      passkeys,
      credentialIds: [passkey.credentialId],
    }),
  ).toEqual(passkey);
});

it('makes an assertion when the creation returns no PRF output', async () => {
  const passkey = await createPasskeySecret({ passkeys });
  passkeys.createCredential.mockResolvedValue({
    id: passkey.credentialId,
    clientExtensionResults: { prf: { enabled: true, results: null } },
  });

  expect(await createPasskeySecret({ passkeys })).toEqual(passkey);
});

it('uses a new user handle for each passkey', async () => {
  await createPasskeySecret({ passkeys });
  await createPasskeySecret({ passkeys });

  const [[firstOptions], [secondOptions]] =
    passkeys.createCredential.mock.calls;
  expect(secondOptions.user.id).not.toBe(firstOptions.user.id);
});

it('resolves with null when the user cancels', async () => {
  passkeys.createCredential.mockResolvedValue(null);

  expect(await createPasskeySecret({ passkeys })).toBeNull();
});

it('rejects when the authenticator lacks PRF', async () => {
  passkeys.createCredential.mockResolvedValue({
    id: 'Y3JlZA',
    clientExtensionResults: { prf: { enabled: false } },
  });

  await expect(createPasskeySecret({ passkeys })).rejects.toMatchObject(
    UNSUPPORTED,
  );
});

it('rejects when the system lacks passkeys', async () => {
  passkeys.isSupported.mockReturnValue(false);

  await expect(createPasskeySecret({ passkeys })).rejects.toMatchObject(
    UNSUPPORTED,
  );
});
