import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { listIssueDrafts } from '../api/issueDraftStorage';
import {
  createDraft,
  renderWithDrafts,
} from '../../../../test/triage/renderWithDrafts';
import { IssueResultScreen } from './IssueResultScreen';

const NEW_TEXT = 'My employer has not paid my overtime';

async function editDraft() {
  const rendered = await renderWithDrafts(IssueResultScreen, [createDraft()]);
  await userEvent.press(await screen.findByRole('button', { name: 'Edit' }));
  await fireEvent.changeText(
    await screen.findByDisplayValue(createDraft().text),
    NEW_TEXT,
  );
  return rendered;
}

it('replaces the draft with the new classification', async () => {
  const { storage } = await editDraft();

  await userEvent.press(screen.getByRole('button', { name: 'Classify' }));

  expect(await screen.findByText('See Labour lawyers')).toBeOnTheScreen();
  expect(await listIssueDrafts(storage)).toMatchObject([{ text: NEW_TEXT }]);
});

it('asks before discarding an edit', async () => {
  await editDraft();

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Keep editing')).toBeOnTheScreen();
});
