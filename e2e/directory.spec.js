import { getButton, getField } from './steps/auth';
import {
  filterByCity,
  getLawyerCard,
  openLawyerList,
} from './steps/lawyerDirectory';
import { createAccount, expect, t, test } from './support';

/** Resolves with the first three names below the filter bar. */
async function listVisibleNames(page) {
  await page.getByTestId('lawyer-name').first().waitFor();
  return page.getByTestId('lawyer-name').evaluateAll(elements =>
    elements
      .map(element => ({
        name: element.textContent,
        top: element.getBoundingClientRect().top,
      }))
      .filter(({ top }) => top > 140)
      .slice(0, 3)
      .map(({ name }) => name),
  );
}

let page;

test.beforeEach(async ({ openDevice }) => {
  page = await openDevice({ account: await createAccount('client') });
});

test('acceptance 5: the order differs between openings, and there is no sort control', async () => {
  await openLawyerList(page, 'family');
  const orders = new Set();

  for (let openingIndex = 0; openingIndex < 3; openingIndex += 1) {
    await page.getByRole('tab', { name: t('navigation:Home') }).click();
    await page.getByRole('tab', { name: t('navigation:Lawyers') }).click();
    await expect.poll(() => listVisibleNames(page)).toHaveLength(3);
    orders.add((await listVisibleNames(page)).join());
  }

  expect(orders.size).toBeGreaterThan(1);
  await expect(
    page.getByRole('button', { name: /\bsort|order by/i }),
  ).toHaveCount(0);
});

test('acceptance 12: a submitted lawyer is not listed', async () => {
  await createAccount('lawyer', { fullName: 'Ufuk Tan', city: 'Artvin' });
  await createAccount('lawyer', {
    fullName: 'Bora Er',
    city: 'Artvin',
    verification: 'submitted',
  });

  await openLawyerList(page, 'family');
  await filterByCity(page, 'Artvin');

  await expect(page.getByTestId('lawyer-name')).toHaveText(['Av. Ufuk Tan']);
});

test('returning from a profile keeps the order and the scroll position', async () => {
  await openLawyerList(page, 'family');
  await page.getByTestId('lawyer-name').first().hover();
  await page.mouse.wheel(0, 480);
  await expect(page.getByText('in random order')).not.toBeInViewport();
  await expect.poll(() => listVisibleNames(page)).toHaveLength(3);
  const expectedNames = await listVisibleNames(page);

  await page.getByText(expectedNames[1]).click();
  await getButton(page, 'common:back').click();

  await expect.poll(() => listVisibleNames(page)).toEqual(expectedNames);
});

test('city, language and maximum fee filters combine', async () => {
  const matchingFields = { city: 'Iğdır', languages: ['az'] };
  await createAccount('lawyer', { ...matchingFields, fullName: 'Sema Aras' });
  await createAccount('lawyer', { ...matchingFields, languages: ['tr'] });
  await createAccount('lawyer', { ...matchingFields, fees: { message: null } });
  await openLawyerList(page, 'tenancy');

  await filterByCity(page, 'Iğdır', 'igdir');
  await getButton(page, 'lawyerDirectory:filters.language').click();
  await page.getByRole('combobox').selectOption('az');
  await getButton(page, 'common:done').click();
  await getButton(page, 'lawyerDirectory:filters.maxFee').click();
  await getField(page, 'lawyerDirectory:filters.maxFeeLabel').fill('1,000');
  await getButton(page, 'lawyerDirectory:filters.apply').click();

  await expect(page.getByTestId('lawyer-name')).toHaveText(['Av. Sema Aras']);
});

test('an open list and profile follow the online toggle', async ({
  openDevice,
}) => {
  const lawyer = await createAccount('lawyer', {
    fullName: 'Tuna Ege',
    city: 'Edirne',
  });
  const lawyerPage = await openDevice({ account: lawyer });
  await openLawyerList(page, 'tenancy');
  await page
    .getByRole('checkbox', { name: t('lawyerDirectory:filters.online') })
    .click();
  await filterByCity(page, 'Edirne');
  await expect(page.getByText('No lawyer matches these filters')).toBeVisible();

  await lawyerPage.getByRole('switch').click();
  await getLawyerCard(page, lawyer.fullName).click();
  await expect(
    getButton(page, 'lawyerDirectory:profile.callNow'),
  ).toBeEnabled();

  await lawyerPage.getByRole('switch').click();
  await expect(
    getButton(page, 'lawyerDirectory:profile.callNow'),
  ).toBeDisabled();
});
