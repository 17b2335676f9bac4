import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { ROOT_DIRECTORY, SERVER_URL } from './environment';
import { findSmallTouchTargets } from './findSmallTouchTargets';
import { findTextDefects } from './findTextDefects';

const TRANSITION_DURATION_MS = 450;
const SERIOUS_IMPACTS = ['serious', 'critical'];

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // react-native-web removes the role of a modal that another one covers.
    .exclude('[aria-modal]:not([role])')
    .options({ resultTypes: ['violations'], iframes: false })
    .analyze();
  return violations
    .filter(violation => SERIOUS_IMPACTS.includes(violation.impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 240)}`),
    );
}

/** Saves screenshots/<project>/<name>.png and checks the screen's accessibility, text layout and touch targets. */
export async function captureScreen(page, name) {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.screenshot({
    path: path.join(
      ROOT_DIRECTORY,
      'screenshots',
      test.info().project.name,
      `${name}.png`,
    ),
  });
  expect.soft(await findSeriousViolations(page), name).toEqual([]);
  expect.soft(await page.evaluate(findTextDefects), name).toEqual([]);
  expect.soft(await page.evaluate(findSmallTouchTargets), name).toEqual([]);
}

/** Leaves the requests that match the glob `apiPath` unanswered, for a loading state. */
export function suspendRequests(page, apiPath) {
  return page.route(SERVER_URL + apiPath, () => {});
}

/** Fails the requests that match the glob `apiPath`, for an error state. */
export function failRequests(page, apiPath) {
  return page.route(SERVER_URL + apiPath, route => route.abort());
}
