import { signInVerifiedEmail } from "@twomorrow/server/api/auth/signIn";
import { createApiClient } from "./apiClient.js";

/** Signs in without a mailed code, saves `profile`, and returns an API client with `id` and `email`. */
export async function signInUser(server, { email, ...profile }) {
  const token = await signInVerifiedEmail(server.services, { email });
  const client = createApiClient(server.url, token);
  const { id, name } = await client.patch("/me", profile);
  return { ...client, id, name, email };
}

export async function pairUsers(inviter, joiner) {
  const { code } = await inviter.post("/couple/invite");
  const { coupleId } = await joiner.post("/couple/join", { code });
  return coupleId;
}
