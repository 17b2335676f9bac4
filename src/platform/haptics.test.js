import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics');

describe('haptics', () => {
  it.each([
    ['notifySuccess', NotificationFeedbackType.Success],
    ['notifyError', NotificationFeedbackType.Error],
  ])('%s plays the %s pattern', (method, expectedType) => {
    haptics[method]();

    expect(notificationAsync).toHaveBeenLastCalledWith(expectedType);
  });
});
