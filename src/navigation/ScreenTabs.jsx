import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Scale from 'lucide-react-native/icons/scale';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { TabBar } from '../components';

const Tab = createBottomTabNavigator();
const TAB_ICONS = {
  Home: House,
  Lawyers: Scale,
  Consultations: CalendarDays,
  Dashboard: LayoutDashboard,
  Availability: CalendarClock,
  Queue: Inbox,
  Decisions: ClipboardCheck,
  Settings,
};

/** Bottom tabs of `screens`, a map from route name to component. `badgeCounts` has the same keys. */
export function ScreenTabs({ screens, badgeCounts = {} }) {
  const { t } = useTranslation('navigation');

  function getScreenOptions({ route }) {
    const TabIcon = TAB_ICONS[route.name];
    return {
      headerShown: false,
      title: t(route.name),
      tabBarBadge: badgeCounts[route.name],
      tabBarIcon: ({ color, size }) => (
        <TabIcon color={color} size={size} strokeWidth={1.8} />
      ),
    };
  }

  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={getScreenOptions}
    >
      {Object.entries(screens).map(([name, component]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
