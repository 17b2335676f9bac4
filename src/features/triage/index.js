export const triageScreens = {};
