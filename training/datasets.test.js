import { AREAS } from '../src/config/areas';
import { tokenizeText } from '../src/features/triage/classifier/tokenize';
import { LANGUAGE_CODES, readCorpus, readEvaluationSet } from './datasets.mjs';

const corpus = readCorpus();
const corpusTexts = new Set(corpus.map(({ words }) => words.join(' ')));

it('has at least 3,000 distinct legal texts', () => {
  const legalTexts = corpus
    .filter(({ label }) => AREAS.includes(label))
    .map(({ text }) => text);

  expect(new Set(legalTexts).size).toBeGreaterThanOrEqual(3000);
});

describe.each(LANGUAGE_CODES)('language %s', language => {
  it.each(AREAS)('covers at least 20 situations of %s', area => {
    const situationIndexes = corpus
      .filter(item => item.language === language && item.label === area)
      .map(item => item.situationIndex);

    expect(new Set(situationIndexes).size).toBeGreaterThanOrEqual(20);
  });

  it('shares no text between the corpus and the evaluation set', () => {
    const sharedItems = readEvaluationSet(language).filter(({ text }) =>
      corpusTexts.has(tokenizeText(text).join(' ')),
    );

    expect(sharedItems).toHaveLength(0);
  });
});
