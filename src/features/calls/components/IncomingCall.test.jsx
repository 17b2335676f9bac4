import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  CONSULTATION_ID,
  CONSULTATION_PATH,
  mockConsultationLists,
} from '../../../../test/consultationFixtures';
import { mockApi } from '../../../../test/mockApi';
import {
  createCallConsultation,
  createInstantRequest,
} from '../../../../test/calls/callFixtures';
import { renderCallScreen } from '../../../../test/calls/renderCallScreen';

const OtherScreen = () => null;

function renderLawyerApp(requests) {
  mockConsultationLists({ requests });
  return renderCallScreen(OtherScreen, { role: 'lawyer' });
}

function waitForQueries(queryClient) {
  return waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

it('rings over another screen when a request arrives', async () => {
  const { socket, platform, queryClient } = await renderLawyerApp([]);
  await waitForQueries(queryClient);
  const request = createInstantRequest();
  mockConsultationLists({ requests: [request] });

  await act(async () => socket.emit('call.request', request));

  expect(await screen.findByText('Deniz Arslan')).toBeOnTheScreen();
  expect(platform.callAudio.playingTones).toContain('ringtone');
});

it.each([
  ['a scheduled request', { mode: 'scheduled' }],
  [
    'a request past its deadline',
    { confirmationDeadline: '2020-01-01T00:00:00Z' },
  ],
])('does not ring for %s', async (_, overrides) => {
  const { platform, queryClient } = await renderLawyerApp([
    createInstantRequest(overrides),
  ]);

  await waitForQueries(queryClient);

  expect(platform.callAudio.playingTones.size).toBe(0);
});

it('opens the call on Accept', async () => {
  const { navigations } = await renderLawyerApp([createInstantRequest()]);
  mockApi
    .onPost(`${CONSULTATION_PATH}/confirm`)
    .reply(200, createCallConsultation());

  await pressButton('Accept');

  await waitFor(() =>
    expect(navigations).toEqual([
      {
        name: 'Call',
        params: { consultationId: CONSULTATION_ID, autoJoin: true },
      },
    ]),
  );
});

it('closes on Decline', async () => {
  await renderLawyerApp([createInstantRequest()]);
  mockApi
    .onPost(`${CONSULTATION_PATH}/decline`)
    .reply(200, createCallConsultation({ status: 'declined' }));

  await pressButton('Decline');

  await waitFor(() => expect(screen.queryByRole('timer')).toBeNull());
});

it('lets the lawyer accept again after a network error', async () => {
  await renderLawyerApp([createInstantRequest()]);
  mockApi.onPost(`${CONSULTATION_PATH}/confirm`).networkError();

  await pressButton('Accept');

  await screen.findByRole('alert');
  expect(screen.getByRole('button', { name: 'Accept' })).toBeEnabled();
});
