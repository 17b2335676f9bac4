import { ResetPasswordScreen } from '../auth';
import { AccountScreen } from './screens/AccountScreen';
import { ChangeContactScreen } from './screens/ChangeContactScreen';
import { ChangeNameScreen } from './screens/ChangeNameScreen';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { DataExportScreen } from './screens/DataExportScreen';
import { DeclineConsentScreen } from './screens/DeclineConsentScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { DevicesScreen } from './screens/DevicesScreen';
import { OperatorScreen } from './screens/OperatorScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export { AppLockGate } from './components/AppLockGate';
export { SignOutButton } from './components/SignOutButton';

export const settingsTabs = { Settings: SettingsScreen };

export const settingsScreens = {
  Account: AccountScreen,
  ChangeContact: ChangeContactScreen,
  ChangeName: ChangeNameScreen,
  ChangePassword: ChangePasswordScreen,
  DataExport: DataExportScreen,
  DeclineConsent: DeclineConsentScreen,
  DeleteAccount: DeleteAccountScreen,
  Devices: DevicesScreen,
  Operator: OperatorScreen,
  ResetOwnPassword: ResetPasswordScreen,
};
