import { NotificationPreferencesScreen } from './screens/NotificationPreferencesScreen';
import { NotificationsScreen } from './screens/NotificationsScreen';

export { NotificationsButton } from './components/NotificationsButton';
export {
  useCancelLocalReminders,
  useLocalReminders,
} from './hooks/useLocalReminders';

export const notificationsScreens = {
  Notifications: NotificationsScreen,
  NotificationPreferences: NotificationPreferencesScreen,
};
