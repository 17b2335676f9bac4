import { expect, t } from '../support';
import { getButton, getField } from './auth';
import { getLawyerCard, selectSearchedOption } from './lawyerDirectory';

/** Starts with the photo source sheet open. By default the photo is a screenshot of `page`. */
export async function choosePhoto(page, buffer) {
  const file = {
    name: 'kart.jpg',
    mimeType: 'image/jpeg',
    buffer: buffer ?? (await page.screenshot()),
  };
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'profile:photo.library').click();
  await (await fileChooser).setFiles(file);
}

/** Opens the checklist item `name` on the Dashboard. */
export function openSetupStep(page, name) {
  return page
    .getByRole('button', { name: t(`dashboard:setup.${name}.title`) })
    .click();
}

export async function fillPracticeStep(page, { fullName, area, city }) {
  await getField(page, 'profile:fields.displayName').fill(fullName);
  await getButton(page, 'profile:fields.areas').click();
  await page
    .getByRole('checkbox', { name: t(`domain:areas.${area}.name`) })
    .click();
  await getButton(page, 'common:done').click();
  await getButton(page, 'profile:fields.city').click();
  await selectSearchedOption(page, city);
}

export async function fillRegistrationStep(page, { city, registryNo }) {
  await getButton(page, 'profile:fields.barAssociation').click();
  await selectSearchedOption(page, `${city} Barosu`);
  await getField(page, 'profile:fields.registryNo').fill(registryNo);
  await getButton(page, 'profile:fields.admittedYear').click();
  await page.getByRole('combobox').selectOption('2016');
  await getButton(page, 'common:done').click();
}

export function saveStep(page) {
  return getButton(page, 'verification:application.saveAndContinue').click();
}

export async function uploadVerificationFile(page, kind) {
  await page
    .getByRole('button', { name: t(`verification:fileKinds.${kind}`) })
    .click();
  const upload = page.waitForResponse(`**/me/verification-files/${kind}`);
  await choosePhoto(page);
  expect((await upload).ok()).toBe(true);
}

export async function submitApplication(page) {
  await getButton(page, 'verification:application.submit').click();
  await expect(getButton(page, 'verification:application.edit')).toBeVisible();
}

/** Starts on the verifier's queue, and returns to it. */
export async function rejectApplication(page, fullName, reason) {
  await getLawyerCard(page, fullName).click();
  await getButton(page, 'verification:reject.action').click();
  await getField(page, 'verification:review.reason').fill(reason);
  await getButton(page, 'verification:reject.confirm').click();
}

/** Starts on the verifier's queue, and returns to it. */
export async function approveApplication(page, fullName) {
  await getLawyerCard(page, fullName).click();
  await page.getByRole('checkbox').click();
  await getButton(page, 'verification:approve.action').click();
  await getButton(page, 'verification:approve.confirm').click();
}

export function openDecisions(page) {
  return page.getByRole('tab', { name: t('navigation:Decisions') }).click();
}
