import { getButton } from '../steps/auth';
import {
  filterByCity,
  getLawyerCard,
  openLawyerList,
  selectSearchedOption,
} from '../steps/lawyerDirectory';
import {
  captureScreen,
  createAccount,
  requestApi,
  SERVER_URL,
  t,
  test,
} from '../support';

test('list, filters and profile', async ({ openDevice }) => {
  const page = await openDevice({ account: await createAccount('client') });
  await page.getByRole('tab', { name: t('navigation:Lawyers') }).click();
  await captureScreen(page, 'lawyerDirectory-areas');
  await openLawyerList(page, 'enforcement');
  await page.getByTestId('lawyer-name').first().waitFor();
  await captureScreen(page, 'lawyerDirectory-list');

  await page.getByTestId('lawyer-name').first().click();
  await page.getByText(t('lawyerDirectory:profile.nextSlot')).waitFor();
  await captureScreen(page, 'lawyerDirectory-profile');
  await getButton(page, 'common:back').click();

  for (const filter of ['maxFee', 'language']) {
    await getButton(page, `lawyerDirectory:filters.${filter}`).click();
    await captureScreen(page, `lawyerDirectory-filter-${filter}`);
    await getButton(page, 'common:close').click();
  }
  await getButton(page, 'lawyerDirectory:filters.city').click();
  await captureScreen(page, 'lawyerDirectory-filter-city');
  await selectSearchedOption(page, 'Bayburt');
  await getButton(page, 'lawyerDirectory:noMatch.action').waitFor();
  await captureScreen(page, 'lawyerDirectory-list-empty');

  await page.getByRole('checkbox').click();
  await captureScreen(page, 'lawyerDirectory-list-nobody-online');
  await page
    .getByRole('button', {
      name: t('lawyerDirectory:list.changeArea', { area: '' }),
    })
    .click();
  await captureScreen(page, 'lawyerDirectory-area-sheet');
});

test('long name and large fees', async ({ openDevice }) => {
  const lawyer = await createAccount('lawyer', {
    fullName: 'Ayşegül Nur Küçükkaragözoğlu Demirci',
    city: 'Afyonkarahisar',
    areas: ['tax', 'enforcement', 'commercial', 'immigration', 'inheritance'],
    languages: ['tr', 'en', 'de', 'az'],
    fees: { video: 12_500_050, voice: 2_250_000, message: null },
    online: true,
  });
  const page = await openDevice({ account: await createAccount('client') });
  await openLawyerList(page, 'tax');
  await getButton(page, 'lawyerDirectory:filters.city').click();
  await selectSearchedOption(page, 'Afyonkarahisar');
  await captureScreen(page, 'lawyerDirectory-list-long');
  await getLawyerCard(page, lawyer.fullName).first().click();
  await page.getByText(t('lawyerDirectory:profile.nextSlot')).waitFor();
  await captureScreen(page, 'lawyerDirectory-profile-long');

  await page.context().setOffline(true);
  await captureScreen(page, 'lawyerDirectory-profile-offline');
  await getButton(page, 'common:back').click();
  await captureScreen(page, 'lawyerDirectory-list-offline');
});

test('unlisted lawyer', async ({ openDevice }) => {
  const lawyer = await createAccount('lawyer', {
    fullName: 'Sinan Erdem',
    city: 'Sinop',
    areas: ['tax'],
  });
  const page = await openDevice({ account: await createAccount('client') });
  await openLawyerList(page, 'tax');
  await filterByCity(page, 'Sinop');
  await getLawyerCard(page, lawyer.fullName).waitFor();

  // A change of name returns the profile to the verifiers' queue.
  await requestApi('PATCH', '/me/lawyer-profile', {
    account: lawyer,
    body: { displayName: 'Sinan Erdem Kaya' },
  });
  await getLawyerCard(page, lawyer.fullName).click();

  await page.getByText(t('lawyerDirectory:unlisted.title')).waitFor();
  await captureScreen(page, 'lawyerDirectory-profile-unlisted');
});

test('area without lawyers', { tag: '@state' }, async ({ openDevice }) => {
  const page = await openDevice({ account: await createAccount('client') });
  await page.route(`${SERVER_URL}/lawyers*`, route =>
    route.fulfill({ json: [] }),
  );

  await openLawyerList(page, 'tax');

  await page.getByText(t('lawyerDirectory:emptyArea.title')).waitFor();
  await captureScreen(page, 'lawyerDirectory-list-no-lawyers');
});
