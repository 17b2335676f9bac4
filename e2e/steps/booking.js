import { createConsultation, requestApi, t } from '../support';
import { openConsultation } from './consultations';

/** From any tab, opens Book a time for `lawyer` through a declined request, because the lawyer list is shuffled. */
export async function openBookingAgain(page, { client, lawyer }) {
  await createConsultation({
    client,
    lawyer,
    status: 'declined',
    startsInMinutes: 120,
  });
  await openConsultation(page, lawyer.fullName, 'past');
  await page
    .getByRole('button', { name: t('consultations:detail.bookAgain') })
    .click();
}

/** Returns the start times on Book a time or Reschedule. */
export function getSlots(page) {
  return page.getByRole('radio', { name: /^\d\d:\d\d$/ });
}

/** Selects the day at `dayIndex` among those with an open slot, paging through the months. */
export async function selectDay(page, dayIndex) {
  const openDays = page.getByRole('checkbox', { disabled: false });
  await openDays.first().waitFor();
  const dayCount = await openDays.count();
  if (dayIndex < dayCount) {
    await openDays.nth(dayIndex).click();
  } else {
    await page.getByRole('button', { name: t('common:nextMonth') }).click();
    await selectDay(page, dayIndex - dayCount);
  }
}

/** Continues with the last slot of the second open day, which is never too close to book. */
export async function chooseSlot(page) {
  await selectDay(page, 1);
  await getSlots(page).last().click();
  await page.getByRole('button', { name: t('common:continue') }).click();
}

export function getPayButton(page) {
  return page.getByRole('button', {
    name: new RegExp(`^${t('booking:payment.pay', { amount: '\\d.*' })}$`),
  });
}

export function payFee(page) {
  return getPayButton(page).click();
}

/** Sets how the fake gateway answers `client`: approve, decline, timeout, lose_response or action_required. */
export function setGatewayMode(client, mode) {
  return requestApi('POST', '/dev/gateway-mode', {
    body: { clientId: client.id, mode },
  });
}
