import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../../../test/renderScreen';
import { getErrorMessage } from '../../../api/errors';
import { listIssueDrafts } from '../api/issueDraftStorage';
import { NewIssueForm } from './NewIssueForm';

const TEXT = 'My landlord kept my deposit';

const getField = () => screen.getByLabelText('Describe your issue');
const pressClassify = () => userEvent.press(screen.getByText('Classify'));

async function typeIssue(text) {
  const rendered = await renderScreen(<NewIssueForm />);
  await fireEvent.changeText(getField(), text);
  return rendered;
}

it('counts the characters', async () => {
  await typeIssue(TEXT);

  expect(await screen.findByText('27 / 4,000')).toBeOnTheScreen();
});

it.each([
  ['19 characters', 'a'.repeat(19), /at least 20 characters/],
  ['white space', ' '.repeat(30), /at least 20 characters/],
  ['4,001 characters', 'a'.repeat(4001), /more than 4,000 characters/],
])('refuses %s and names the limit', async (_name, text, expected) => {
  const { storage } = await typeIssue(text);

  await pressClassify();

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(await listIssueDrafts(storage)).toEqual([]);
});

it.each([20, 4000])('accepts %i characters', async length => {
  const { storage } = await typeIssue('a'.repeat(length));

  await pressClassify();

  expect(await listIssueDrafts(storage)).toHaveLength(1);
});

it('restores unclassified text after a restart', async () => {
  const { platform, storage, unmount } = await typeIssue(TEXT);
  await unmount();

  await renderScreen(<NewIssueForm />, { platform, storage });

  expect(await screen.findByDisplayValue(TEXT)).toBeOnTheScreen();
});

it('stores no plaintext', async () => {
  await typeIssue(TEXT);

  await pressClassify();

  const keys = await AsyncStorage.getAllKeys();
  const values = await Promise.all(keys.map(key => AsyncStorage.getItem(key)));
  expect(keys).toContainEqual(expect.stringContaining('issueDrafts/'));
  expect(values.join()).not.toContain('landlord');
});

it('keeps the text when the draft cannot be saved', async () => {
  const { storage } = await typeIssue(TEXT);
  const error = new Error('Storage is full');
  jest.spyOn(storage, 'setItem').mockRejectedValue(error);

  await pressClassify();

  expect(await screen.findByText(getErrorMessage(error))).toBeOnTheScreen();
  expect(getField()).toHaveDisplayValue(TEXT);
});
