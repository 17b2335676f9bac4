import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { DATA_DIRECTORY, SERVER_URL } from '../support/environment';

const HOST = '127.0.0.1';
const PORT = Number(new URL(SERVER_URL).port) + 200;
const SECRET = 'relay-test-secret';

export const TURN_ENVIRONMENT = {
  TURN_URLS: `turn:${HOST}:${PORT}`,
  TURN_SECRET: SECRET,
};

const COTURN_ARGUMENTS = [
  '-n', // Reads no configuration file.
  `--listening-ip=${HOST}`,
  `--listening-port=${PORT}`,
  `--relay-ip=${HOST}`,
  '--realm=terazi.test',
  '--use-auth-secret',
  `--static-auth-secret=${SECRET}`,
  '--allow-loopback-peers',
  '--no-cli',
  '--no-tls',
  '--no-dtls',
  '--log-file=stdout',
  `--pidfile=${path.join(DATA_DIRECTORY, 'coturn.pid')}`,
  `--userdb=${path.join(DATA_DIRECTORY, 'coturn.sqlite')}`,
];

/** Starts coturn on loopback, and resolves with the function that kills it. */
export async function startTurnServer() {
  const coturn = spawn('turnserver', COTURN_ARGUMENTS, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await once(coturn, 'spawn');
  const exit = once(coturn, 'exit');

  return async function stopTurnServer() {
    coturn.kill('SIGKILL');
    await exit;
  };
}
