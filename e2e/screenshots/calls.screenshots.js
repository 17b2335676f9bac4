import { getButton } from '../steps/auth';
import { expectCounterToGrow, openCallDevice } from '../steps/callMedia';
import {
  createParticipants,
  getSwitch,
  joinCall,
  openLobby,
  payForInstantCall,
  prepareInstantCall,
  startScheduledCall,
} from '../steps/calls';
import { advanceConsultationClock } from '../steps/consultations';
import { openSettings } from '../steps/settings';
import {
  captureScreen,
  createAccount,
  createConsultation,
  expect,
  failRequests,
  requestApi,
  suspendRequests,
  t,
  test,
} from '../support';

const JOINS_PATH = '/consultations/*/call-joins';
const LAST_NAMES = ['Yurdakul', 'Soylu', 'Karaosmanoğlu'];

async function captureWithText(page, textKey, name) {
  await page
    .getByText(t(`calls:${textKey}`, { minutes: 5 }))
    .filter({ visible: true })
    .first()
    .waitFor();
  await captureScreen(page, `calls-${name}`);
}

async function openClientLobby(
  openDevice,
  { type = 'video', permissions } = {},
) {
  const { client, lawyer } = await createParticipants();
  await createConsultation({ client, lawyer, type, startsInMinutes: 0 });
  const page = await openCallDevice(openDevice, client, { permissions });
  await openLobby(page, lawyer);
  return { client, lawyer, page };
}

/** The projects share a database, and the directory needs a unique name. */
function getLawyerName(firstName) {
  const { config, project } = test.info();
  return `${firstName} ${LAST_NAMES[config.projects.indexOf(project)]}`;
}

test('video call', async ({ openDevice }) => {
  const {
    consultation,
    clientPage: page,
    lawyerPage,
  } = await startScheduledCall(openDevice);
  await expectCounterToGrow([page], 'videoFrameCount');
  await captureScreen(page, 'calls-video');

  await getSwitch(lawyerPage, 'camera').click();
  await captureWithText(page, 'peer.cameraOff', 'video-camera-off');
  await getSwitch(lawyerPage, 'mute').click();
  await advanceConsultationClock(consultation, 26);
  await captureWithText(page, 'call.endingSoon', 'video-ending-soon');
  await getSwitch(page, 'audioOnly').click();
  await captureWithText(page, 'peer.ownAudioOnly', 'video-audio-only');
});

test('leaving a call', async ({ openDevice }) => {
  const { consultation, clientPage: page } = await startScheduledCall(
    openDevice,
    { type: 'voice' },
  );
  await captureScreen(page, 'calls-voice');

  await getButton(page, 'calls:controls.minimize').click();
  await captureScreen(page, 'calls-bar');
  await getButton(page, 'calls:bar.returnToCall').click();
  await getButton(page, 'calls:controls.hangUp').click();
  await captureWithText(page, 'inactive.hungUp.title', 'ended-hung-up');
  await advanceConsultationClock(consultation, 46);
  await captureWithText(page, 'inactive.closed.title', 'ended-closed');
});

test('lobby', async ({ openDevice }) => {
  const { page } = await openClientLobby(openDevice);
  await getButton(page, 'calls:controls.flipCamera').waitFor();
  await captureScreen(page, 'calls-lobby');

  await failRequests(page, JOINS_PATH);
  await getButton(page, 'calls:lobby.join').click();
  await captureWithText(page, 'inactive.failed.title', 'ended-failed');
  await suspendRequests(page, JOINS_PATH);
  await getButton(page, 'calls:inactive.failed.rejoin').click();
  await captureWithText(page, 'status.connecting', 'video-connecting');
});

test('denied camera', async ({ openDevice }) => {
  const { page } = await openClientLobby(openDevice, {
    permissions: ['microphone'],
  });
  await captureWithText(
    page,
    'devices.camera.denied.title',
    'lobby-camera-denied',
  );
});

test('denied microphone', async ({ openDevice }) => {
  const { page } = await openClientLobby(openDevice, {
    permissions: ['camera'],
  });
  await captureWithText(
    page,
    'devices.microphone.denied.title',
    'lobby-microphone-denied',
  );
});

test('voice call', async ({ openDevice }) => {
  const { client, lawyer, page } = await openClientLobby(openDevice, {
    type: 'voice',
  });
  await captureWithText(page, 'lobby.ready', 'lobby-voice');
  await page.context().setOffline(true);
  await captureWithText(page, 'lobby.offline', 'lobby-offline');
  await page.context().setOffline(false);

  await getButton(page, 'calls:lobby.join').click();
  await captureWithText(page, 'peer.notJoined', 'voice-waiting');
  const secondPage = await openCallDevice(openDevice, client);
  await joinCall(secondPage, lawyer);
  await captureWithText(page, 'inactive.replaced.title', 'ended-replaced');
  await secondPage.context().setOffline(true);
  await captureWithText(
    secondPage,
    'status.reconnecting',
    'voice-reconnecting',
  );
});

test('instant request', async ({ openDevice }) => {
  const { client, clientPage, lawyerPage } = await prepareInstantCall(
    openDevice,
    getLawyerName('Nehir'),
  );
  await captureWithText(clientPage, 'instant.explanation', 'instant');

  await payForInstantCall(clientPage);
  await captureWithText(clientPage, 'request.ringing', 'instant-outgoing');
  await captureWithText(
    lawyerPage,
    'request.secondsToAnswer',
    'instant-incoming',
  );

  const { results } = await requestApi('GET', '/consultations', {
    account: client,
  });
  await advanceConsultationClock(results[0], 1);
  await captureWithText(
    clientPage,
    'unanswered.expired.title',
    'instant-unanswered',
  );
});

test('instant request over the app lock', async ({ openDevice }) => {
  const { clientPage, lawyerPage } = await prepareInstantCall(
    openDevice,
    getLawyerName('Defne'),
  );
  await openSettings(lawyerPage);
  lawyerPage.once('dialog', dialog => dialog.accept());
  await lawyerPage
    .getByRole('switch', { name: t('settings:appLock.title') })
    .click();
  await expect(
    lawyerPage.getByRole('switch', { name: t('settings:appLock.title') }),
  ).toBeChecked();
  await lawyerPage.goto('/');
  await getButton(lawyerPage, 'settings:appLock.unlock').waitFor();

  await payForInstantCall(clientPage);

  await captureWithText(
    lawyerPage,
    'request.unlockToAnswer',
    'instant-incoming-locked',
  );
});

test('busy lawyer', async ({ openDevice }) => {
  const { lawyer, clientPage } = await prepareInstantCall(
    openDevice,
    getLawyerName('Irmak'),
  );
  await createConsultation({
    client: await createAccount('client'),
    lawyer,
    startsInMinutes: 0,
  });

  await getButton(clientPage, 'calls:instant.continue').click();
  await captureWithText(
    clientPage,
    'instant.unavailable.title',
    'instant-unavailable',
  );
});
