import { format } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { cleanup } from '@testing-library/react-native/pure';

const loggedErrors = [];

// React catches some errors that it logs, so they are thrown after the test.
console.error = (...values) => loggedErrors.push(new Error(format(...values)));

beforeEach(() => {
  onlineManager.setOnline(true);
});

afterEach(async () => {
  // The automatic cleanup yields to the event loop first, where a due timer
  // would update the mounted components outside act().
  await cleanup();
  jest.useRealTimers();
  await AsyncStorage.clear();
});

afterEach(() => {
  const [firstError] = loggedErrors.splice(0);
  if (firstError) {
    throw firstError;
  }
});
