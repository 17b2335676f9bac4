import { Buffer } from 'node:buffer';

import { getButton, getField } from '../steps/auth';
import { choosePhoto } from '../steps/verification';
import { captureScreen, createAccount, t, test } from '../support';

test('edit profile', async ({ openDevice }) => {
  const page = await openDevice({ account: await createAccount('lawyer') });
  await getButton(page, 'dashboard:editProfile').click();
  await getField(page, 'profile:fields.displayName').waitFor();
  await captureScreen(page, 'profile-edit');

  await getButton(page, 'profile:photo.add').click();
  await captureScreen(page, 'profile-photoSource');
  await choosePhoto(page, Buffer.from('plain text'));
  await page
    .getByText(t('profile:apiErrors.photo_format_unsupported'))
    .waitFor();
  await captureScreen(page, 'profile-photo-refused');

  await getField(page, 'profile:fields.displayName').fill('Aylin Demir');
  await getButton(page, 'common:save').click();
  await captureScreen(page, 'profile-newVerification');

  await getButton(page, 'common:cancel').click();
  await getButton(page, 'common:back').click();
  await page.getByText(t('common:unsavedChanges.title')).waitFor();
  await captureScreen(page, 'profile-unsaved-changes');
});
