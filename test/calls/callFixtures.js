import { addMinutes } from 'date-fns/addMinutes';

import { createConsultation } from '../consultationFixtures';
import { CLIENT_KEY, LAWYER_KEY } from '../encryptionFixtures';

/** Returns a consultation that both participants, who have keys, can join now. */
export function createCallConsultation({
  startsInMinutes = 0,
  ...overrides
} = {}) {
  const consultation = createConsultation({
    start: addMinutes(Date.now(), startsInMinutes).toISOString(),
    actions: ['join'],
    ...overrides,
  });
  return {
    ...consultation,
    client: { ...consultation.client, key: CLIENT_KEY },
    lawyer: { ...consultation.lawyer, key: LAWYER_KEY },
  };
}

/** Returns an instant request that has just started to ring. */
export function createInstantRequest(overrides) {
  const now = Date.now();
  return createCallConsultation({
    mode: 'instant',
    status: 'pending_confirmation',
    actions: [],
    timeline: [
      { status: 'pending_confirmation', at: new Date(now).toISOString() },
    ],
    confirmationDeadline: addMinutes(now, 1).toISOString(),
    ...overrides,
  });
}
