export const bookingScreens = {};
