import { bookingScreens } from '../features/booking';
import { consultationsTabs } from '../features/consultations';
import { homeTabs } from '../features/home';
import {
  lawyerDirectoryScreens,
  lawyerDirectoryTabs,
} from '../features/lawyerDirectory';
import { settingsTabs } from '../features/settings';
import { triageScreens } from '../features/triage';
import { ParticipantStack } from './ParticipantStack';
import { ParticipantTabs } from './ParticipantTabs';

const TABS = {
  ...homeTabs,
  ...lawyerDirectoryTabs,
  ...consultationsTabs,
  ...settingsTabs,
};

function ClientTabs() {
  return <ParticipantTabs screens={TABS} />;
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
