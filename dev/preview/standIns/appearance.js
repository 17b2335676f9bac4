export const appearance = {
  setThemeMode(themeMode) {
    document.documentElement.style.colorScheme =
      themeMode === 'system' ? 'light dark' : themeMode;
  },
};
