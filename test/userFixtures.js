export const CLIENT_ID = '11111111-1111-4111-8111-111111111111';
export const LAWYER_ID = '22222222-2222-4222-8222-222222222222';

/** Returns a response of `GET /me`; a client unless `overrides` has another role. */
export function createUser(overrides = {}) {
  return {
    id: overrides.role === 'lawyer' ? LAWYER_ID : CLIENT_ID,
    role: 'client',
    email: 'deniz@example.com',
    phone: null,
    fullName: 'Deniz Arslan',
    language: 'en',
    birthDate: '1990-05-17',
    consentVersion: '1',
    consentRequired: false,
    publicKey: null,
    backupMethods: [],
    createdAt: '2027-01-01T09:00:00Z',
    ...overrides,
  };
}
