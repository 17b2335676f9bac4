import { AREAS } from '../src/config/areas';
import { AREA_MODEL_JSON } from '../src/features/triage/classifier/areaModel.generated';
import { indexLexicons, LEXICONS, parseTerms } from './lexicons.mjs';

it('bundles the current lexicons; run `npm run classifier:train` if not', () => {
  expect(JSON.parse(AREA_MODEL_JSON).lexiconIndexes).toEqual(indexLexicons());
});

describe.each(Object.keys(LEXICONS))('the %s lexicon', language => {
  const listTerms = area =>
    Object.values(LEXICONS[language][area]).flatMap(parseTerms);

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
