import { AREAS } from '../src/config/areas.js';

/** Formats the share of `items` that satisfy `predicate`: "93.3%". */
export function formatRate(items, predicate) {
  return `${((100 * items.filter(predicate).length) / items.length).toFixed(1)}%`;
}

/** Returns the area with the highest of `scores`, or null when no score stands out. */
function findTopArea(scores) {
  const areaScores = scores.slice(0, AREAS.length);
  const maxScore = Math.max(...areaScores);
  return maxScore > Math.min(...areaScores)
    ? AREAS[areaScores.indexOf(maxScore)]
    : null;
}

/** Summarizes legal texts, each `{ area, acceptableAreas, evidence, result }`. "Could not decide" is wrong. */
export function summarizeAccuracy(cases) {
  const formatAccuracy = getArea =>
    formatRate(cases, item => item.acceptableAreas.includes(getArea(item)));
  return {
    texts: cases.length,
    keywords: formatAccuracy(item => findTopArea(item.evidence.keywordScores)),
    embedding: formatAccuracy(item =>
      findTopArea(item.evidence.embeddingLogits),
    ),
    both: formatAccuracy(item => item.result.area),
    'main in top 3': formatRate(cases, ({ area, result }) =>
      [result.area, ...result.altAreas].includes(area),
    ),
    undecided: formatRate(cases, ({ result }) => result.area === null),
  };
}

/** Like `summarizeAccuracy`, for cases that include off-topic texts, whose `area` is null. */
export function summarizeLanguage(cases) {
  return {
    ...summarizeAccuracy(cases.filter(({ area }) => area !== null)),
    'off topic undecided': formatRate(
      cases.filter(({ area }) => area === null),
      ({ result }) => result.area === null,
    ),
  };
}

export function printTable(title, rowNames, getRow) {
  console.log(`\n${title}`);
  console.table(Object.fromEntries(rowNames.map(name => [name, getRow(name)])));
}
