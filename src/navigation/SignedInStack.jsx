import { QueryBoundary, Screen, StartupIndicator } from '../components';
import { AppLockGate } from '../features/settings';
import { useCurrentUserQuery } from '../hooks/useCurrentUser';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { ClientStack } from './ClientStack';
import { LawyerStack } from './LawyerStack';
import { VerifierStack } from './VerifierStack';

const STACKS_BY_ROLE = {
  client: ClientStack,
  lawyer: LawyerStack,
  verifier: VerifierStack,
};

/** Loads the user, from the device's cache when possible, and mounts the stack of their role. */
export function SignedInStack() {
  const userQuery = useCurrentUserQuery();
  useLanguageSync();

  if (!userQuery.data) {
    return (
      <Screen scroll={false} offlineBanner={false}>
        <QueryBoundary query={userQuery} skeleton={<StartupIndicator />} />
      </Screen>
    );
  }

  const RoleStack = STACKS_BY_ROLE[userQuery.data.role];
  return (
    <AppLockGate>
      <RoleStack />
    </AppLockGate>
  );
}
