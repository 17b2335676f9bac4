import { AvailabilityScreen } from './screens/AvailabilityScreen';

export { useAvailabilityQuery } from './hooks/useAvailability';

export const availabilityTabs = { Availability: AvailabilityScreen };
