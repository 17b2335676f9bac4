export const dashboardTabs = { Dashboard: () => null };
