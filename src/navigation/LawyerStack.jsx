import {
  availabilityScreens,
  availabilityTabs,
} from '../features/availability';
import { consultationsTabs } from '../features/consultations';
import { dashboardTabs } from '../features/dashboard';
import { useUnreadTotal } from '../features/messaging';
import { profileScreens } from '../features/profile';
import { settingsTabs } from '../features/settings';
import { verificationScreens } from '../features/verification';
import { ParticipantStack } from './ParticipantStack';
import { ScreenTabs } from './ScreenTabs';

const TABS = {
  ...dashboardTabs,
  ...consultationsTabs,
  ...availabilityTabs,
  ...settingsTabs,
};

function LawyerTabs() {
  const unreadTotal = useUnreadTotal();
  return (
    <ScreenTabs screens={TABS} badgeCounts={{ Consultations: unreadTotal }} />
  );
}

const SCREENS = {
  Tabs: LawyerTabs,
  ...availabilityScreens,
  ...profileScreens,
  ...verificationScreens,
};

export function LawyerStack() {
  return <ParticipantStack screens={SCREENS} />;
}
