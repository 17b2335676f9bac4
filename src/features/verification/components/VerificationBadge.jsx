import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components';

const APPEARANCES = {
  submitted: { tone: 'warning', icon: Clock },
  verified: { tone: 'success', icon: Check },
  approved: { tone: 'success', icon: Check },
  rejected: { tone: 'danger', icon: X },
  revoked: { tone: 'danger', icon: Ban },
};

/** `status` is an application's `verification` or a decision's `outcome`. */
export function VerificationBadge({ status }) {
  const { t } = useTranslation('verification');

  return <Badge label={t(`badges.${status}`)} {...APPEARANCES[status]} />;
}
