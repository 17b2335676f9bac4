import { suggestWords } from './wordSuggestions';

it.each([
  ['legal zo', ['zone', 'zoo']],
  ['legal WİNN', ['winner']],
  ['legal ab', ['abandon', 'ability', 'able']],
  ['legal winner', []],
  ['legal z', []],
  ['legal ', []],
  ['legal xq', []],
])('suggests for "%s" the words %j', (text, expectedWords) => {
  expect(suggestWords(text)).toEqual(expectedWords);
});
