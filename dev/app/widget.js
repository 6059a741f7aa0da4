/** A browser has no home screen. `dispatchEvent(new Event("widgettap"))` stands in for a tap. */
export const widget = {
  update: async () => console.info("[widget] updated"),
  clear: async () => console.info("[widget] cleared"),
  onTap(listener) {
    addEventListener("widgettap", listener);
    return () => removeEventListener("widgettap", listener);
  },
};
