import { AREAS } from '../src/config/areas';
import { tokenizeText } from '../src/features/triage/classifier/tokenize';
import {
  LANGUAGE_CODES,
  readAreaCorpus,
  readAreaEvaluationSet,
  readUrgencyCorpus,
  readUrgencyEvaluationSet,
} from './datasets.mjs';

const corpus = readAreaCorpus();
const joinWords = ({ text }) => tokenizeText(text).join(' ');
const trainingTexts = new Set(
  [...corpus, ...readUrgencyCorpus()].map(joinWords),
);

it('has at least 3,000 distinct legal texts', () => {
  const legalTexts = corpus
    .filter(({ label }) => AREAS.includes(label))
    .map(({ text }) => text);

  expect(new Set(legalTexts).size).toBeGreaterThanOrEqual(3000);
});

it('keeps the urgency tags out of the texts', () => {
  expect(corpus.filter(({ text }) => text.startsWith('['))).toEqual([]);
});

describe.each(LANGUAGE_CODES)('language %s', language => {
  it.each(AREAS)('covers at least 20 situations of %s', area => {
    const situationIndexes = corpus
      .filter(item => item.language === language && item.label === area)
      .map(item => item.situationIndex);

    expect(new Set(situationIndexes).size).toBeGreaterThanOrEqual(20);
  });

  it.each([
    ['area', readAreaEvaluationSet],
    ['urgency', readUrgencyEvaluationSet],
  ])('trains on no text of the %s evaluation set', (_name, readSet) => {
    const sharedItems = readSet(language).filter(item =>
      trainingTexts.has(joinWords(item)),
    );

    expect(sharedItems).toHaveLength(0);
  });
});
