import { createCandidateScorer } from '../src/features/triage/classifier/urgency/candidateScorer';
import { createRandom } from './random.mjs';
import { trainUrgencyModel } from './trainUrgencyModel.mjs';

const createExample = (urgent, text) => ({ text, signalLabels: { urgent } });
const EXAMPLES = [
  createExample(true, 'We live in Bursa. My brother was handcuffed'),
  createExample(true, 'I am a teacher. They handcuffed my friend'),
  createExample(false, 'We live in Bursa. My brother sold the car'),
  createExample(false, 'I am a teacher. They sold my desk'),
];

const model = trainUrgencyModel(EXAMPLES, createRandom(1));

it('gives the same model for the same seed', () => {
  expect(trainUrgencyModel(EXAMPLES, createRandom(1)).vectors).toEqual(
    model.vectors,
  );
});

it('learns which sentence of a text carries its label', () => {
  const scoreCandidate = createCandidateScorer(model, '');
  const scoreContext = context => scoreCandidate({ kind: 'urgent', context });

  expect(scoreContext('my brother was handcuffed')).toBeGreaterThan(
    scoreContext('we live in bursa'),
  );
});
