import { ConsentGate } from '../features/auth';
import { useUnreadTotal } from '../features/messaging';
import { ScreenTabs } from './ScreenTabs';

/**
 * The tabs of a client or lawyer. A new consent version replaces only the tabs,
 * so that it does not interrupt a call.
 */
export function ParticipantTabs({ screens }) {
  const unreadTotal = useUnreadTotal();

  return (
    <ConsentGate>
      <ScreenTabs
        screens={screens}
        badgeCounts={{ Consultations: unreadTotal }}
      />
    </ConsentGate>
  );
}
