import {
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

export const haptics = {
  notifySuccess: () => notificationAsync(NotificationFeedbackType.Success),
  notifyError: () => notificationAsync(NotificationFeedbackType.Error),
  notifySelection: () => selectionAsync(),
};
