import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  CONSULTATION_ID,
  createConsultation,
} from '../../../../test/consultationFixtures';
import { createLawyer } from '../../../../test/lawyerFixtures';
import { createErrorBody, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { LAWYER_ID } from '../../../../test/userFixtures';
import { InstantCallScreen } from './InstantCallScreen';

function mockLawyer(overrides) {
  mockApi
    .onGet(`/lawyers/${LAWYER_ID}`)
    .reply(200, createLawyer({ online: true, ...overrides }));
}

function renderForm(lawyerOverrides) {
  mockLawyer(lawyerOverrides);
  mockApi
    .onPost('/consultations')
    .reply(201, createConsultation({ status: 'payment_pending' }));
  return renderScreen(InstantCallScreen, {
    params: { lawyerId: LAWYER_ID, area: 'tenancy' },
  });
}

async function pressContinue() {
  await userEvent.press(
    await screen.findByRole('button', { name: 'Continue to payment' }),
  );
}

it('requests the chosen type at the fee shown', async () => {
  await renderForm();

  await userEvent.press(await screen.findByText(/1,200.TRY/));
  await pressContinue();

  expect(JSON.parse(mockApi.history.post[0].data)).toMatchObject({
    lawyerId: LAWYER_ID,
    mode: 'instant',
    type: 'voice',
    feeKurus: 120_000,
  });
});

it('leads to the payment', async () => {
  const { navigations } = await renderForm();

  await pressContinue();

  await waitFor(() =>
    expect(navigations).toEqual([
      { name: 'Payment', params: { consultationId: CONSULTATION_ID } },
    ]),
  );
});

it('lists only the call types that the lawyer offers', async () => {
  await renderForm({ fees: { video: null, voice: 120_000, message: 80_000 } });

  expect(await screen.findByRole('radio')).toHaveAccessibleName('Voice call');
});

it('reserves nothing when the microphone is denied', async () => {
  const { platform } = await renderForm();
  platform.webrtc.deniedPermissions.add('microphone');

  await pressContinue();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /needs the microphone/,
  );
  expect(mockApi.history.post).toEqual([]);
});

it('offers other lawyers when another client got through first', async () => {
  await renderForm();
  await screen.findByText('Av. Elif Karaca');
  mockLawyer({ online: false });
  mockApi
    .onPost('/consultations')
    .reply(409, createErrorBody('lawyer_offline'));

  await pressContinue();

  expect(
    await screen.findByRole('button', { name: 'See other online lawyers' }),
  ).toBeOnTheScreen();
});
