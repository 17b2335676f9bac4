import { getPaymentState } from './paymentStates';

it.each([
  [null, 'unpaid'],
  [{ status: 'declined', pendingOperation: null }, 'unpaid'],
  [{ status: 'pending', pendingOperation: 'void' }, 'unpaid'],
  [{ status: 'authorized', pendingOperation: null }, 'authorized'],
  [{ status: 'authorized', pendingOperation: 'void' }, 'voiding'],
  [{ status: 'captured', pendingOperation: 'refund' }, 'refunding'],
])('describes %j as %s', (payment, expectedState) => {
  expect(getPaymentState(payment)).toBe(expectedState);
});
