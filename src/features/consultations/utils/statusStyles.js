import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import Radio from 'lucide-react-native/icons/radio';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';

export const STATUS_STYLES = {
  payment_pending: { tone: 'warning', icon: Wallet },
  pending_confirmation: { tone: 'warning', icon: Clock },
  confirmed: { tone: 'success', icon: Check },
  in_progress: { tone: 'info', icon: Radio },
  completed: { tone: 'accent', icon: CheckCheck },
  declined: { tone: 'danger', icon: X },
  cancelled: { tone: 'neutral', icon: Ban },
  expired: { tone: 'neutral', icon: TimerOff },
};
