import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { listIssueDrafts } from '../api/issueDraftStorage';
import {
  createDraft,
  renderWithDrafts,
} from '../../../../test/triage/renderWithDrafts';
import { IssueResultScreen } from './IssueResultScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const UNDECIDED = { area: null, suggestedArea: null, altAreas: [] };

async function renderResult(overrides) {
  const rendered = await renderWithDrafts(IssueResultScreen, [
    createDraft(overrides),
  ]);
  await screen.findByText('Urgency');
  return rendered;
}

const pressButton = async name =>
  userEvent.press(await screen.findByRole('button', { name }));

const createLawyersNavigation = (area, online = false) => ({
  name: 'Tabs',
  params: { screen: 'Lawyers', params: { area, online } },
});

it.each([
  ['a suggested area', {}],
  ['no area', UNDECIDED],
])('shows the not-advice notice with %s', async (_name, overrides) => {
  await renderResult(overrides);

  expect(screen.getByText('This is not legal advice.')).toBeOnTheScreen();
});

it('quotes the words that set the urgency', async () => {
  await renderResult();

  expect(screen.getByText('Your text mentions “30 days”')).toBeOnTheScreen();
});

it.each([
  ['See Tenancy lawyers', {}, createLawyersNavigation('tenancy')],
  ['Consumer', {}, createLawyersNavigation('consumer')],
  ['Tax', UNDECIDED, createLawyersNavigation('tax')],
  [
    'See who is online now',
    { urgency: 'high' },
    createLawyersNavigation('tenancy', true),
  ],
])('opens the lawyer list from "%s"', async (name, overrides, expected) => {
  const { navigations } = await renderResult(overrides);

  await pressButton(name);

  expect(navigations).toEqual([expected]);
});

it('changes the area by hand', async () => {
  await renderResult();

  await pressButton('Choose another area');
  const picker = screen.getAllByLabelText('Choose an area').at(-1);
  await fireEvent(picker, 'valueChange', 'family', 1);
  await pressButton('Done');

  expect(await screen.findByText('See Family lawyers')).toBeOnTheScreen();
});

it('opens the picker on the current area', async () => {
  const { storage } = await renderResult();

  await pressButton('Choose another area');
  await pressButton('Done');
  await waitFor(() => expect(screen.queryByText('Done')).toBeNull());

  expect(await listIssueDrafts(storage)).toMatchObject([{ area: 'tenancy' }]);
});

it('keeps the suggestion as an alternative to a manual choice', async () => {
  await renderResult({ area: 'family' });

  expect(screen.getByRole('button', { name: 'Tenancy' })).toBeOnTheScreen();
});

it('opens the emergency numbers from an undecided High result', async () => {
  await renderResult({ ...UNDECIDED, urgency: 'high' });

  await pressButton('Emergency numbers');

  expect(await screen.findByText('112 · Emergency')).toBeOnTheScreen();
});

it('offers no emergency numbers below High', async () => {
  await renderResult();

  expect(screen.queryByText('Emergency numbers')).not.toBeOnTheScreen();
});

it('copies the description', async () => {
  await renderResult();

  await pressButton('Copy');

  expect(setStringAsync).toHaveBeenCalledWith(createDraft().text);
});
