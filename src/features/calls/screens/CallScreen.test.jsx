import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { CONSULTATION_ID } from '../../../../test/consultationFixtures';
import { OTHER_KEY } from '../../../../test/encryptionFixtures';
import { mockApi } from '../../../../test/mockApi';
import { createFakePlatform } from '../../../../test/platform';
import { getConsultationQueryKey } from '../../consultations';
import { createCallConsultation } from '../../../../test/calls/callFixtures';
import { CALL_JOINS_PATH } from '../../../../test/calls/fakeCallServer';
import { renderCallScreen } from '../../../../test/calls/renderCallScreen';
import { CallScreen } from './CallScreen';

let lawyer;

async function pressControl(name, role = 'button') {
  await userEvent.press(
    await screen.findByRole(role, { name, disabled: false }),
  );
}

function renderWithDeniedPermission(name) {
  const platform = createFakePlatform();
  platform.webrtc.deniedPermissions.add(name);
  return renderCallScreen(CallScreen, { platform });
}

async function renderConnectedCall(options) {
  const result = await renderCallScreen(CallScreen, options);
  await pressControl('Join now');
  lawyer = result.server.createDevice('lawyer');
  await act(() => lawyer.joinCall());
  await screen.findByRole('timer');
  return result;
}

function storeConsultation(queryClient, consultation) {
  return act(async () =>
    queryClient.setQueryData(
      getConsultationQueryKey(CONSULTATION_ID),
      consultation,
    ),
  );
}

afterEach(() => act(async () => lawyer?.session.hangUp()));

describe('before joining', () => {
  it('previews the camera without contacting the peer', async () => {
    const { socket } = await renderCallScreen(CallScreen);

    expect(await screen.findByTestId('local-video')).toBeOnTheScreen();
    expect(socket.request).not.toHaveBeenCalled();
  });

  it('releases the preview on leaving', async () => {
    const { platform, unmount } = await renderCallScreen(CallScreen);
    await screen.findByTestId('local-video');

    await unmount();

    expect(platform.webrtc.openStreams.size).toBe(0);
  });

  it('joins with audio only when the camera is denied', async () => {
    await renderWithDeniedPermission('camera');

    await pressControl('Join with audio only');

    expect(await screen.findByText('Waiting…')).toBeOnTheScreen();
  });

  it('opens the settings when the microphone is denied', async () => {
    const { platform } = await renderWithDeniedPermission('microphone');

    await pressControl('Open Settings');

    expect(platform.webrtc.openPermissionSettings).toHaveBeenCalled();
  });

  it('disables joining while offline', async () => {
    await renderCallScreen(CallScreen);
    const joinButton = await screen.findByRole('button', {
      name: 'Join now',
      disabled: false,
    });

    await act(async () => onlineManager.setOnline(false));

    expect(joinButton).toBeDisabled();
  });

  it('opens no device before the join window', async () => {
    const consultation = createCallConsultation({ actions: [] });
    const { platform } = await renderCallScreen(CallScreen, { consultation });

    await screen.findByText('The call is not open yet');

    expect(platform.webrtc.requestPermission).not.toHaveBeenCalled();
  });

  it('skips the lobby with autoJoin', async () => {
    await renderCallScreen(CallScreen, { params: { autoJoin: true } });

    expect(await screen.findByText('Waiting…')).toBeOnTheScreen();
  });

  it('offers another attempt when joining fails', async () => {
    await renderCallScreen(CallScreen);
    mockApi.onPost(CALL_JOINS_PATH).networkError();

    await pressControl('Join now');

    expect(
      await screen.findByRole('button', { name: 'Try again' }),
    ).toBeEnabled();
  });
});

describe('during a call', () => {
  it('shows the video of the peer', async () => {
    await renderConnectedCall();

    expect(screen.getByTestId('remote-video')).toBeOnTheScreen();
  });

  it('tells the peer when the user mutes', async () => {
    await renderConnectedCall();

    await pressControl('Mute', 'switch');

    await waitFor(() =>
      expect(lawyer.session.getState().peerMedia.isMuted).toBe(true),
    );
  });

  it.each([
    ['Their microphone is off', media => media.setMuted(true)],
    ['Their camera is off', media => media.setCameraEnabled(false)],
    ['They switched to audio only', media => media.setAudioOnly(true)],
  ])('shows "%s"', async (expectedText, changeMedia) => {
    await renderConnectedCall();

    await act(async () => changeMedia(lawyer.session.localMedia));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('has no video controls in a voice call', async () => {
    await renderConnectedCall({
      consultation: createCallConsultation({ type: 'voice' }),
    });

    const labels = screen
      .getAllByRole('switch')
      .map(({ props }) => props.accessibilityLabel);

    expect(labels).toEqual(['Mute', 'Speaker']);
  });

  it('shows that it is reconnecting', async () => {
    const { transports } = await renderConnectedCall();

    await act(async () => transports[0].setConnected(false));

    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  });

  it.each([
    [24, 0],
    [25, 1],
  ])(
    'at minute %i shows %i notices of the end',
    async (minute, expectedCount) => {
      await renderConnectedCall({
        consultation: createCallConsultation({ startsInMinutes: -minute }),
      });

      expect(screen.queryAllByText(/Less than 5 minutes/)).toHaveLength(
        expectedCount,
      );
    },
  );

  it('goes on behind the messages, and returns through the bar', async () => {
    const screens = { ConsultationDetail: () => null, Call: CallScreen };
    const { transports } = await renderConnectedCall({ screens });

    await pressControl('Messages and documents');
    await pressControl('Return to call');

    expect(await screen.findByTestId('remote-video')).toBeOnTheScreen();
    expect(transports).toMatchObject([{ isClosed: false }]);
  });
});

describe('ending', () => {
  it('rejoins after a hang-up', async () => {
    await renderConnectedCall();

    await pressControl('Hang up');
    await pressControl('Rejoin');

    expect(await screen.findByTestId('remote-video')).toBeOnTheScreen();
  });

  it('releases the devices when the consultation ends', async () => {
    const { platform, queryClient } = await renderConnectedCall();

    await storeConsultation(
      queryClient,
      createCallConsultation({ status: 'completed' }),
    );

    await screen.findByText('The consultation has ended');
    expect(platform.webrtc.openStreams.size).toBe(0);
  });

  it('releases the devices on sign-out', async () => {
    const { platform, unmount } = await renderConnectedCall();

    await unmount();

    expect(platform.webrtc.openStreams.size).toBe(0);
  });

  it('pauses until a changed key of the peer is accepted', async () => {
    const { queryClient, transports } = await renderConnectedCall();
    const consultation = createCallConsultation();
    consultation.lawyer.key = OTHER_KEY;

    await storeConsultation(queryClient, consultation);

    expect(
      await screen.findByRole('button', { name: 'Join now' }),
    ).toBeDisabled();
    expect(transports).toMatchObject([{ isClosed: true }]);
  });
});
