import path from 'node:path';

// Test runs with different TEST_INSTANCE numbers can run at the same time.
const INSTANCE = Number(process.env.TEST_INSTANCE ?? 0);
const INSTANCE_NAME = `terazi_e2e_${INSTANCE}`;

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'test-results',
  INSTANCE_NAME,
);
export const DATA_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'server/var',
  INSTANCE_NAME,
);
export const SERVER_URL = `http://127.0.0.1:${8100 + INSTANCE}`;
/** Set PREVIEW_URL to use a preview that is already running. */
export const PREVIEW_URL =
  process.env.PREVIEW_URL ?? `http://localhost:${8200 + INSTANCE}`;

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres://localhost');
databaseUrl.pathname = `/${INSTANCE_NAME}`;

export const SERVER_ENVIRONMENT = {
  DATABASE_URL: databaseUrl.href,
  DATA_DIRECTORY,
  LOG_LEVEL: 'INFO',
  PUBLIC_URL: SERVER_URL,
  REDIS_KEY_PREFIX: INSTANCE_NAME,
};
