import {
  captureScreen,
  createAccount,
  failRequests,
  suspendRequests,
  t,
  test,
} from '../support';

/** Declares the tests that capture `<name>-loading` and `<name>-error` of a screen that fetches `apiPath`. */
export function captureQueryStates(name, { role, apiPath, openScreen }) {
  async function openInterceptedScreen(openDevice, interceptRequests) {
    const page = await openDevice({
      account: await createAccount(role),
      beforeLoad: newPage => interceptRequests(newPage, apiPath),
    });
    await openScreen?.(page);
    return page;
  }

  test(`${name} loading`, { tag: '@state' }, async ({ openDevice }) => {
    const page = await openInterceptedScreen(openDevice, suspendRequests);
    await page
      .getByRole('progressbar', { name: t('common:loading') })
      .first()
      .waitFor();
    await captureScreen(page, `${name}-loading`);
  });

  test(`${name} error`, { tag: '@state' }, async ({ openDevice }) => {
    const page = await openInterceptedScreen(openDevice, failRequests);
    await page
      .getByRole('button', { name: t('common:retry') })
      .first()
      .waitFor();
    await captureScreen(page, `${name}-error`);
  });
}
