import { createHash } from 'node:crypto';

import { createSeededRandom, SEED_SIZE_BYTES } from './seededRandom';
import { extendShuffle, shuffleItems } from './shuffle';

const LAWYER_IDS = ['a', 'b', 'c', 'd', 'e', 'f'];
const TRIAL_COUNT = 12_000;
// The 99.9th percentile of the chi-square distribution with (6 - 1)² = 25 degrees of freedom.
const CRITICAL_VALUE = 52.62;

/** Each trial has its own seed, as each opening of the list has. */
function createTrialRandom(trialIndex) {
  const digest = createHash('sha256').update(String(trialIndex)).digest();
  return createSeededRandom(digest.subarray(0, SEED_SIZE_BYTES));
}

/** Returns the chi-square statistic of the lawyer-by-position counts of `createOrder`. */
function computeChiSquare(createOrder) {
  const size = LAWYER_IDS.length;
  const counts = new Array(size * size).fill(0);
  for (let trialIndex = 0; trialIndex < TRIAL_COUNT; trialIndex += 1) {
    createOrder(createTrialRandom(trialIndex)).forEach((id, position) => {
      counts[LAWYER_IDS.indexOf(id) * size + position] += 1;
    });
  }
  const expectedCount = TRIAL_COUNT / size;
  const sum = counts.reduce(
    (total, count) => total + (count - expectedCount) ** 2 / expectedCount,
    0,
  );
  // The cells of one permutation are dependent, which inflates Pearson's sum by size / (size - 1).
  return (sum * (size - 1)) / size;
}

describe('shuffleItems', () => {
  it('makes every lawyer equally likely at every position', () => {
    const chiSquare = computeChiSquare(random =>
      shuffleItems(LAWYER_IDS, random),
    );

    expect(chiSquare).toBeLessThan(CRITICAL_VALUE);
  });

  it('is measured by a statistic that detects a biased shuffle', () => {
    const chiSquare = computeChiSquare(random =>
      [...LAWYER_IDS].sort(() => random() - 0.5),
    );

    expect(chiSquare).toBeGreaterThan(CRITICAL_VALUE);
  });
});

describe('extendShuffle', () => {
  it('makes earlier and later lawyers equally likely at every position', () => {
    const chiSquare = computeChiSquare(random => {
      const orderedIds = shuffleItems(LAWYER_IDS.slice(0, 4), random);
      return extendShuffle(orderedIds, LAWYER_IDS.slice(4), random);
    });

    expect(chiSquare).toBeLessThan(CRITICAL_VALUE);
  });

  it('keeps the relative order of existing ids', () => {
    const order = extendShuffle(LAWYER_IDS, ['x', 'y'], createTrialRandom(0));

    expect(order.filter(id => LAWYER_IDS.includes(id))).toEqual(LAWYER_IDS);
  });
});
