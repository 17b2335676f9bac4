import { writeFileSync } from 'node:fs';

const MODEL_DIRECTORY = 'src/features/triage/classifier';
const SIGNIFICANT_DIGIT_COUNT = 5;

function roundNumber(_key, value) {
  return typeof value === 'number' && !Number.isInteger(value)
    ? Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT))
    : value;
}

/**
 * Writes a module that exports `model` as the JSON string `exportName`. It parses faster than an object literal, and
 * not before the first use.
 */
export function writeModel(model, { fileName, exportName }) {
  const escapedJson = JSON.stringify(model, roundNumber).replace(
    /['\\]/g,
    '\\$&',
  );
  const filePath = `${MODEL_DIRECTORY}/${fileName}`;
  writeFileSync(
    filePath,
    '// Written by `npm run classifier:train`. Do not edit.\n' +
      `export const ${exportName} = '${escapedJson}';\n`,
  );
  console.log(`Wrote ${filePath}`);
}
