export const availabilityScreens = {};
export const availabilityTabs = { Availability: () => null };
