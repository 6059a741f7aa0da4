/** A PushService that logs, and fires a reminder as soon as it is scheduled. */
export function createPush(phoneName) {
  const listeners = new Set();
  return {
    async register() {
      console.info("[push] registered");
      return { granted: true, token: `dev-push-token-${phoneName}` };
    },
    async schedule(time) {
      console.info(`[push] daily reminder: ${time ?? "off"}`);
      if (time) listeners.forEach((listener) => listener({ wasTapped: false }));
      return true;
    },
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
