import { availabilityTabs } from '../features/availability';
import { consultationsTabs } from '../features/consultations';
import { dashboardTabs } from '../features/dashboard';
import { profileScreens } from '../features/profile';
import { settingsTabs } from '../features/settings';
import { verificationScreens } from '../features/verification';
import { ParticipantStack } from './ParticipantStack';
import { ParticipantTabs } from './ParticipantTabs';

const TABS = {
  ...dashboardTabs,
  ...consultationsTabs,
  ...availabilityTabs,
  ...settingsTabs,
};

function LawyerTabs() {
  return <ParticipantTabs screens={TABS} />;
}

const SCREENS = {
  Tabs: LawyerTabs,
  ...profileScreens,
  ...verificationScreens,
};

export function LawyerStack() {
  return <ParticipantStack screens={SCREENS} />;
}
