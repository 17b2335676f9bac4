import { CreateRecoveryCodeScreen } from './screens/CreateRecoveryCodeScreen';
import { EncryptionBackupScreen } from './screens/EncryptionBackupScreen';
import { RestoreEarlierKeyScreen } from './screens/RestoreEarlierKeyScreen';
import { SendKeyScreen } from './screens/SendKeyScreen';

export { EncryptionGate } from './components/EncryptionGate';
export { PeerKeyNotice } from './components/PeerKeyNotice';
export { SafetyNumberRow } from './components/SafetyNumberRow';
export { useBackupStatus } from './hooks/useBackupStatus';
export { useKeyring } from './hooks/useKeyring';
export { usePeerKey } from './hooks/usePeerKey';
export { usePeerKeyStore } from './hooks/usePeerKeyStore';
export { useRemoveDeviceKeys } from './hooks/useRemoveDeviceKeys';

export const encryptionScreens = {
  EncryptionBackup: EncryptionBackupScreen,
  CreateRecoveryCode: CreateRecoveryCodeScreen,
  RestoreEarlierKey: RestoreEarlierKeyScreen,
  SendKey: SendKeyScreen,
};
