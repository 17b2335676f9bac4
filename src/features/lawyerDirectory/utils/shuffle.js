/** Returns a Fisher–Yates shuffle of `items`, in which every order is equally likely. */
export function shuffleItems(items, getRandomNumber) {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index -= 1) {
    const swapIndex = Math.floor(getRandomNumber() * (index + 1));
    [shuffled[index], shuffled[swapIndex]] = [
      shuffled[swapIndex],
      shuffled[index],
    ];
  }
  return shuffled;
}

/**
 * Inserts `newIds` at random positions and keeps the relative order of `orderedIds`. If `orderedIds` is a
 * uniform shuffle, so is the result: an id that arrives with a refresh is at no disadvantage.
 */
export function extendShuffle(orderedIds, newIds, getRandomNumber) {
  const placeholders = orderedIds.map(() => null);
  const remainingIds = orderedIds.values();
  return shuffleItems([...placeholders, ...newIds], getRandomNumber).map(
    id => id ?? remainingIds.next().value,
  );
}
