import { captureScreen, createAccount, SERVER_URL, t, test } from '../support';

/** Declares a test that captures `<name>-loading` and `<name>-error` of a screen that fetches `apiPath`. */
export function captureQueryStates(name, { role, apiPath, openScreen }) {
  test(
    `${name} loading and error`,
    { tag: '@state' },
    async ({ openDevice }) => {
      let failPendingRequests;
      const failure = new Promise(resolve => {
        failPendingRequests = resolve;
      });
      const page = await openDevice({
        account: await createAccount(role),
        beforeLoad: newPage =>
          newPage.route(SERVER_URL + apiPath, route =>
            failure.then(() => route.abort()),
          ),
      });
      await openScreen?.(page);

      await page
        .getByRole('progressbar', { name: t('common:loading') })
        .first()
        .waitFor();
      await captureScreen(page, `${name}-loading`);

      failPendingRequests();
      await page
        .getByRole('button', { name: t('common:retry') })
        .first()
        .waitFor();
      await captureScreen(page, `${name}-error`);
    },
  );
}
