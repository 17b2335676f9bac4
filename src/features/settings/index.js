export const settingsScreens = {};
export const settingsTabs = { Settings: () => null };
export const AppLockGate = ({ children }) => children;
