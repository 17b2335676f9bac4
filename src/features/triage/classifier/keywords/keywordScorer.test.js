import { AREAS } from '../../../../config/areas';
import { tokenizeText } from '../tokenize';
import { createKeywordScorer, LANGUAGES } from './keywordScorer';
import { parseTerms } from './lexiconIndex';

const scoreKeywords = createKeywordScorer(word => word === 'probable');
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

describe.each(Object.keys(LANGUAGES))('the %s lexicon', language => {
  const listTerms = area =>
    Object.values(LANGUAGES[language].lexicon[area]).flatMap(parseTerms);

  it('has only terms that the tokenizer can produce', () => {
    const malformedTerms = AREAS.flatMap(listTerms).filter(
      term => !/^[a-z0-9]+\$?( [a-z0-9]+\$?)*$/.test(term),
    );

    expect(malformedTerms).toEqual([]);
  });

  it('lists a term at most once per area', () => {
    const repeatedTerms = AREAS.map(listTerms).flatMap(terms =>
      terms.filter((term, index) => terms.indexOf(term) !== index),
    );

    expect(repeatedTerms).toEqual([]);
  });
});
