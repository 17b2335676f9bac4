import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { createPersistOptions } from '../src/api/queryPersistence';
import { Text } from '../src/components/Text';
import { PaymentScreen } from '../src/features/booking/screens/PaymentScreen';
import { ConsultationsScreen } from '../src/features/consultations/screens/ConsultationsScreen';
import { HomeScreen } from '../src/features/home/screens/HomeScreen';
import { renderThread, typeText } from './messaging/renderThread';
import { createDraft, renderWithDrafts } from './triage/renderWithDrafts';
import { AccountProviders } from '../src/providers/AccountProviders';
import {
  CONSULTATION_ID,
  createConsultation,
  mockConsultation,
  mockConsultationLists,
} from './consultationFixtures';
import { createMessages } from './messagingFixtures';
import { mockApi } from './mockApi';
import { renderScreen } from './renderScreen';
import { CLIENT_ID } from './userFixtures';

jest.mock('../src/components/Text', () => ({
  Text: jest.fn(jest.requireActual('../src/components/Text').Text),
}));
jest.mock('../src/api/socket', () => ({
  createSocket: () => ({
    ...require('./fakeSocket').createFakeSocket(),
    close: jest.fn(),
  }),
}));
// AccountProviders gets the query client of renderScreen, which leaves no timers behind.
jest.mock('../src/providers/useNewQueryClient', () => ({
  useNewQueryClient: require('@tanstack/react-query').useQueryClient,
}));

const ONLY_COUNTDOWNS = expect.arrayOf(expect.stringMatching(/\d:\d\d/));

function listRenderedTexts() {
  return Text.mock.calls.map(([{ children }]) => String(children));
}

function waitUntilIdle(queryClient) {
  return waitFor(() =>
    expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0),
  );
}

async function listTextsOfNextTick(queryClient) {
  await waitUntilIdle(queryClient);
  Text.mockClear();
  await waitFor(() => expect(Text).toHaveBeenCalled());
  return listRenderedTexts();
}

describe('typing', () => {
  it('in the issue field re-renders neither the areas nor the saved issues', async () => {
    const draft = createDraft();
    const { queryClient } = await renderWithDrafts(HomeScreen, [draft]);
    await screen.findByText(draft.text);
    const field = screen.getByPlaceholderText(/^Write it/);
    await waitUntilIdle(queryClient);
    Text.mockClear();

    await fireEvent.changeText(field, 'My landlord');
    await waitUntilIdle(queryClient);

    expect(field).toHaveDisplayValue('My landlord');
    expect(listRenderedTexts()).not.toContain('Family');
    expect(listRenderedTexts()).not.toContain(draft.text);
  });

  it('in the composer does not re-render the message list', async () => {
    const renderList = jest.spyOn(FlatList.prototype, 'render');
    const { queryClient } = await renderThread({
      messages: await createMessages(2),
    });
    await screen.findByText('Message 2');
    await waitUntilIdle(queryClient);
    const renderCount = renderList.mock.calls.length;

    await typeText('Hello');
    await waitUntilIdle(queryClient);

    expect(renderCount).toBeGreaterThan(0);
    expect(renderList).toHaveBeenCalledTimes(renderCount);
  });
});

describe('a countdown re-renders only itself', () => {
  it('on the payment screen', async () => {
    mockConsultation({ status: 'payment_pending' });
    const { queryClient } = await renderScreen(PaymentScreen, {
      params: { consultationId: CONSULTATION_ID },
    });
    await screen.findAllByText(/Elif Karaca/);

    expect(await listTextsOfNextTick(queryClient)).toEqual(ONLY_COUNTDOWNS);
  });

  it('in the list of consultations', async () => {
    mockConsultationLists({
      upcoming: [createConsultation({ status: 'payment_pending' })],
    });
    const { queryClient } = await renderScreen(ConsultationsScreen);
    await screen.findByText(/Elif Karaca/);

    expect(await listTextsOfNextTick(queryClient)).toEqual(ONLY_COUNTDOWNS);
  });
});

it('shows a returning user cached content before any response arrives', async () => {
  mockConsultationLists({ upcoming: [createConsultation()] });
  const { platform, queryClient, storage, unmount } =
    await renderScreen(ConsultationsScreen);
  await screen.findByText(/Elif Karaca/);
  await persistQueryClientSave({
    queryClient,
    ...createPersistOptions(storage),
  });
  await unmount();
  mockApi.reset();
  mockApi.onAny().reply(() => new Promise(() => {}));

  await renderScreen(ConsultationsScreen, {
    platform,
    wrapper: ({ children }) => (
      <AccountProviders userId={CLIENT_ID} token="test-token">
        {children}
      </AccountProviders>
    ),
  });

  expect(await screen.findByText(/Elif Karaca/)).toBeOnTheScreen();
});
