import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import {
  CONSULTATION_ID,
  CONSULTATION_PAGE_SIZE,
  createConsultation,
  createConsultations,
  mockConsultationLists,
} from '../../../../test/consultationFixtures';
import { createErrorBody, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { LAWYER_ID } from '../../../../test/userFixtures';
import { BookSlotScreen } from './BookSlotScreen';
import { PaymentScreen } from './PaymentScreen';

const THURSDAY_START = '2027-02-04T11:30:00.000Z';
const FRIDAY_START = '2027-02-05T06:00:00.000Z';
const hold = createConsultation({
  status: 'payment_pending',
  start: THURSDAY_START,
});

function mockFees(fees) {
  mockApi
    .onGet(`/lawyers/${LAWYER_ID}`)
    .reply(200, { id: LAWYER_ID, areas: ['tenancy', 'family'], fees });
}

function mockSlots(starts) {
  mockApi.onGet(`/lawyers/${LAWYER_ID}/slots`).reply(
    200,
    starts.map(start => ({ start })),
  );
}

function renderBookSlot(options) {
  return renderScreen(BookSlotScreen, {
    params: { lawyerId: LAWYER_ID, area: 'tenancy' },
    ...options,
  });
}

async function continueWithTime(time) {
  await userEvent.press(await screen.findByRole('radio', { name: time }));
  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

function listRequestBodies() {
  return mockApi.history.post.map(request => JSON.parse(request.data));
}

beforeEach(() => {
  mockFees({ video: 150_000, voice: 120_000, message: null });
  mockSlots([THURSDAY_START, FRIDAY_START]);
  mockConsultationLists({});
  mockApi.onPost('/consultations').reply(201, hold);
});

it('acceptance 6: shows the fee of 1,500 TRY before any charge', async () => {
  await renderBookSlot({ screens: { Payment: PaymentScreen } });

  await userEvent.press(await screen.findByRole('tab', { name: 'Video' }));
  await continueWithTime('14:30');

  expect(
    await screen.findByRole('button', { name: 'Pay 1,500 TRY' }),
  ).toBeOnTheScreen();
  expect(mockApi.history.post.map(request => request.url)).toEqual([
    '/consultations',
  ]);
});

it('requests the chosen type, day and time with the fee shown', async () => {
  await renderBookSlot();

  await userEvent.press(await screen.findByRole('tab', { name: 'Voice' }));
  await userEvent.press(
    screen.getByRole('checkbox', { name: 'Friday 5 February' }),
  );
  await continueWithTime('09:00');

  expect(listRequestBodies()).toEqual([
    {
      id: expect.any(String),
      lawyerId: LAWYER_ID,
      area: 'tenancy',
      type: 'voice',
      mode: 'scheduled',
      start: FRIDAY_START,
      feeKurus: 120_000,
    },
  ]);
});

it('omits a type that has no fee', async () => {
  await renderBookSlot();
  await screen.findByRole('tab', { name: 'Video' });

  expect(screen.queryByRole('tab', { name: 'Message' })).not.toBeOnTheScreen();
});

it('asks for the area when the route has none', async () => {
  await renderBookSlot({ params: { lawyerId: LAWYER_ID } });

  await userEvent.press(await screen.findByRole('radio', { name: 'Family' }));
  await continueWithTime('14:30');

  expect(listRequestBodies()).toMatchObject([{ area: 'family' }]);
});

it('repeats the id when a request is retried after a network error', async () => {
  mockApi.onPost('/consultations').networkError();
  await renderBookSlot();

  await continueWithTime('14:30');
  await screen.findByRole('alert');
  await continueWithTime('14:30');

  const [firstRequest, secondRequest] = listRequestBodies();
  expect(secondRequest.id).toBe(firstRequest.id);
});

it('removes a slot that was just taken', async () => {
  mockApi.onPost('/consultations').reply(409, createErrorBody('slot_taken'));
  await renderBookSlot();
  await screen.findByRole('radio', { name: '14:30' });
  mockSlots([FRIDAY_START]);

  await continueWithTime('14:30');

  expect(await screen.findByRole('radio', { name: '09:00' })).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(
    'That time was just taken. Please choose another.',
  );
});

it('shows the new fee when it has changed', async () => {
  mockApi.onPost('/consultations').reply(409, createErrorBody('fee_changed'));
  await renderBookSlot();
  await screen.findByText('1,500 TRY');
  mockFees({ video: 200_000, voice: null, message: null });

  await continueWithTime('14:30');

  expect(await screen.findByText('2,000 TRY')).toBeOnTheScreen();
});

it('returns to an existing hold without creating another', async () => {
  mockSlots([FRIDAY_START]);
  mockConsultationLists({ upcoming: [hold] });
  const { navigations } = await renderBookSlot();

  await continueWithTime('14:30');

  expect(navigations).toEqual([
    { name: 'Payment', params: { consultationId: CONSULTATION_ID } },
  ]);
  expect(listRequestBodies()).toEqual([]);
});

it('names a hold that is not on the first page of upcoming consultations', async () => {
  mockConsultationLists({
    upcoming: [...createConsultations(CONSULTATION_PAGE_SIZE), hold],
  });

  await renderBookSlot();

  expect(await screen.findByText(/is held for you/)).toBeOnTheScreen();
});

it('offers other lawyers when no slot is open', async () => {
  mockSlots([]);
  await renderBookSlot();

  expect(
    await screen.findByRole('button', { name: 'See other lawyers' }),
  ).toBeOnTheScreen();
});

it('disables booking offline, with the reason', async () => {
  await renderBookSlot();
  await userEvent.press(await screen.findByRole('radio', { name: '14:30' }));

  await act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  expect(
    screen.getByText('Booking needs an internet connection.'),
  ).toBeOnTheScreen();
});
