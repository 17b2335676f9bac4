import { getPaymentState, listTimelineEvents } from './consultationState';

it.each([
  [null, 'unpaid'],
  [{ status: 'declined', pendingOperation: null }, 'unpaid'],
  [{ status: 'pending', pendingOperation: 'authorize' }, 'unpaid'],
  [{ status: 'authorized', pendingOperation: null }, 'authorized'],
  [{ status: 'authorized', pendingOperation: 'void' }, 'voiding'],
  [{ status: 'authorized', pendingOperation: 'capture' }, 'capturing'],
  [{ status: 'captured', pendingOperation: 'refund' }, 'refunding'],
])('describes the payment %j as %s', (payment, expectedState) => {
  expect(getPaymentState(payment)).toBe(expectedState);
});

it('names a request that follows a confirmation a reschedule', () => {
  const timeline = [
    'pending_confirmation',
    'confirmed',
    'pending_confirmation',
  ].map(status => ({ status }));

  const names = listTimelineEvents({ timeline }).map(event => event.name);

  expect(names).toEqual(['pending_confirmation', 'confirmed', 'rescheduled']);
});
