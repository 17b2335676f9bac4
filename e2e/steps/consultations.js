import { expect, requestApi, t } from '../support';

/** From any tab, opens the list of `group`, or the list that the app shows first. */
export async function openConsultationList(page, group) {
  await page.getByRole('tab', { name: t('consultations:title') }).click();
  if (group) {
    await page
      .getByRole('tab', { name: t(`consultations:groups.${group}`) })
      .click();
  }
}

/** From any tab, opens the first consultation with `counterpartName`. */
export async function openConsultation(page, counterpartName, group) {
  await openConsultationList(page, group);
  await page.getByRole('button', { name: counterpartName }).first().click();
}

/** Selects `messages`, `documents` or `details` in an open consultation. */
export function openDetailTab(page, tab) {
  return page
    .getByRole('tab', { name: t(`consultations:detail.tabs.${tab}`) })
    .click();
}

/** Waits until the status card shows `status`. */
export function expectStatus(page, status) {
  return expect(
    page.getByRole('heading', {
      name: t(`consultations:statuses.${status}`),
      exact: true,
    }),
  ).toBeVisible();
}

/** Waits until the payment card shows `state`, a key of `payments:states`. */
export function expectPaymentState(page, state) {
  return expect(
    page.getByText(t(`payments:states.${state}.label`), {
      exact: true,
    }),
  ).toBeVisible();
}

/** Moves the consultation's timestamps back, as if `minutes` had passed. */
export function advanceConsultationClock(consultation, minutes) {
  return requestApi('POST', `/dev/consultations/${consultation.id}/shift`, {
    body: { seconds: minutes * 60 },
  });
}
