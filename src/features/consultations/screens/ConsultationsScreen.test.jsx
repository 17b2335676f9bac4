import { onlineManager } from '@tanstack/react-query';
import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';

import {
  CONSULTATION_ID,
  createConsultation,
  mockConsultationLists,
} from '../../../../test/consultationFixtures';
import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { createUser } from '../../../../test/userFixtures';
import { ConsultationsScreen } from './ConsultationsScreen';

const params = { consultationId: CONSULTATION_ID };

it('lists an upcoming consultation with its status and time', async () => {
  mockConsultationLists({ upcoming: [createConsultation()] });
  await renderScreen(ConsultationsScreen);

  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  expect(screen.getByText(/14:30 · Video · Tenancy/)).toBeOnTheScreen();
});

it('shows a lawyer the name of the client', async () => {
  mockConsultationLists({ upcoming: [createConsultation()] });
  await renderScreen(ConsultationsScreen, {
    user: createUser({ role: 'lawyer' }),
  });

  expect(await screen.findByText('Deniz Arslan')).toBeOnTheScreen();
});

it('lists a past consultation whose lawyer deleted their account', async () => {
  mockConsultationLists({
    past: [
      createConsultation({ status: 'completed', lawyer: null, lawyerId: null }),
    ],
  });
  await renderScreen(ConsultationsScreen);

  await userEvent.press(screen.getByRole('tab', { name: 'Past' }));

  expect(await screen.findByText('Deleted account')).toBeOnTheScreen();
});

it('opens on a running consultation, whose call can be joined', async () => {
  mockConsultationLists({
    active: [createConsultation({ status: 'in_progress' })],
  });
  const { navigations } = await renderScreen(ConsultationsScreen);

  await userEvent.press(
    await screen.findByRole('button', { name: 'Join call' }),
  );

  expect(navigations).toEqual([{ name: 'Call', params }]);
});

it('opens the fee screen for an unpaid hold', async () => {
  mockConsultationLists({
    upcoming: [createConsultation({ status: 'payment_pending' })],
  });
  const { navigations } = await renderScreen(ConsultationsScreen);

  await userEvent.press(await screen.findByText('Awaiting payment'));

  expect(navigations).toEqual([{ name: 'Payment', params }]);
});

it('leads a client with no consultations to the lawyer list', async () => {
  mockConsultationLists({});
  const { navigations } = await renderScreen(ConsultationsScreen);

  await userEvent.press(
    await screen.findByRole('button', { name: 'Find a lawyer' }),
  );

  expect(navigations).toEqual([{ name: 'Lawyers' }]);
});

it('loads the next page at the end of the list', async () => {
  const pages = {
    upcoming: { results: [createConsultation()], nextCursor: 'secondPage' },
    secondPage: {
      results: [
        createConsultation({ id: 'second', status: 'pending_confirmation' }),
      ],
      nextCursor: null,
    },
    active: { results: [], nextCursor: null },
  };
  mockApi
    .onGet('/consultations')
    .reply(({ params: { cursor, group } }) => [200, pages[cursor ?? group]]);

  await renderScreen(ConsultationsScreen);

  await fireEvent(await screen.findByText('Confirmed'), 'endReached');

  expect(await screen.findByText('Pending confirmation')).toBeOnTheScreen();
});

it('loads the list on Retry after a network error', async () => {
  mockApi.onGet('/consultations').networkError();
  await renderScreen(ConsultationsScreen);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockConsultationLists({ upcoming: [createConsultation()] });

  await userEvent.press(retryButton);

  expect(await screen.findByText('Av. Elif Karaca')).toBeOnTheScreen();
});

it('keeps the list readable offline', async () => {
  mockConsultationLists({ upcoming: [createConsultation()] });
  await renderScreen(ConsultationsScreen);
  await screen.findByText('Av. Elif Karaca');

  await act(() => onlineManager.setOnline(false));

  expect(screen.getByText('No internet connection')).toBeOnTheScreen();
  expect(screen.getByText('Av. Elif Karaca')).toBeOnTheScreen();
});
