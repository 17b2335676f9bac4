import { getButton, getField } from '../steps/auth';
import {
  addMondayHours,
  enterMondayHours,
  openAvailability,
} from '../steps/availability';
import { selectDay } from '../steps/booking';
import { captureScreen, createAccount, test } from '../support';

test('hours, days off and fees', async ({ openDevice }) => {
  const page = await openDevice({
    account: await createAccount('lawyer', { hasHours: false }),
  });
  await openAvailability(page, 'hours');
  await captureScreen(page, 'availability-hours-empty');
  await addMondayHours(page, '09:00', '12:00');
  await enterMondayHours(page, '22:30', '02:00');
  await captureScreen(page, 'availability-block');
  await getButton(page, 'common:save').click();
  await getButton(page, 'availability:copy.title').click();
  await captureScreen(page, 'availability-copy');
  await page.getByRole('checkbox').nth(4).click();
  await page.getByRole('checkbox').nth(5).click();
  await getButton(page, 'availability:copy.confirm').click();
  await captureScreen(page, 'availability-hours');

  await openAvailability(page, 'daysOff');
  await selectDay(page, 3);
  await page.getByRole('checkbox', { name: '10:00' }).click();
  await page.getByRole('checkbox', { name: '10:30' }).click();
  await captureScreen(page, 'availability-day');
  await getButton(page, 'common:done').click();
  await captureScreen(page, 'availability-daysOff');

  await openAvailability(page, 'fees');
  await captureScreen(page, 'availability-fees');
  await getField(page, 'domain:consultationTypes.video.longName').fill('0');
  await getField(page, 'domain:consultationTypes.voice.longName').clear();
  await getButton(page, 'availability:fees.save').click();
  await captureScreen(page, 'availability-fees-invalid');

  await page.context().setOffline(true);
  await openAvailability(page, 'hours');
  await captureScreen(page, 'availability-offline');
});
