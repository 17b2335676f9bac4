import { Appearance } from 'react-native';

import { appearance } from './appearance';

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'auto'],
])('sets themeMode=%s as colorScheme=%s', (themeMode, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearance.setThemeMode(themeMode);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
