import { DashboardScreen } from './screens/DashboardScreen';

export const dashboardTabs = { Dashboard: DashboardScreen };
