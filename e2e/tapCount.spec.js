import { getButton, getField } from './steps/auth';
import { getSlots, payFee } from './steps/booking';
import { expectStatus } from './steps/consultations';
import { openBooking, openLawyerProfile } from './steps/lawyerDirectory';
import { describeIssue, openSuggestedLawyers } from './steps/triage';
import { createAccount, expect, test } from './support';

/** Runs in the page before the app. */
function countTaps() {
  window.tapCount = 0;
  window.addEventListener(
    'pointerdown',
    () => {
      window.tapCount += 1;
    },
    { capture: true },
  );
}

/** Starts on Home, and ends on the fee screen of a new lawyer's last slot of the first open day. */
async function holdSlotForIssue(page, lawyerName) {
  await createAccount('lawyer', { fullName: lawyerName, areas: ['tenancy'] });
  await describeIssue(
    page,
    "My landlord wants me out and won't return my deposit",
  );
  await openSuggestedLawyers(page, 'tenancy');
  await openLawyerProfile(page, lawyerName);
  await openBooking(page);
  await getSlots(page).last().click();
  await getButton(page, 'common:continue').click();
}

async function openClientDevice(openDevice, fullName) {
  return openDevice({
    account: await createAccount('client', { fullName }),
    beforeLoad: page => page.addInitScript(countTaps),
  });
}

test('a returning client pays 7 taps after typing the issue', async ({
  openDevice,
}) => {
  const page = await openClientDevice(openDevice, 'Deniz Arslan');

  await holdSlotForIssue(page, 'Tolga Sezer');
  await payFee(page);

  await expectStatus(page, 'pending_confirmation');
  expect(await page.evaluate(() => window.tapCount)).toBe(7);
});

test('a first booking takes 8 taps, with one for the name field', async ({
  openDevice,
}) => {
  const page = await openClientDevice(openDevice, '');

  await holdSlotForIssue(page, 'Berna Ilgaz');
  await getField(page, 'booking:fullName.label').click();
  await page.keyboard.type('Deniz Arslan');
  await payFee(page);

  await expectStatus(page, 'pending_confirmation');
  expect(await page.evaluate(() => window.tapCount)).toBe(8);
});
