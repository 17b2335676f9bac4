import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import Send from 'lucide-react-native/icons/send';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';

export const KIND_STYLES = {
  request_sent: { icon: Send, tone: 'info' },
  request_received: { icon: Inbox, tone: 'accent' },
  rescheduled: { icon: CalendarClock, tone: 'warning' },
  confirmed: { icon: CalendarCheck, tone: 'success' },
  declined: { icon: CalendarX, tone: 'danger' },
  started: { icon: CirclePlay, tone: 'info' },
  completed: { icon: CircleCheck, tone: 'success' },
  cancelled: { icon: CalendarX, tone: 'danger' },
  expired: { icon: Hourglass, tone: 'neutral' },
  hold_ended: { icon: Hourglass, tone: 'neutral' },
  call_missed: { icon: PhoneMissed, tone: 'danger' },
  payment_refunded: { icon: Undo2, tone: 'info' },
  reminder_24_hours: { icon: AlarmClock, tone: 'accent' },
  reminder_15_minutes: { icon: AlarmClock, tone: 'accent' },
  message_received: { icon: MessageCircle, tone: 'info' },
  verification_approved: { icon: BadgeCheck, tone: 'success' },
  verification_rejected: { icon: ShieldAlert, tone: 'danger' },
  verification_revoked: { icon: ShieldAlert, tone: 'danger' },
};
