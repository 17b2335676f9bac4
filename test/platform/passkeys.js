import { createHmac, randomBytes } from 'node:crypto';

/** An in-memory authenticator with the PRF extension. */
export function createFakePasskeys() {
  const prfKeysByCredentialId = new Map();

  function createResponse(id, options) {
    const first = createHmac('sha256', prfKeysByCredentialId.get(id))
      .update(options.extensions.prf.eval.first)
      .digest('base64url');
    return {
      id,
      clientExtensionResults: { prf: { enabled: true, results: { first } } },
    };
  }

  return {
    isSupported: jest.fn(() => true),
    createCredential: jest.fn(async options => {
      const id = randomBytes(16).toString('base64url');
      prfKeysByCredentialId.set(id, randomBytes(32));
      return createResponse(id, options);
    }),
    getCredential: jest.fn(async options => {
      const credential = options.allowCredentials.find(({ id }) =>
        prfKeysByCredentialId.has(id),
      );
      return credential ? createResponse(credential.id, options) : null;
    }),
  };
}
