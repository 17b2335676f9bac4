/** Adds `source` times `scale` to `target`, in place. */
export function addScaledVector(target, source, scale) {
  for (let index = 0; index < target.length; index += 1) {
    target[index] += source[index] * scale;
  }
}

export function computeDotProduct(first, second) {
  let sum = 0;
  for (let index = 0; index < first.length; index += 1) {
    sum += first[index] * second[index];
  }
  return sum;
}

export function computeSoftmax(logits) {
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map(logit => Math.exp(logit - maxLogit));
  const sum = exponentials.reduce((total, value) => total + value);
  return exponentials.map(value => value / sum);
}

/** Returns a Map from each distinct value to its number of occurrences. */
export function countValues(values) {
  const counts = new Map();
  for (const value of values) {
    counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return counts;
}

/** Damps a term frequency, so that a repeated word cannot outweigh the rest of a text. */
export function getSublinearCount(count) {
  return 1 + Math.log(count);
}
