import { mockApi } from './mockApi';
import { LAWYER_ID } from './userFixtures';

/** Returns a lawyer as `GET /lawyers/{id}` does. */
export function createLawyer(overrides = {}) {
  return {
    id: LAWYER_ID,
    displayName: 'Elif Karaca',
    photoUrl: null,
    largePhotoUrl: null,
    areas: ['tenancy', 'family'],
    city: 'İstanbul',
    languages: ['tr', 'en'],
    fees: { video: 150_000, voice: 120_000, message: 80_000 },
    online: false,
    barAssociation: 'İstanbul Barosu',
    admittedYear: 2014,
    lateCancellationPolicy: 'full_refund',
    ...overrides,
  };
}

/** Answers GET `path` with `initialBody`, into which each PATCH is merged. */
function mockEditableResource(path, initialBody) {
  let body = initialBody;
  mockApi.onGet(path).reply(() => [200, body]);
  mockApi.onPatch(path).reply(({ data }) => {
    body = { ...body, ...JSON.parse(data) };
    return [200, body];
  });
}

export function mockLawyerProfile(overrides = {}) {
  mockEditableResource(
    '/me/lawyer-profile',
    createLawyer({
      registryNo: '12345',
      verification: 'verified',
      rejectReason: '',
      ...overrides,
    }),
  );
}

export function mockAvailability(overrides = {}) {
  mockEditableResource('/me/availability', {
    blocks: [{ weekday: 0, start: '09:00', end: '10:00' }],
    weeklySlotTimes: [['09:00', '09:30'], [], [], [], [], [], []],
    exceptionDates: [],
    closedSlots: [],
    ...overrides,
  });
}

export function mockProfileChoices() {
  mockApi.onGet('/profile-choices').reply(200, {
    cities: ['Ankara', 'İstanbul'],
    barAssociations: ['Ankara Barosu', 'İstanbul Barosu'],
    languages: ['tr', 'en'],
  });
}

export function getLastPatchBody() {
  return JSON.parse(mockApi.history.patch.at(-1).data);
}
