import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

afterEach(async () => {
  jest.useRealTimers();
  await AsyncStorage.clear();
});

beforeEach(() => {
  onlineManager.setOnline(true);
});
