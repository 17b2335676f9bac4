import { getButton } from '../steps/auth';
import { openAvailability } from '../steps/availability';
import { openConsultationList, openDetailTab } from '../steps/consultations';
import {
  getLawyerCard,
  openBooking,
  openLawyerList,
} from '../steps/lawyerDirectory';
import { openNotifications } from '../steps/notifications';
import { openPayments } from '../steps/payments';
import { openSettings } from '../steps/settings';
import { openDecisions } from '../steps/verification';
import {
  captureScreen,
  createAccount,
  createConsultation,
  SERVER_URL,
  t,
  test,
} from '../support';

// A role's screens open in order, in one app start. `backCount` presses of Back follow a screen.
const SCREENS_BY_ROLE = {
  client: [
    {
      name: 'consultations-list',
      apiPath: '/consultations*',
      openScreen: openConsultationList,
    },
    {
      name: 'notifications-list',
      apiPath: '/notifications',
      openScreen: openNotifications,
    },
    {
      name: 'notifications-preferences',
      apiPath: '/me/notification-preferences',
      openScreen: page =>
        getButton(page, 'notifications:preferences.title').first().click(),
      backCount: 2,
    },
    {
      name: 'lawyerDirectory-list',
      apiPath: '/lawyers*',
      openScreen: page => openLawyerList(page, 'criminal'),
    },
    {
      name: 'lawyerDirectory-profile',
      apiPath: '/lawyers/*',
      openScreen: page => page.getByTestId('lawyer-name').first().click(),
    },
    {
      name: 'booking-slot',
      apiPath: '/lawyers/*/slots',
      openScreen: openBooking,
      backCount: 2,
    },
    {
      name: 'payments-list',
      apiPath: '/payments',
      openScreen: openPayments,
      backCount: 1,
    },
    {
      name: 'settings-devices',
      apiPath: '/me/devices',
      openScreen: page => openSettings(page, 'settings:devices.title'),
      backCount: 1,
    },
    {
      name: 'settings-operator',
      apiPath: '/legal/operator',
      openScreen: page => openSettings(page, 'settings:operator.title'),
    },
  ],
  lawyer: [
    {
      name: 'dashboard',
      apiPath: '/me/lawyer-profile',
      openScreen: page => page.getByText(t('dashboard:welcome')).waitFor(),
    },
    {
      name: 'availability',
      apiPath: '/me/availability',
      openScreen: page => openAvailability(page, 'hours'),
    },
    {
      name: 'verification-application',
      apiPath: '/me/verification-files',
      openScreen: page => openSettings(page, 'settings:verification'),
    },
  ],
  verifier: [
    {
      name: 'verification-queue',
      apiPath: '/applications',
      openScreen: page =>
        page.getByText(t('verification:queue.subtitle')).waitFor(),
    },
    {
      name: 'verification-review',
      apiPath: '/applications/*',
      openScreen: page => getLawyerCard(page, 'Can Aydın').click(),
    },
    {
      name: 'verification-file',
      apiPath: '/verification-files/*',
      openScreen: page =>
        page
          .getByRole('button', { name: t('verification:fileKinds.bar_card') })
          .click(),
      backCount: 2,
    },
    {
      name: 'verification-decisions',
      apiPath: '/verification-decisions*',
      openScreen: openDecisions,
    },
  ],
};

/** Leaves the requests to `apiPath` unanswered. Resolves with a function that fails them and all later ones. */
async function suspendUntilFailure(page, apiPath) {
  let startFailure;
  const failure = new Promise(resolve => {
    startFailure = resolve;
  });
  await page.route(SERVER_URL + apiPath, route =>
    failure.then(() => route.abort()),
  );
  return startFailure;
}

/** Captures `<name>-loading` and `<name>-error` of the open screen, then loads it. */
async function captureQueryStates(page, { name, apiPath }, startFailure) {
  const retryButton = getButton(page, 'common:retry').first();

  await page
    .getByRole('progressbar', { name: t('common:loading') })
    .first()
    .waitFor();
  await captureScreen(page, `${name}-loading`);

  startFailure();
  await retryButton.waitFor();
  await captureScreen(page, `${name}-error`);

  await page.unroute(SERVER_URL + apiPath);
  await retryButton.click();
}

for (const [role, screens] of Object.entries(SCREENS_BY_ROLE)) {
  test(
    `loading and error states of a ${role}`,
    { tag: '@state' },
    async ({ openDevice }) => {
      let failureStarters;
      const page = await openDevice({
        account: await createAccount(role),
        beforeLoad: async newPage => {
          failureStarters = await Promise.all(
            screens.map(({ apiPath }) => suspendUntilFailure(newPage, apiPath)),
          );
        },
      });

      for (const [index, screen] of screens.entries()) {
        const { openScreen, backCount = 0 } = screen;
        await openScreen(page);
        await captureQueryStates(page, screen, failureStarters[index]);
        for (let count = 0; count < backCount; count += 1) {
          await getButton(page, 'common:back').click();
        }
      }
    },
  );
}

// These screens share a query with a screen above, so each needs an app start of its own.
const SEPARATE_SCREENS = [
  { name: 'startup', apiPath: '/me', role: 'client' },
  {
    name: 'encryption-keys',
    apiPath: '/me/keys',
    role: 'client',
    hasKey: false,
  },
  {
    name: 'consultations-detail',
    apiPath: '/consultations/*',
    role: 'client',
    openScreen: page => page.goto(`/consultations/${crypto.randomUUID()}`),
  },
  {
    name: 'booking-reschedule',
    apiPath: '/lawyers/*/slots',
    role: 'client',
    async openScreen(page, client) {
      await openDetails(page, client);
      await page
        .getByRole('button', { name: t('consultations:reschedule.label') })
        .click();
    },
  },
  {
    name: 'payments-summary',
    apiPath: '/payments/*',
    role: 'client',
    async openScreen(page, client) {
      await openDetails(page, client);
      await page
        .getByRole('button', { name: t('payments:states.authorized.label') })
        .click();
    },
  },
  {
    name: 'profile-edit',
    apiPath: '/me/lawyer-profile',
    role: 'lawyer',
    openScreen: page => openSettings(page, 'settings:profile'),
  },
];

/** Opens the Details tab of a new confirmed consultation of `client`. */
async function openDetails(page, client) {
  const { id } = await createConsultation({
    client,
    lawyer: await createAccount('lawyer'),
    startsInMinutes: 4000,
  });
  await page.goto(`/consultations/${id}`);
  await openDetailTab(page, 'details');
}

for (const screen of SEPARATE_SCREENS) {
  test(
    `loading and error states of ${screen.name}`,
    { tag: '@state' },
    async ({ openDevice }) => {
      const account = await createAccount(screen.role);
      let startFailure;
      const page = await openDevice({
        account,
        hasKey: screen.hasKey,
        beforeLoad: async newPage => {
          startFailure = await suspendUntilFailure(newPage, screen.apiPath);
        },
      });

      await screen.openScreen?.(page, account);

      await captureQueryStates(page, screen, startFailure);
    },
  );
}

test(
  'offline with nothing cached',
  { tag: '@state' },
  async ({ openDevice }) => {
    const page = await openDevice({ account: await createAccount('client') });
    await openSettings(page);
    await page.context().setOffline(true);

    await openPayments(page);

    await page.getByText(t('common:offline.message')).waitFor();
    await captureScreen(page, 'payments-list-offline-uncached');
  },
);
