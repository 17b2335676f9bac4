import { addMinutes } from 'date-fns/addMinutes';

import { mockApi } from './mockApi';
import { CLIENT_ID, LAWYER_ID } from './userFixtures';

export const CONSULTATION_ID = '33333333-3333-4333-8333-333333333333';
export const CONSULTATION_PATH = `/consultations/${CONSULTATION_ID}`;
export const CONSULTATION_PAGE_SIZE = 20;
const PAYMENT_ID = '44444444-4444-4444-8444-444444444444';
const CREATED_AT = '2027-02-01T06:41:00Z';
const FEE_KURUS = 150_000;

const PREVIOUS_STATUSES = {
  pending_confirmation: 'payment_pending',
  confirmed: 'pending_confirmation',
  declined: 'pending_confirmation',
  expired: 'pending_confirmation',
  cancelled: 'confirmed',
  in_progress: 'confirmed',
  completed: 'in_progress',
};

function shiftTimestamp(instant, minutes) {
  return addMinutes(instant, minutes).toISOString();
}

function createTimeline(status) {
  return status
    ? [...createTimeline(PREVIOUS_STATUSES[status]), { status, at: CREATED_AT }]
    : [];
}

/** Returns the `payment` of a consultation; authorized unless `overrides` has another status. */
export function createPayment(overrides = {}) {
  return {
    id: PAYMENT_ID,
    amountKurus: FEE_KURUS,
    status: 'authorized',
    pendingOperation: null,
    actionUrl: null,
    ...overrides,
  };
}

function getStatusFields(status) {
  const voidedPayment = createPayment({ status: 'voided' });
  return {
    payment_pending: {
      actions: ['pay', 'cancel'],
      payment: null,
      paymentId: null,
      holdExpiresAt: shiftTimestamp(Date.now(), 10),
      expectedConfirmationDeadline: shiftTimestamp(Date.now(), 24 * 60),
    },
    pending_confirmation: {
      actions: ['cancel'],
      confirmationDeadline: shiftTimestamp(Date.now(), 24 * 60),
    },
    confirmed: { actions: ['cancel', 'message'] },
    in_progress: { actions: ['join', 'message', 'complete'] },
    completed: {
      endReason: 'completed_by_client',
      payment: createPayment({ status: 'captured' }),
    },
    declined: { endReason: 'declined_by_lawyer', payment: voidedPayment },
    cancelled: { endReason: 'cancelled_by_client', payment: voidedPayment },
    expired: { endReason: 'confirmation_timeout', payment: voidedPayment },
  }[status];
}

/** Returns a consultation as its client sees it. Deadlines, actions, payment and timeline follow from `status`. */
export function createConsultation({
  status = 'confirmed',
  type = 'video',
  start = '2027-02-04T11:30:00Z',
  ...overrides
} = {}) {
  return {
    id: CONSULTATION_ID,
    version: createTimeline(status).length,
    clientId: CLIENT_ID,
    lawyerId: LAWYER_ID,
    client: { id: CLIENT_ID, fullName: 'Deniz Arslan', key: null },
    lawyer: {
      id: LAWYER_ID,
      displayName: 'Elif Karaca',
      photoUrl: null,
      barAssociation: 'İstanbul Barosu',
      key: null,
    },
    area: 'tenancy',
    type,
    mode: 'scheduled',
    start,
    end: shiftTimestamp(start, 30),
    durationMin: 30,
    feeKurus: FEE_KURUS,
    currency: 'TRY',
    status,
    endReason: null,
    createdAt: CREATED_AT,
    lateCancellationPolicy: 'full_refund',
    holdExpiresAt: null,
    confirmationDeadline: null,
    expectedConfirmationDeadline: null,
    joinOpensAt: type === 'message' ? null : shiftTimestamp(start, -10),
    closesAt: shiftTimestamp(start, 45),
    freeCancellationUntil: null,
    cancellationCostKurus: 0,
    latestRescheduleStart: null,
    staleAt: null,
    reminders: [],
    actions: [],
    paymentId: PAYMENT_ID,
    payment: createPayment(),
    timeline: createTimeline(status),
    ...getStatusFields(status),
    ...overrides,
  };
}

/** Returns `count` consultations that differ only in their ids. */
export function createConsultations(count, fields) {
  return Array.from({ length: count }, (_, index) =>
    createConsultation({ ...fields, id: `consultation-${index}` }),
  );
}

/** Answers `GET /consultations/{id}` with `createConsultation(fields)`. */
export function mockConsultation(fields) {
  mockApi.onGet(CONSULTATION_PATH).reply(200, createConsultation(fields));
}

/** Answers `GET /consultations` with the pages of each group. A group that is not given is empty. */
export function mockConsultationLists(consultationsByGroup) {
  mockApi.onGet('/consultations').reply(({ params: { group, cursor } }) => {
    const consultations = consultationsByGroup[group] ?? [];
    const startIndex = Number(cursor ?? 0);
    const endIndex = startIndex + CONSULTATION_PAGE_SIZE;
    return [
      200,
      {
        results: consultations.slice(startIndex, endIndex),
        nextCursor: endIndex < consultations.length ? String(endIndex) : null,
      },
    ];
  });
}
