import { screen, userEvent } from '@testing-library/react-native';

import {
  getLastPatchBody,
  mockLawyerProfile,
  mockProfileChoices,
} from '../../../../test/lawyerFixtures';
import { createErrorBody, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { CodedError } from '../../../api/errors';
import { ProfileEditScreen } from './ProfileEditScreen';

const pressButton = name =>
  userEvent.press(screen.getByRole('button', { name }));

async function renderEditor() {
  mockLawyerProfile();
  mockProfileChoices();
  const result = await renderScreen(ProfileEditScreen);
  await screen.findByLabelText('Full name');
  return result;
}

it('saves a new city without confirmation', async () => {
  await renderEditor();

  await pressButton('City, İstanbul');
  await userEvent.press(screen.getByRole('radio', { name: 'Ankara' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Save' }));

  expect(getLastPatchBody()).toMatchObject({ city: 'Ankara' });
});

it('asks before saving a change that needs a new verification', async () => {
  await renderEditor();

  await userEvent.paste(screen.getByLabelText('Registry number'), '777');
  await pressButton('Save');
  expect(mockApi.history.patch).toHaveLength(0);
  await pressButton('Save and send');

  expect(getLastPatchBody()).toMatchObject({ registryNo: '777' });
});

it('names the cause when the server refuses a photo', async () => {
  await renderEditor();
  mockApi
    .onPut('/me/lawyer-profile/photo')
    .reply(400, createErrorBody('photo_too_large'));

  await pressButton('Add photo');
  await pressButton('Choose from library');

  expect(await screen.findByText(/larger than 15 MB/)).toBeOnTheScreen();
});

it('offers the device settings when camera permission is denied', async () => {
  const { platform } = await renderEditor();
  platform.imagePicker.pickPhoto.mockRejectedValue(
    new CodedError('photo_permission_denied'),
  );

  await pressButton('Add photo');
  await pressButton('Take a photo');

  expect(
    await screen.findByRole('button', { name: 'Open Settings' }),
  ).toBeOnTheScreen();
});
