export const homeTabs = { Home: () => null };
