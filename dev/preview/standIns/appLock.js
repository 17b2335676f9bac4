/** A confirmation dialog stands in for the biometric prompt. */
export const appLock = {
  isAvailable: async () => true,
  authenticate: async promptMessage => window.confirm(promptMessage),
  hideFromAppSwitcher: async () => {},
  showInAppSwitcher: async () => {},
};
