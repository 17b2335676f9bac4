import { expect, t } from '../support';
import { getButton, getField } from './auth';

/** `section` is hours, daysOff or fees. */
export async function openAvailability(page, section) {
  await page.getByRole('tab', { name: t('navigation:Availability') }).click();
  await page
    .getByRole('tab', { name: t(`availability:${section}.title`) })
    .click();
}

/** Leaves the sheet open. */
export async function enterMondayHours(page, start, end) {
  await page
    .getByRole('button', {
      name: t('availability:hours.add', { day: '' }).trim(),
    })
    .first()
    .click();
  await getField(page, 'availability:hours.start').selectOption(start);
  await getField(page, 'availability:hours.end').selectOption(end);
}

export async function addMondayHours(page, start, end) {
  await enterMondayHours(page, start, end);
  await getButton(page, 'common:save').click();
}

export async function setVideoFee(page, text) {
  await getField(page, 'domain:consultationTypes.video.longName').fill(text);
  await getButton(page, 'availability:fees.save').click();
  await expect(page.getByText(t('availability:fees.saved'))).toBeVisible();
}
