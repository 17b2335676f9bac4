import { NotificationPreferencesScreen } from './screens/NotificationPreferencesScreen';
import { NotificationsScreen } from './screens/NotificationsScreen';

export { NotificationsButton } from './components/NotificationsButton';
export {
  useCancelLocalReminders,
  useLocalReminders,
} from './hooks/useLocalReminders';
export { MAX_SCHEDULED_REMINDER_COUNT } from './utils/buildReminders';

export const notificationsScreens = {
  Notifications: NotificationsScreen,
  NotificationPreferences: NotificationPreferencesScreen,
};
