export const paymentsScreens = {};
