/** Returns a captured payment as `GET /payments` lists it. */
export function createStatementEntry(overrides = {}) {
  return {
    id: 'payment-1',
    consultationId: 'consultation-1',
    amountKurus: 150_000,
    status: 'captured',
    pendingOperation: null,
    actionUrl: null,
    transactedAt: '2027-02-04T12:00:00Z',
    type: 'video',
    start: '2027-02-04T11:30:00Z',
    clientName: 'Deniz Arslan',
    lawyerName: 'Elif Karaca',
    isRefundable: true,
    ...overrides,
  };
}
