import { legalScreens } from '../features/auth';
import { CallProvider, callsScreens } from '../features/calls';
import {
  consultationsScreens,
  ConsultationSync,
} from '../features/consultations';
import { documentsScreens } from '../features/documents';
import { EncryptionGate, encryptionScreens } from '../features/encryption';
import { MessagingProvider } from '../features/messaging';
import { notificationsScreens } from '../features/notifications';
import { paymentsScreens } from '../features/payments';
import { settingsScreens, SignOutButton } from '../features/settings';
import { ScreenStack } from './ScreenStack';

const SHARED_SCREENS = {
  ...callsScreens,
  ...consultationsScreens,
  ...documentsScreens,
  ...encryptionScreens,
  ...legalScreens,
  ...notificationsScreens,
  ...paymentsScreens,
  ...settingsScreens,
};

/** Adds what clients and lawyers share to the `screens` of one role. */
export function ParticipantStack({ screens }) {
  return (
    <EncryptionGate signOutButton={<SignOutButton />}>
      <MessagingProvider>
        <CallProvider>
          <ConsultationSync />
          <ScreenStack screens={{ ...screens, ...SHARED_SCREENS }} />
        </CallProvider>
      </MessagingProvider>
    </EncryptionGate>
  );
}
