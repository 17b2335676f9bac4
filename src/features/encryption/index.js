export { PeerKeyNotice } from './components/PeerKeyNotice';
export { SafetyNumberRow } from './components/SafetyNumberRow';
export { useBackupStatus } from './hooks/useBackupStatus';
export { useKeyring } from './hooks/useKeyring';
export { usePeerKey } from './hooks/usePeerKey';
export { usePeerKeyStore } from './hooks/usePeerKeyStore';
export { useRemoveDeviceKeys } from './hooks/useRemoveDeviceKeys';

export const encryptionScreens = {};
export const EncryptionGate = ({ children }) => children;
