import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import {
  CONSULTATION_ID,
  CONSULTATION_PATH,
  createConsultation,
  createPayment,
  mockConsultation,
} from '../../../../test/consultationFixtures';
import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { createUser, LAWYER_ID } from '../../../../test/userFixtures';
import { BookingRequestedScreen } from './BookingRequestedScreen';
import { PaymentScreen } from './PaymentScreen';

const PAY_PATH = `${CONSULTATION_PATH}/pay`;
const params = { consultationId: CONSULTATION_ID };

function renderPayment(fields, user) {
  mockConsultation({ status: 'payment_pending', ...fields });
  return renderScreen(PaymentScreen, {
    params,
    user,
    screens: { BookingRequested: BookingRequestedScreen },
  });
}

function mockUnpaidOutcome(paymentFields) {
  mockApi.onPost(PAY_PATH).reply(
    200,
    createConsultation({
      status: 'payment_pending',
      payment: createPayment(paymentFields),
    }),
  );
}

async function pressPay() {
  await userEvent.press(
    await screen.findByRole('button', { name: 'Pay 1,500 TRY' }),
  );
}

beforeEach(() => {
  mockApi
    .onPost(PAY_PATH)
    .reply(200, createConsultation({ status: 'pending_confirmation' }));
});

it('confirms the request once the payment is authorized', async () => {
  await renderPayment();

  await pressPay();

  expect(await screen.findByText('Your request is sent.')).toBeOnTheScreen();
});

it('waits for the lawyer once an instant call is authorized', async () => {
  mockApi
    .onPost(PAY_PATH)
    .reply(
      200,
      createConsultation({ status: 'pending_confirmation', mode: 'instant' }),
    );
  const { navigations } = await renderPayment({ mode: 'instant' });

  await pressPay();

  await waitFor(() =>
    expect(navigations).toEqual([{ name: 'InstantCallWaiting', params }]),
  );
});

it('sends one request for a double press', async () => {
  mockApi.onPost(PAY_PATH).reply(() => new Promise(() => {}));
  await renderPayment();

  await pressPay();
  await pressPay();

  expect(mockApi.history.post).toHaveLength(1);
});

it.each([
  ['declined', /The payment was declined/],
  ['pending', /The bank has not answered yet/],
])('explains a %s payment and keeps the hold', async (status, expectedText) => {
  mockUnpaidOutcome({ status });
  await renderPayment();

  await pressPay();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent(/Held \d+:\d\d/);
});

it('keeps the hold after a network error', async () => {
  mockApi.onPost(PAY_PATH).networkError();
  await renderPayment();

  await pressPay();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /cannot be reached/,
  );
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

describe('a payment that requires action', () => {
  const actionUrl = 'https://gateway.test/3ds';

  beforeEach(async () => {
    mockUnpaidOutcome({ status: 'action_required', actionUrl });
    await renderPayment();
    await pressPay();
  });

  it('opens the page of the gateway', async () => {
    expect(await screen.findByLabelText('Payment page')).toHaveProp(
      'url',
      actionUrl,
    );
  });

  it('finds the authorization after a page load, without a socket event', async () => {
    const page = await screen.findByLabelText('Payment page');
    mockConsultation({ status: 'pending_confirmation' });

    await fireEvent(page, 'load');

    expect(await screen.findByText('Your request is sent.')).toBeOnTheScreen();
  });

  it('offers Retry when the page fails to load', async () => {
    await fireEvent(await screen.findByLabelText('Payment page'), 'error');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('the first booking', () => {
  beforeEach(() => renderPayment({}, createUser({ fullName: '' })));

  it('does not pay without a full name', async () => {
    await pressPay();

    expect(
      await screen.findByText('Enter your first and last name.'),
    ).toBeOnTheScreen();
    expect(mockApi.history.post).toHaveLength(0);
  });

  it('saves the trimmed name and then pays', async () => {
    mockApi
      .onPatch('/me', { fullName: 'Deniz Arslan' })
      .reply(200, createUser());

    await userEvent.paste(
      await screen.findByLabelText('Your full name'),
      ' Deniz Arslan ',
    );
    await pressPay();

    expect(await screen.findByText('Your request is sent.')).toBeOnTheScreen();
  });
});

it.each([
  [/Cancel with a full refund/, null],
  [
    /Free cancellation, up to a day before/,
    addDays(Date.now(), 1).toISOString(),
  ],
  [/No refund once confirmed/, addDays(Date.now(), -1).toISOString()],
])(
  'states the cancellation rule %s before payment',
  async (expectedText, freeCancellationUntil) => {
    await renderPayment({ freeCancellationUntil });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('offers to start again after the hold has expired', async () => {
  const { navigations } = await renderPayment({
    status: 'expired',
    endReason: 'hold_expired',
    timeline: [],
  });

  await userEvent.press(
    await screen.findByRole('button', { name: 'Start again' }),
  );

  expect(navigations).toEqual([
    {
      name: 'BookSlot',
      params: { lawyerId: LAWYER_ID, area: 'tenancy', type: 'video' },
    },
  ]);
});

it('repeats a no-refund rule above Pay', async () => {
  await renderPayment({
    freeCancellationUntil: addDays(Date.now(), 1).toISOString(),
  });

  expect(
    await screen.findByText('No refund in the last 24 hours.'),
  ).toBeOnTheScreen();
});
