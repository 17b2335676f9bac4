import { expect, t } from '../support';
import { getButton } from './auth';

/** Starts on any client tab, before an area has been chosen. */
export async function openLawyerList(page, area) {
  await page.getByRole('tab', { name: t('navigation:Lawyers') }).click();
  await getButton(page, `domain:areas.${area}.name`).click();
}

export function getLawyerCard(page, fullName) {
  return page.getByRole('button', {
    name: t('domain:lawyerName', { name: fullName }),
  });
}

/** Searches the open sheet for `label`, and selects that option. */
export async function selectSearchedOption(page, label, searchText = label) {
  await page.getByLabel(t('common:search'), { exact: true }).fill(searchText);
  await page.getByRole('radio', { name: label, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function filterByCity(page, city, searchText) {
  await getButton(page, 'lawyerDirectory:filters.city').click();
  await selectSearchedOption(page, city, searchText);
}

/** Scrolls the virtualized list until the card of `fullName` is mounted, and opens it. */
export async function openLawyerProfile(page, fullName) {
  await page.getByTestId('lawyer-name').first().hover();
  await expect(async () => {
    if ((await getLawyerCard(page, fullName).count()) === 0) {
      await page.mouse.wheel(0, 500);
    }
    await expect(getLawyerCard(page, fullName)).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 60_000 });
  await getLawyerCard(page, fullName).click();
}

/** Starts on Lawyer profile. */
export function openBooking(page) {
  return getButton(page, 'lawyerDirectory:profile.book').click();
}
