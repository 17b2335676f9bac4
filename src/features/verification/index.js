export const verificationScreens = {};
export const verifierScreens = {};
export const verificationTabs = { Queue: () => null, Decisions: () => null };
