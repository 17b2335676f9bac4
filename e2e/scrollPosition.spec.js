import { getButton } from './steps/auth';
import { openConsultationList } from './steps/consultations';
import { openPayments } from './steps/payments';
import { describeIssue } from './steps/triage';
import { createAccount, createConsultation, expect, t, test } from './support';

const ROW_COUNT = 12;
const DAY_MINUTES = 24 * 60;
const LISTS = {
  consultations: page => openConsultationList(page, 'past'),
  payments: openPayments,
};

for (const [listName, openList] of Object.entries(LISTS)) {
  test(`the ${listName} list keeps its scroll position under a pushed screen`, async ({
    openDevice,
  }) => {
    const client = await createAccount('client');
    const lawyer = await createAccount('lawyer', { fullName: 'Elif Karaca' });
    const lastRowLawyer = await createAccount('lawyer', {
      fullName: 'Oya Tekin',
    });
    for (let index = 1; index <= ROW_COUNT; index += 1) {
      await createConsultation({
        client,
        lawyer: index === ROW_COUNT ? lastRowLawyer : lawyer,
        status: 'completed',
        startsInMinutes: -index * DAY_MINUTES,
      });
    }
    const page = await openDevice({ account: client });
    const lastRow = page.getByRole('button', { name: lastRowLawyer.fullName });
    await openList(page);
    await page.getByRole('button', { name: lawyer.fullName }).first().hover();
    await expect(async () => {
      await page.mouse.wheel(0, 2000);
      await expect(lastRow).toBeInViewport({ timeout: 500 });
    }).toPass();

    await lastRow.click();
    await expect(lastRow).toBeHidden();
    await getButton(page, 'common:back').click();

    await expect(lastRow).toBeInViewport();
  });
}

test('the triage result scrolls to an area chosen by hand', async ({
  openDevice,
}) => {
  const page = await openDevice({
    account: await createAccount('client'),
    viewport: { width: 320, height: 568 },
  });
  await describeIssue(
    page,
    "My landlord wants me out and won't return my deposit",
  );

  await getButton(page, 'triage:areas.change').click();
  await page.getByRole('combobox').selectOption('family');
  await getButton(page, 'common:done').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(
    page.getByRole('heading', { name: t('triage:result.chosenArea') }),
  ).toBeInViewport();
});
