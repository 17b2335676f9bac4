import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getErrorKey } from '../src/api/errors';

const SERVER_SOURCE_DIRECTORY = path.resolve(__dirname, '../server/terazi');
const ERROR_CODE_DEFINITION = /\b(?:default_code = |code=)"([a-z_]+)"/g;
// Raised by Django and Django REST framework, so the server's source does not name them.
const FRAMEWORK_ERROR_CODES = [
  'authentication_failed',
  'blank',
  'empty',
  'error',
  'min_value',
  'not_authenticated',
  'not_found',
  'null',
  'parse_error',
  'password_entirely_numeric',
  'password_too_common',
  'password_too_short',
  'password_too_similar',
  'permission_denied',
  'throttled',
];

function listServerErrorCodes() {
  const source = readdirSync(SERVER_SOURCE_DIRECTORY, { recursive: true })
    .filter(file => file.endsWith('.py') && !file.includes('tests'))
    .map(file => readFileSync(path.join(SERVER_SOURCE_DIRECTORY, file), 'utf8'))
    .join('\n');
  return [
    ...new Set(
      Array.from(source.matchAll(ERROR_CODE_DEFINITION), match => match[1]),
    ),
  ];
}

it.each([...listServerErrorCodes(), ...FRAMEWORK_ERROR_CODES])(
  'translates the API error code %s',
  code => {
    expect(getErrorKey(code)).toContain(`:apiErrors.${code}`);
  },
);
