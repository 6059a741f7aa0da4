import { joinSchema } from "@twomorrow/rules";
import * as Linking from "expo-linking";

export function createInviteMessage(code) {
  const url = Linking.createURL("join", { queryParams: { invite: code } });
  return `Join me on Twomorrow. My code is ${code}, or open ${url}`;
}

/** Returns the invite code in `url`, or null if it holds no well-formed one. */
function parseInviteCode(url) {
  const values = { code: url?.match(/[?&]invite=([\w-]+)/)?.[1] };
  return joinSchema.isValidSync(values) ? joinSchema.cast(values).code : null;
}

/** Calls `listener(code)` for the invite link that last opened the app, and for each later one. */
export function subscribeToInviteLinks(listener) {
  function handleLink({ url }) {
    const code = parseInviteCode(url);
    if (!code) return;
    // Otherwise the used link would be offered again after an unpairing.
    Linking.clearInitialURL();
    listener(code);
  }

  handleLink({ url: Linking.getLinkingURL() });
  const subscription = Linking.addEventListener("url", handleLink);
  return () => subscription.remove();
}
