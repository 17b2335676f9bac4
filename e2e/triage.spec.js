import { getButton } from './steps/auth';
import { chooseSlot, payFee } from './steps/booking';
import { expectStatus } from './steps/consultations';
import { openBooking, openLawyerProfile } from './steps/lawyerDirectory';
import {
  deleteOpenIssue,
  describeIssue,
  getIssueField,
  openSuggestedLawyers,
} from './steps/triage';
import { createAccount, expect, requestApi, test } from './support';

const ISSUE = "My landlord wants me out and won't return my deposit";

const getHeading = (page, name) =>
  page.getByRole('heading', { name, exact: true });
const getSavedIssue = page => page.getByRole('button', { name: ISSUE });

/** Appends the URL, headers and body of each request, and each socket frame that `page` sends, to `traffic`. */
function recordTraffic(page, traffic) {
  page.on('request', request =>
    traffic.push(
      JSON.stringify([request.url(), request.headers(), request.postData()]),
    ),
  );
  page.on('websocket', socket =>
    socket.on('framesent', ({ payload }) => traffic.push(String(payload))),
  );
}

test.describe('on Home', () => {
  let page;

  test.beforeEach(async ({ openDevice }) => {
    page = await openDevice({ account: await createAccount('client') });
    await getIssueField(page).waitFor();
  });

  test('acceptance 3: classifies in flight mode', async () => {
    await page.context().setOffline(true);

    await describeIssue(page, ISSUE);

    await expect(getHeading(page, 'Tenancy')).toBeVisible();
    await expect(page.getByText('This is not legal advice.')).toBeVisible();
  });

  test('acceptance 4: low confidence shows the area picker', async () => {
    await describeIssue(page, 'hello hello hello hello');

    await expect(getHeading(page, 'Could not decide')).toBeVisible();
    await expect(getHeading(page, 'Choose an area')).toBeVisible();
  });

  test('an area chosen by hand leads to its lawyers', async () => {
    await describeIssue(page, ISSUE);

    await getButton(page, 'triage:areas.change').click();
    await page.getByRole('combobox').selectOption('family');
    await getButton(page, 'common:done').click();
    const listRequest = page.waitForRequest(/\/lawyers\?/);
    await openSuggestedLawyers(page, 'family');

    expect((await listRequest).url()).toContain('area=family');
  });

  test('a draft can be reopened after a restart', async () => {
    await describeIssue(page, ISSUE);

    await page.goto('/');
    await getSavedIssue(page).click();

    await expect(getHeading(page, 'Tenancy')).toBeVisible();
  });

  test('a deleted draft leaves Home', async () => {
    await describeIssue(page, ISSUE);

    await deleteOpenIssue(page);

    await expect(getIssueField(page)).toBeVisible();
    await expect(getSavedIssue(page)).toBeHidden();
  });
});

test('no request or socket frame carries the issue text up to a confirmed booking', async ({
  openDevice,
}) => {
  const traffic = [];
  const lawyer = await createAccount('lawyer', {
    fullName: 'Sevgi Tunalı',
    areas: ['tenancy'],
  });
  const page = await openDevice({
    account: await createAccount('client', { fullName: 'Derya Aksoy' }),
    beforeLoad: newPage => recordTraffic(newPage, traffic),
  });

  await describeIssue(page, ISSUE);
  await openSuggestedLawyers(page, 'tenancy');
  await openLawyerProfile(page, lawyer.fullName);
  await openBooking(page);
  await chooseSlot(page);
  const paymentResponse = page.waitForResponse(/\/pay$/);
  await payFee(page);
  const { id } = await (await paymentResponse).json();
  await getButton(page, 'booking:requested.view').click();
  await expectStatus(page, 'pending_confirmation');
  await requestApi('POST', `/consultations/${id}/confirm`, { account: lawyer });
  await expectStatus(page, 'confirmed');

  const sentText = traffic.join('\n');
  expect(sentText).toContain('feeKurus');
  expect(sentText).toContain('"type":"auth"');
  expect(sentText).not.toMatch(/landlord|deposit/i);
  expect(sentText).not.toContain(btoa(ISSUE));
});
