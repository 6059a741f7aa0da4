/** Logs instead of vibrating: Chromium reports an error for `navigator.vibrate` before the first tap. */
export const haptics = {
  playSelection: () => console.info("[haptics] selection"),
  playSuccess: () => console.info("[haptics] success"),
};
