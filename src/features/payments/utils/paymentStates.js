import Check from 'lucide-react-native/icons/check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';

export const PAYMENT_STATE_STYLES = {
  authorized: { tone: 'warning', icon: Clock },
  capturing: { tone: 'warning', icon: Clock },
  captured: { tone: 'success', icon: Check },
  voiding: { tone: 'neutral', icon: Clock },
  voided: { tone: 'neutral', icon: CircleSlash },
  refunding: { tone: 'info', icon: Clock },
  refunded: { tone: 'info', icon: Undo2 },
};

const SETTLEMENT_STATES = {
  capture: 'capturing',
  void: 'voiding',
  refund: 'refunding',
};

/** Returns the key under `payments:states` that describes `payment`, which is null before the first attempt. */
export function getPaymentState(payment) {
  if (!PAYMENT_STATE_STYLES[payment?.status]) {
    return 'unpaid';
  }
  return SETTLEMENT_STATES[payment.pendingOperation] ?? payment.status;
}
