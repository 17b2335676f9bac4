import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createLawyer,
  getLastPatchBody,
  mockLawyerProfile,
  mockProfileChoices,
} from '../../../../test/lawyerFixtures';
import { createErrorBody, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { ApplicationScreen } from './ApplicationScreen';

const ID_CARD = { kind: 'id_card', uploadedAt: '2027-01-01T09:00:00Z' };
const BAR_CARD = { ...ID_CARD, kind: 'bar_card' };

const pressButton = async name =>
  userEvent.press(await screen.findByRole('button', { name }));

function renderApplication(profile, files = [ID_CARD, BAR_CARD]) {
  mockProfileChoices();
  mockLawyerProfile({ verification: 'draft', ...profile });
  mockApi.onGet('/me/verification-files').reply(200, files);
  return renderScreen(ApplicationScreen);
}

it.each([
  [1, { city: '' }, []],
  [2, { admittedYear: null }, []],
  [3, {}, [ID_CARD]],
  [4, {}, [ID_CARD, BAR_CARD]],
])(
  'resumes a draft at step %i, its first incomplete one',
  async (step, profile, files) => {
    await renderApplication(profile, files);

    expect(
      await screen.findByRole('progressbar', { name: `Step ${step} of 4` }),
    ).toBeOnTheScreen();
  },
);

it('saves only the fields of the current step', async () => {
  await renderApplication({ registryNo: '' });

  await userEvent.paste(await screen.findByLabelText('Registry number'), '777');
  await pressButton('Save and continue');

  expect(getLastPatchBody()).toEqual({
    barAssociation: 'İstanbul Barosu',
    registryNo: '777',
    admittedYear: 2014,
  });
});

it('names an empty field', async () => {
  await renderApplication({ city: '' });
  await screen.findByLabelText('Full name');

  await pressButton('Save and continue');

  expect(await screen.findByText('Choose your city.')).toBeOnTheScreen();
});

it('keeps the input when the server refuses it', async () => {
  await renderApplication({ registryNo: '' });
  mockApi
    .onPatch('/me/lawyer-profile')
    .reply(400, createErrorBody('invalid_registry_no', 'registryNo'));

  await userEvent.paste(await screen.findByLabelText('Registry number'), '12a');
  await pressButton('Save and continue');

  await screen.findAllByText(/up to 7 digits/);
  expect(screen.getByLabelText('Registry number')).toHaveDisplayValue('12a');
});

it('enables Continue once the second document is uploaded', async () => {
  await renderApplication({}, [ID_CARD]);
  expect(
    await screen.findByRole('button', { name: 'Continue' }),
  ).toBeDisabled();
  mockApi.onPut('/me/verification-files/bar_card').reply(200, BAR_CARD);
  mockApi.onGet('/me/verification-files').reply(200, [ID_CARD, BAR_CARD]);

  await pressButton('Add photo, Bar card');
  await pressButton('Take a photo');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled(),
  );
});

it('shows the reason of a rejection', async () => {
  await renderApplication({
    verification: 'rejected',
    rejectReason: 'Blurred photo',
  });

  expect(await screen.findByText(/Blurred photo/)).toBeOnTheScreen();
});

it('resubmits a rejected application', async () => {
  mockApi
    .onPost('/me/application/submit')
    .reply(200, createLawyer({ verification: 'submitted' }));
  await renderApplication({ verification: 'rejected' });

  await pressButton('Correct and resubmit');
  await pressButton('Submit application');

  expect(
    await screen.findByText('Your application is in review'),
  ).toBeOnTheScreen();
});

it('returns to the review step after an edit that started there', async () => {
  await renderApplication({});
  await pressButton('Edit, Profile');
  await screen.findByLabelText('Full name');

  await pressButton('Save and continue');

  expect(
    await screen.findByRole('progressbar', { name: 'Step 4 of 4' }),
  ).toBeOnTheScreen();
});
