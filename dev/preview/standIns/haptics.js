export const haptics = {
  notifySuccess: async () => {},
  notifyError: async () => {},
  notifySelection: async () => {},
};
