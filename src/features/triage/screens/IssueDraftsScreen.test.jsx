import { screen, userEvent } from '@testing-library/react-native';

import { listIssueDrafts } from '../api/issueDraftStorage';
import {
  createDraft,
  renderWithDrafts,
} from '../../../../test/triage/renderWithDrafts';
import { IssueDraftsScreen } from './IssueDraftsScreen';

async function openOnlyDraft() {
  const rendered = await renderWithDrafts(IssueDraftsScreen, [createDraft()]);
  await userEvent.press(await screen.findByText(createDraft().text));
  return rendered;
}

it('lists the newest draft first', async () => {
  await renderWithDrafts(IssueDraftsScreen, [
    createDraft({ id: 'a', text: 'Old text', createdAt: '2027-01-01T07:00Z' }),
    createDraft({ id: 'b', text: 'New text', createdAt: '2027-01-02T07:00Z' }),
  ]);

  const [firstText] = await screen.findAllByText(/^(Old|New) text$/);

  expect(firstText).toHaveTextContent('New text');
});

it('reopens a draft', async () => {
  await openOnlyDraft();

  expect(await screen.findByText('See Tenancy lawyers')).toBeOnTheScreen();
});

it('deletes a draft after a confirmation', async () => {
  const { storage } = await openOnlyDraft();

  await userEvent.press(await screen.findByLabelText('Delete this issue'));
  await userEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('No saved issues')).toBeOnTheScreen();
  expect(await listIssueDrafts(storage)).toEqual([]);
});
