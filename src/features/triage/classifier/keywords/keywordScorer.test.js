import { AREAS } from '../../../../config/areas';
import { AREA_MODEL_JSON } from '../areaModel.generated';
import { tokenizeText } from '../tokenize';
import { createKeywordScorer } from './keywordScorer';

const scoreKeywords = createKeywordScorer(
  JSON.parse(AREA_MODEL_JSON).lexiconIndexes,
  word => word === 'probable',
);
const scoreText = text => scoreKeywords(tokenizeText(text));

function listMatchedAreas(text) {
  const scores = scoreText(text);
  return AREAS.filter((_area, index) => scores[index] > 0);
}

it.each([
  ['evicted', 'tenancy'],
  ['shoplifting', 'criminal'],
  ['warranties', 'consumer'],
  ["landlord's", 'tenancy'],
])('matches the English inflection %s', (text, expected) => {
  expect(listMatchedAreas(text)).toEqual([expected]);
});

it.each([
  ['kiracılarımızdan', 'tenancy'],
  ['ev sahibimiz', 'tenancy'],
  ['senedi', 'enforcement'],
  ['tutukluyorlar', 'criminal'],
  ["SGK'ya", 'labour'],
])('matches the Turkish suffixes of %s', (text, expected) => {
  expect(listMatchedAreas(text)).toEqual([expected]);
});

it.each([
  ['my landlrd', 'tenancy'],
  ['about bankrupcy', 'enforcement'],
  ['bu velyet', 'family'],
])('corrects the misspelling in: %s', (text, expected) => {
  expect(listMatchedAreas(text)).toEqual([expected]);
});

it('does not correct a known word', () => {
  expect(listMatchedAreas('it is probable')).toEqual([]);
});

it('counts a phrase instead of the words in it', () => {
  expect(listMatchedAreas('vergi cezası')).toEqual(['tax']);
});

it.each(['kiraz', 'on senedir', 'what is this', 'real estate'])(
  'ignores the look-alike in: %s',
  text => {
    expect(listMatchedAreas(text)).toEqual([]);
  },
);

it('gives a repeated term less than its full weight', () => {
  const getScore = text => Math.max(...scoreText(text));

  expect(getScore('visa visa visa')).toBeLessThan(3 * getScore('visa'));
});
