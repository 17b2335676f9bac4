export const lawyerDirectoryScreens = {};
export const lawyerDirectoryTabs = { Lawyers: () => null };
