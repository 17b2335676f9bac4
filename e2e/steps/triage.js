import { t } from '../support';

export function getIssueField(page) {
  return page.getByRole('textbox', { name: t('triage:form.label') });
}

/** From Home: types `text` and presses Classify, which opens the result. */
export async function describeIssue(page, text) {
  await getIssueField(page).fill(text);
  await page.getByRole('button', { name: t('triage:form.classify') }).click();
}

/** From a result whose area is `area`: opens the lawyer list. */
export async function openSuggestedLawyers(page, area) {
  const name = t('triage:result.seeLawyers', {
    area: t(`domain:areas.${area}.shortName`),
  });
  await page.getByRole('button', { name }).click();
}
