export const callsScreens = {};
export const CallProvider = ({ children }) => children;
