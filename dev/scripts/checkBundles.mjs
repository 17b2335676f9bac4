// Exports the release bundles and fails if one is too large or holds development code.
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

import expoEnvironment from './expoEnvironment.json' with { type: 'json' };

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_SIZE_BYTES = 9_000_000;
const APP_ROOT_MODULE = '/src/App.jsx';
const DEVELOPMENT_MODULE = /^\/(dev|e2e|test|training)\/|^\/src\/.*\.test\./;

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function findBundleProblems(bundlePath) {
  const { sources } = readJson(`${bundlePath}.map`);
  const problems = sources
    .filter(source => DEVELOPMENT_MODULE.test(source))
    .map(source => `contains the development module ${source}`);
  if (!sources.includes(APP_ROOT_MODULE)) {
    problems.push(
      `has no source named ${APP_ROOT_MODULE}, so its paths cannot be checked`,
    );
  }
  if (statSync(bundlePath).size > MAX_BUNDLE_SIZE_BYTES) {
    problems.push(`exceeds ${MAX_BUNDLE_SIZE_BYTES} bytes`);
  }
  return problems;
}

execSync(`expo export --source-maps --output-dir ${OUTPUT_DIRECTORY}`, {
  env: {
    ...process.env,
    ...expoEnvironment,
    EXPO_PUBLIC_API_URL: 'https://terazi.example',
  },
  stdio: 'inherit',
});

const { fileMetadata } = readJson(`${OUTPUT_DIRECTORY}/metadata.json`);
for (const platform of ['android', 'ios']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${fileMetadata[platform].bundle}`;
  console.log(`${platform}: ${statSync(bundlePath).size} bytes`);
  for (const problem of findBundleProblems(bundlePath)) {
    console.error(`The ${platform} bundle ${problem}`);
    process.exitCode = 1;
  }
}
