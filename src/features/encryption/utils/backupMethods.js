import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';

export const BACKUP_METHOD_ICONS = { code: KeyRound, passkey: Fingerprint };
