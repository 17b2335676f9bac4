import { request } from '@playwright/test';

import { PREVIEW_URL } from './environment';

const COLD_BUILD_TIMEOUT_MS = 900_000;

/** Global set-up. Metro builds on the first request, which takes longer than a test may. */
export default async function buildPreview() {
  const client = await request.newContext({
    baseURL: PREVIEW_URL,
    failOnStatusCode: true,
    timeout: COLD_BUILD_TIMEOUT_MS,
  });
  const html = await (await client.get('/')).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  await client.get(bundlePath);
  await client.dispose();
}
