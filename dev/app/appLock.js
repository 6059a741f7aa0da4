/** The browser's confirm dialog stands in for Face ID and the passcode. */
export const appLock = {
  isAvailable: async () => true,
  authenticate: async () => confirm("Unlock Twomorrow?"),
};
