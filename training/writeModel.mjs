import { writeFileSync } from 'node:fs';

const MODEL_DIRECTORY = 'src/features/triage/classifier';
const SIGNIFICANT_DIGIT_COUNT = 5;

function roundNumber(_key, value) {
  return typeof value === 'number' && !Number.isInteger(value)
    ? Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT))
    : value;
}

/** Writes `model` as a module that exports it as `exportName`. JSON parses faster than an object literal. */
export function writeModel(model, { fileName, exportName }) {
  const escapedJson = JSON.stringify(model, roundNumber).replace(
    /['\\]/g,
    '\\$&',
  );
  const filePath = `${MODEL_DIRECTORY}/${fileName}`;
  writeFileSync(
    filePath,
    '// Written by `npm run classifier:train`. Do not edit.\n' +
      `export const ${exportName} = JSON.parse('${escapedJson}');\n`,
  );
  console.log(`Wrote ${filePath}`);
}
