const BROWSER_PERMISSION_NAMES = {
  microphone: "microphone",
  location: "geolocation",
};

// The camera and the library are a file chooser here, which needs no permission.
async function getState(name) {
  if (!(name in BROWSER_PERMISSION_NAMES)) return "granted";
  const status = await navigator.permissions.query({
    name: BROWSER_PERMISSION_NAMES[name],
  });
  return status.state;
}

export const permissions = {
  async get(name) {
    const state = await getState(name);
    return { granted: state === "granted", canAskAgain: state === "prompt" };
  },
  // The browser prompts by itself on first use.
  request: async (name) => ({ granted: (await getState(name)) !== "denied" }),
};
