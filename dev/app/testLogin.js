import { createApiClient } from "@twomorrow/mobile/utils/apiClient";
import { fetchTokenOwner } from "@twomorrow/mobile/utils/signIn";
import { writeSession } from "@twomorrow/mobile/utils/storedSession";

const HAS_SIGNED_IN_KEY = "hasSignedIn";

/** Signs a phone in as `email` on its first launch only, so that a sign-out survives a reload. */
export async function signInOnce({
  serverUrl,
  email,
  secureStorage,
  devStorage,
}) {
  if (await devStorage.getItem(HAS_SIGNED_IN_KEY)) return;
  const api = createApiClient({ serverUrl });
  const { token } = (await api.post("/dev/login", { email })).data;
  const me = await fetchTokenOwner(serverUrl, token);
  await writeSession(secureStorage, { token, userId: me.id });
  await devStorage.setItem(HAS_SIGNED_IN_KEY, "true");
}
