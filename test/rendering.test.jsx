import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { Text } from '../src/components/Text';
import { PaymentScreen } from '../src/features/booking/screens/PaymentScreen';
import { InstantCallWaitingScreen } from '../src/features/calls/screens/InstantCallWaitingScreen';
import { ConsultationsScreen } from '../src/features/consultations/screens/ConsultationsScreen';
import { HomeScreen } from '../src/features/home/screens/HomeScreen';
import { createInstantRequest } from './calls/callFixtures';
import { renderCallScreen } from './calls/renderCallScreen';
import { renderThread, typeText } from './messaging/renderThread';
import { createDraft, renderWithDrafts } from './triage/renderWithDrafts';
import {
  CONSULTATION_ID,
  createConsultation,
  mockConsultation,
  mockConsultationLists,
} from './consultationFixtures';
import { createMessages } from './messagingFixtures';
import { renderScreen } from './renderScreen';

jest.mock('../src/components/Text', () => ({
  Text: jest.fn(jest.requireActual('../src/components/Text').Text),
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

  it('while an instant call rings', async () => {
    const { queryClient } = await renderCallScreen(InstantCallWaitingScreen, {
      consultation: createInstantRequest(),
    });
    await screen.findByText(/Elif Karaca/);

    expect(await listTextsOfNextTick(queryClient)).toEqual(
      expect.arrayOf(expect.stringMatching(/^\d+$|^seconds/)),
    );
  });
});
