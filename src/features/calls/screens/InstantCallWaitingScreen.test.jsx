import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  CONSULTATION_ID,
  CONSULTATION_PATH,
} from '../../../../test/consultationFixtures';
import { mockApi } from '../../../../test/mockApi';
import { LAWYER_ID } from '../../../../test/userFixtures';
import {
  createCallConsultation,
  createInstantRequest,
} from '../../../../test/calls/callFixtures';
import { renderCallScreen } from '../../../../test/calls/renderCallScreen';
import { InstantCallWaitingScreen } from './InstantCallWaitingScreen';

async function renderRingingRequest() {
  const result = await renderCallScreen(InstantCallWaitingScreen, {
    consultation: createInstantRequest(),
  });
  await screen.findByRole('timer');
  return result;
}

function renderEndedRequest(status) {
  return renderCallScreen(InstantCallWaitingScreen, {
    consultation: createCallConsultation({ status }),
  });
}

afterEach(() => {
  jest.restoreAllMocks();
  focusManager.setFocused(undefined);
});

it('counts down from 60 seconds', async () => {
  const requestTime = Date.now();
  const getNow = jest.spyOn(Date, 'now').mockReturnValue(requestTime);
  await renderRingingRequest();

  getNow.mockReturnValue(requestTime + 18_000);

  expect(await screen.findByText('42')).toBeOnTheScreen();
});

it('stops the ringback tone when the client cancels', async () => {
  const { platform } = await renderRingingRequest();
  mockApi
    .onPost(`${CONSULTATION_PATH}/cancel`)
    .reply(200, createInstantRequest({ status: 'cancelled' }));
  expect(platform.callAudio.playingTones).toContain('ringback');

  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  await screen.findByText('Call cancelled');
  expect(platform.callAudio.playingTones.size).toBe(0);
});

it.each([true, false])(
  'opens the accepted call with autoJoin equal to isFocused=%s',
  async isFocused => {
    const { socket, navigations } = await renderRingingRequest();
    focusManager.setFocused(isFocused);

    await act(async () => socket.emit('call.accept', createCallConsultation()));

    await waitFor(() =>
      expect(navigations).toEqual([
        {
          name: 'Call',
          params: { consultationId: CONSULTATION_ID, autoJoin: isFocused },
        },
      ]),
    );
  },
);

it.each([
  ['expired', 'No answer'],
  ['declined', 'Call declined'],
])(
  'says that a request with status=%s cost nothing',
  async (status, expectedTitle) => {
    await renderEndedRequest(status);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(
      screen.getByText(/1,500.TRY reserved on your card has been released/),
    ).toBeOnTheScreen();
  },
);

it.each([
  [
    'See other online lawyers',
    {
      name: 'Tabs',
      params: { screen: 'Lawyers', params: { area: 'tenancy', online: true } },
    },
  ],
  [
    'Book a time instead',
    { name: 'BookSlot', params: { lawyerId: LAWYER_ID, area: 'tenancy' } },
  ],
])('offers "%s" after a timeout', async (name, expectedNavigation) => {
  const { navigations } = await renderEndedRequest('expired');

  await userEvent.press(await screen.findByRole('button', { name }));

  expect(navigations).toEqual([expectedNavigation]);
});
