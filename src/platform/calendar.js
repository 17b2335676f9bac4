// The main entry point has no event form that opens without calendar access.
import {
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

function requiresPermission() {
  return (
    Platform.OS === 'ios' &&
    parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION
  );
}

export const calendar = {
  /**
   * Opens the system's form for a new event, which the user saves or cancels.
   *
   * @param {{ title: string, notes: string, startDate: Date, endDate: Date }} event
   * @returns {Promise<boolean>} False when calendar permission is required and denied.
   */
  async openEventForm(event) {
    if (
      requiresPermission() &&
      !(await requestCalendarPermissionsAsync()).granted
    ) {
      return false;
    }
    await createEventInCalendarAsync(event);
    return true;
  },
};
