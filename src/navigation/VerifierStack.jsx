import { legalScreens } from '../features/auth';
import { settingsScreens, settingsTabs } from '../features/settings';
import { verificationTabs, verifierScreens } from '../features/verification';
import { ScreenStack } from './ScreenStack';
import { ScreenTabs } from './ScreenTabs';

const TABS = { ...verificationTabs, ...settingsTabs };

function VerifierTabs() {
  return <ScreenTabs screens={TABS} />;
}

const SCREENS = {
  Tabs: VerifierTabs,
  ...legalScreens,
  ...settingsScreens,
  ...verifierScreens,
};

export function VerifierStack() {
  return <ScreenStack screens={SCREENS} />;
}
