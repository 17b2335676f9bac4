import { useMemo, useState } from 'react';

import { generateRandomBytes } from '../../../crypto/random';
import { createSeededRandom, SEED_SIZE_BYTES } from '../utils/seededRandom';
import { extendShuffle } from '../utils/shuffle';

/** Returns `orderedIds` extended with the ids of `lawyers` that it lacks, or itself if it lacks none. */
function addMissingIds(orderedIds, lawyers) {
  const knownIds = new Set(orderedIds);
  const newIds = lawyers.map(({ id }) => id).filter(id => !knownIds.has(id));
  if (newIds.length === 0) {
    return orderedIds;
  }
  const seed = generateRandomBytes(SEED_SIZE_BYTES);
  return extendShuffle(orderedIds, newIds, createSeededRandom(seed));
}

/**
 * Returns `lawyers` in a random order that depends on none of their fields. The order is kept while the
 * caller stays mounted, however `lawyers` changes; remount the caller to shuffle again.
 */
export function useShuffledLawyers(lawyers) {
  const [previousIds, setPreviousIds] = useState([]);
  const orderedIds = useMemo(
    () => addMissingIds(previousIds, lawyers),
    [previousIds, lawyers],
  );
  if (orderedIds !== previousIds) {
    setPreviousIds(orderedIds);
  }

  return useMemo(() => {
    const lawyersById = new Map(lawyers.map(lawyer => [lawyer.id, lawyer]));
    return orderedIds.map(id => lawyersById.get(id)).filter(Boolean);
  }, [orderedIds, lawyers]);
}
