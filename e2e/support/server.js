import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { DATA_DIRECTORY, SERVER_URL } from './environment';

/** Calls the server, as `account` when given, and resolves with the response body. */
export async function requestApi(method, apiPath, { account, body } = {}) {
  const response = await fetch(SERVER_URL + apiPath, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(account && { Authorization: `Bearer ${account.token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(
      `${method} ${apiPath} returned status=${response.status}: ${text}`,
    );
  }
  return text ? JSON.parse(text) : null;
}

/** Creates an account with a token and a key; see server/dev/account_urls.py. */
export function createAccount(role, overrides = {}) {
  return requestApi('POST', '/dev/accounts', { body: { role, ...overrides } });
}

/** Creates a consultation in any status; see server/dev/consultation_urls.py. */
export function createConsultation({ client, lawyer, ...fields }) {
  return requestApi('POST', '/dev/consultations', {
    body: { clientId: client.id, lawyerId: lawyer.id, ...fields },
  });
}

/** Resolves with the mail, SMS and push messages sent to `recipient`, oldest first. */
export async function readOutbox(recipient) {
  const text = await readFile(path.join(DATA_DIRECTORY, 'outbox.jsonl'), {
    encoding: 'utf8',
    flag: 'a+',
  });
  return text
    .split('\n')
    .filter(Boolean)
    .map(line => JSON.parse(line))
    .filter(entry => entry.recipient === recipient);
}
