import { bookingScreens } from '../features/booking';
import { consultationsTabs } from '../features/consultations';
import { homeTabs } from '../features/home';
import {
  lawyerDirectoryScreens,
  lawyerDirectoryTabs,
} from '../features/lawyerDirectory';
import { useUnreadTotal } from '../features/messaging';
import { settingsTabs } from '../features/settings';
import { triageScreens } from '../features/triage';
import { ParticipantStack } from './ParticipantStack';
import { ScreenTabs } from './ScreenTabs';

const TABS = {
  ...homeTabs,
  ...lawyerDirectoryTabs,
  ...consultationsTabs,
  ...settingsTabs,
};

function ClientTabs() {
  const unreadTotal = useUnreadTotal();
  return (
    <ScreenTabs screens={TABS} badgeCounts={{ Consultations: unreadTotal }} />
  );
}

const SCREENS = {
  Tabs: ClientTabs,
  ...bookingScreens,
  ...lawyerDirectoryScreens,
  ...triageScreens,
};

export function ClientStack() {
  return <ParticipantStack screens={SCREENS} />;
}
