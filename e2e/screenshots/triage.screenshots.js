import { getButton } from '../steps/auth';
import { deleteOpenIssue, describeIssue } from '../steps/triage';
import {
  captureScreen,
  createAccount,
  expect,
  getProjectLanguage,
  t,
  test,
} from '../support';

const ISSUES = {
  en: {
    medium:
      "My landlord wants me out and won't return my deposit. He sent a notice through the notary and gave me 30 days to pay the debt.",
    high: 'A payment order came from the enforcement office for a loan that my brother took.',
    undecided: 'hello hello hello hello',
  },
  tr: {
    medium:
      'Ev sahibim çıkmamı istiyor, depozitoyu da vermiyor. Noterden ihtar gönderdi, borcu ödemem için 30 gün süre verdi.',
    high: 'Kardeşimin çektiği kredi için icra dairesinden ödeme emri geldi.',
    undecided: 'merhaba merhaba merhaba',
  },
};

let page;
let issues;

test.beforeEach(async ({ openDevice }) => {
  page = await openDevice({ account: await createAccount('client') });
  issues = ISSUES[getProjectLanguage()];
});

test('result', async () => {
  await describeIssue(page, issues.medium);
  await captureScreen(page, 'triage-result');

  await getButton(page, 'triage:areas.change').click();
  await captureScreen(page, 'triage-result-picker');
  await page.getByRole('combobox').selectOption('immigration');
  await getButton(page, 'common:done').click();
  await expect(
    page.getByRole('heading', { name: t('triage:result.chosenArea') }),
  ).toBeInViewport();
  await captureScreen(page, 'triage-result-chosen');

  await getButton(page, 'common:edit').scrollIntoViewIfNeeded();
  await captureScreen(page, 'triage-result-description');

  await getButton(page, 'triage:drafts.delete.action').click();
  await captureScreen(page, 'triage-result-delete');
  await getButton(page, 'common:cancel').click();

  await getButton(page, 'common:edit').click();
  await captureScreen(page, 'triage-edit');
});

test('high urgency, could not decide, and saved issues', async () => {
  await describeIssue(page, issues.high);
  await captureScreen(page, 'triage-result-high');

  await getButton(page, 'triage:emergency.title').click();
  await captureScreen(page, 'triage-emergency');

  await getButton(page, 'common:close').click();
  await getButton(page, 'common:back').click();
  await describeIssue(page, issues.undecided);
  await captureScreen(page, 'triage-result-undecided');

  await getButton(page, 'common:back').click();
  await describeIssue(page, issues.medium);
  await getButton(page, 'common:back').click();
  const texts = Object.values(issues);
  const seeAllButton = page.getByRole('button', {
    name: t('triage:drafts.seeAll', { total: texts.length }),
  });
  await seeAllButton.scrollIntoViewIfNeeded();
  await captureScreen(page, 'triage-drafts-recent');

  await seeAllButton.click();
  await captureScreen(page, 'triage-drafts');

  for (const text of texts) {
    await page.getByRole('button', { name: text }).click();
    await deleteOpenIssue(page);
  }
  await page.getByText(t('triage:drafts.empty.title')).waitFor();
  await captureScreen(page, 'triage-drafts-empty');
});
