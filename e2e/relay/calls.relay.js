import {
  expectCounterToGrow,
  expectVideoAndAudio,
  readCallStatistics,
} from '../steps/callMedia';
import { expectConsultations, startScheduledCall } from '../steps/calls';
import { expect, t, test } from '../support';
import { startTurnServer } from './turnServer';

const configuration = { iceTransportPolicy: 'relay' };
let stopTurnServer;

test.beforeEach(async () => {
  stopTurnServer = await startTurnServer();
});

test.afterEach(() => stopTurnServer());

test('a relay-only call carries video and audio through coturn', async ({
  openDevice,
}) => {
  const { clientPage, lawyerPage } = await startScheduledCall(openDevice, {
    configuration,
  });

  await expectVideoAndAudio([clientPage, lawyerPage]);

  for (const page of [clientPage, lawyerPage]) {
    expect(await readCallStatistics(page)).toMatchObject({
      candidateType: 'relay',
    });
  }
});

test('an ICE restart recovers a call whose network path is gone', async ({
  openDevice,
}) => {
  const { client, clientPage, lawyerPage } = await startScheduledCall(
    openDevice,
    { type: 'voice', configuration },
  );
  const { fingerprint } = await readCallStatistics(clientPage);

  // A new coturn process has none of the addresses that the call was using.
  await stopTurnServer();
  await expect(
    clientPage.getByText(t('calls:status.reconnecting')),
  ).toBeVisible();
  stopTurnServer = await startTurnServer();

  await expectCounterToGrow([clientPage, lawyerPage], 'audioEnergy');
  await expect(
    clientPage.getByText(t('calls:status.reconnecting')),
  ).toBeHidden();
  expect(await readCallStatistics(clientPage)).toMatchObject({ fingerprint });
  await expectConsultations(client, [
    { status: 'in_progress', payment: { status: 'authorized' } },
  ]);
});
