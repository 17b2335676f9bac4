import { t } from '../support';
import { getButton } from './auth';

export function getIssueField(page) {
  return page.getByRole('textbox', { name: t('triage:form.label') });
}

/** From Home: types `text` and presses Classify, which opens the result. */
export async function describeIssue(page, text) {
  await getIssueField(page).fill(text);
  await getButton(page, 'triage:form.classify').click();
  await page.getByText(t('triage:result.notAdvice.title')).waitFor();
}

/** From a result whose area is `area`: opens the lawyer list. */
export async function openSuggestedLawyers(page, area) {
  const name = t('triage:result.seeLawyers', {
    area: t(`domain:areas.${area}.shortName`),
  });
  await page.getByRole('button', { name }).click();
}

/** From a result: deletes its draft, which closes the result. */
export async function deleteOpenIssue(page) {
  await getButton(page, 'triage:drafts.delete.action').click();
  await getButton(page, 'common:delete').click();
}
