import {
  createAccount,
  createConsultation,
  expect,
  requestApi,
  t,
} from '../support';
import { getButton } from './auth';
import { payFee } from './booking';
import { expectCounterToGrow, openCallDevice } from './callMedia';
import { openConsultation } from './consultations';
import { openLawyerList, openLawyerProfile } from './lawyerDirectory';

export function getSwitch(page, controlName) {
  return page.getByRole('switch', { name: t(`calls:controls.${controlName}`) });
}

export async function createParticipants(lawyerOverrides) {
  return {
    client: await createAccount('client', { fullName: 'Deniz Arslan' }),
    lawyer: await createAccount('lawyer', {
      fullName: 'Elif Karaca',
      ...lawyerOverrides,
    }),
  };
}

/** From any tab, opens the lobby of the started consultation with `peer`. */
export async function openLobby(page, peer) {
  await openConsultation(page, peer.fullName, 'active');
  await getButton(page, 'consultations:join.label').first().click();
}

export async function joinCall(page, peer) {
  await openLobby(page, peer);
  await getButton(page, 'calls:lobby.join').click();
}

/** Creates a consultation that has just started, and joins its call on a device of each participant. */
export async function startScheduledCall(
  openDevice,
  { type = 'video', ...deviceOptions } = {},
) {
  const { client, lawyer } = await createParticipants();
  const consultation = await createConsultation({
    client,
    lawyer,
    type,
    startsInMinutes: 0,
  });
  const [clientPage, lawyerPage] = await Promise.all([
    openCallDevice(openDevice, client, deviceOptions),
    openCallDevice(openDevice, lawyer, deviceOptions),
  ]);
  await Promise.all([
    joinCall(clientPage, lawyer),
    joinCall(lawyerPage, client),
  ]);
  await expectCounterToGrow([clientPage], 'audioEnergy');
  return { client, lawyer, consultation, clientPage, lawyerPage };
}

/** From any client tab, opens Call now for the online `lawyer`, whose name must be unique. */
export async function openInstantCall(page, lawyer) {
  await openLawyerList(page, 'tenancy');
  await openLawyerProfile(page, lawyer.fullName);
  await getButton(page, 'lawyerDirectory:profile.callNow').click();
}

/** Creates an online lawyer named `lawyerName` and a client, and opens Call now on the client's device. */
export async function prepareInstantCall(
  openDevice,
  lawyerName,
  deviceOptions,
) {
  const { client, lawyer } = await createParticipants({
    fullName: lawyerName,
    areas: ['tenancy'],
    online: true,
  });
  const [clientPage, lawyerPage] = await Promise.all([
    openCallDevice(openDevice, client, deviceOptions),
    openCallDevice(openDevice, lawyer, deviceOptions),
  ]);
  await openInstantCall(clientPage, lawyer);
  return { client, lawyer, clientPage, lawyerPage };
}

/** Starts on Call now. */
export async function payForInstantCall(page) {
  await getButton(page, 'calls:instant.continue').click();
  await payFee(page);
}

/** Waits until the server lists exactly the consultations `expectedRows` for `account`. */
export function expectConsultations(account, expectedRows) {
  const fetchRows = async () =>
    (await requestApi('GET', '/consultations', { account })).results;
  return expect.poll(fetchRows).toMatchObject(expectedRows);
}
