import { getButton } from './steps/auth';
import { getPayButton, payFee } from './steps/booking';
import {
  expectCounterToGrow,
  expectDevicesReleased,
  expectVideoAndAudio,
  openCallDevice,
  readCallStatistics,
} from './steps/callMedia';
import {
  expectConsultations,
  getSwitch,
  joinCall,
  openInstantCall,
  payForInstantCall,
  prepareInstantCall,
  startScheduledCall,
} from './steps/calls';
import { sendMessage } from './steps/messaging';
import { createAccount, expect, t, test } from './support';

test.describe('scheduled call', () => {
  test('carries video and audio both ways, and ending it captures the fee', async ({
    openDevice,
  }) => {
    const { client, clientPage, lawyerPage } =
      await startScheduledCall(openDevice);
    await expectVideoAndAudio([clientPage, lawyerPage]);

    await getButton(clientPage, 'calls:controls.hangUp').click();
    await expectDevicesReleased(clientPage);
    await getButton(clientPage, 'consultations:complete.label').click();
    await getButton(
      clientPage.getByRole('dialog'),
      'consultations:complete.confirm',
    ).click();

    await expectConsultations(client, [
      { status: 'completed', payment: { status: 'captured' } },
    ]);
    await expectDevicesReleased(lawyerPage);
  });

  test('resumes the video after audio only', async ({ openDevice }) => {
    const { clientPage, lawyerPage } = await startScheduledCall(openDevice);

    await getSwitch(lawyerPage, 'audioOnly').click();
    await expect(clientPage.getByText(t('calls:peer.audioOnly'))).toBeVisible();
    await getSwitch(lawyerPage, 'audioOnly').click();

    await expectVideoAndAudio([clientPage, lawyerPage]);
  });

  test('goes on by voice while the client writes a message', async ({
    openDevice,
  }) => {
    const { clientPage, lawyerPage } = await startScheduledCall(openDevice, {
      type: 'voice',
    });

    await getButton(clientPage, 'calls:controls.openConsultation').click();
    await sendMessage(clientPage, 'The lease started in 2024.');

    await expectCounterToGrow([clientPage, lawyerPage], 'audioEnergy');
    await getButton(clientPage, 'calls:bar.returnToCall').click();
    await expect(getButton(clientPage, 'calls:controls.hangUp')).toBeVisible();
  });

  test('catches up after the client was offline', async ({ openDevice }) => {
    const { clientPage, lawyerPage } = await startScheduledCall(openDevice, {
      type: 'voice',
    });

    await clientPage.context().setOffline(true);
    await getSwitch(lawyerPage, 'mute').click();
    await clientPage.context().setOffline(false);

    await expect(clientPage.getByText(t('calls:peer.muted'))).toBeVisible();
    await expectCounterToGrow([lawyerPage], 'audioEnergy');
  });

  test('reconnects with new keys after the app restarts', async ({
    openDevice,
  }) => {
    const { client, clientPage, lawyerPage } = await startScheduledCall(
      openDevice,
      { type: 'voice' },
    );
    const { fingerprint } = await readCallStatistics(clientPage);

    await lawyerPage.goto('/');
    await joinCall(lawyerPage, client);

    await expectCounterToGrow([lawyerPage, clientPage], 'audioEnergy');
    expect(await readCallStatistics(clientPage)).not.toMatchObject({
      fingerprint,
    });
  });

  test('moves to a second device of the same user', async ({ openDevice }) => {
    const { client, lawyer, clientPage, lawyerPage } = await startScheduledCall(
      openDevice,
      { type: 'voice' },
    );

    const secondPage = await openCallDevice(openDevice, client);
    await joinCall(secondPage, lawyer);

    await expectCounterToGrow([secondPage, lawyerPage], 'audioEnergy');
    await expect(
      clientPage.getByText(t('calls:inactive.replaced.title')),
    ).toBeVisible();
    await expectDevicesReleased(clientPage);
  });
});

test.describe('instant call', () => {
  test('opens on both sides when the lawyer accepts', async ({
    openDevice,
  }) => {
    const { client, clientPage, lawyerPage } = await prepareInstantCall(
      openDevice,
      'Nehir Soylu',
    );

    await payForInstantCall(clientPage);
    await getButton(
      lawyerPage.getByRole('dialog'),
      'calls:request.accept',
    ).click();

    await expectVideoAndAudio([clientPage, lawyerPage]);
    await expectConsultations(client, [{ status: 'in_progress' }]);
  });

  test('acceptance 7: expires and is voided after 60 seconds without an answer', async ({
    openDevice,
  }) => {
    const { client, clientPage, lawyerPage } = await prepareInstantCall(
      openDevice,
      'Tuna Erbay',
    );

    await payForInstantCall(clientPage);
    await expect(lawyerPage.getByRole('dialog')).toBeVisible();

    await expect(
      clientPage.getByRole('heading', {
        name: t('calls:unanswered.expired.title'),
      }),
    ).toBeVisible({ timeout: 75_000 });
    await expect(lawyerPage.getByRole('dialog')).toBeHidden();
    await expectConsultations(client, [
      { status: 'expired', payment: { status: 'voided' } },
    ]);
  });

  test('lets one of two clients through, and charges the other nothing', async ({
    openDevice,
  }) => {
    const { client, lawyer, clientPage } = await prepareInstantCall(
      openDevice,
      'Irmak Tezel',
    );
    const otherClient = await createAccount('client', {
      fullName: 'Selin Yıldız',
    });
    const otherPage = await openCallDevice(openDevice, otherClient);
    await openInstantCall(otherPage, lawyer);
    const callers = [
      { account: client, page: clientPage },
      { account: otherClient, page: otherPage },
    ];

    const canPay = await Promise.all(
      callers.map(async ({ page }) => {
        await getButton(page, 'calls:instant.continue').click();
        await getPayButton(page)
          .or(page.getByText(t('calls:instant.unavailable.title')))
          .waitFor();
        return getPayButton(page).isVisible();
      }),
    );

    expect(canPay.filter(Boolean)).toHaveLength(1);
    await payFee(callers[canPay.indexOf(true)].page);
    await expectConsultations(lawyer, [{ status: 'pending_confirmation' }]);
    await expectConsultations(callers[canPay.indexOf(false)].account, []);
  });
});
