import {
  createConflictError,
  createSessionError,
  createUnpairedError,
} from "#utils/errors";
import { verifySignedUrl } from "#utils/signedUrls";
import { loadViewerBySessionId, loadViewerByToken } from "#utils/viewer";

function authenticateRequest(c) {
  const token = c.req.header("Authorization")?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) throw createSessionError();
  return loadViewerByToken(c.var.services, token);
}

/** Sets `c.var.viewer` for any signed-in user. */
export async function requireSession(c, next) {
  c.set("viewer", await authenticateRequest(c));
  await next();
}

/** Sets `c.var.viewer` for a paired user, and refuses a write queued for another couple. */
export async function requireCouple(c, next) {
  const viewer = await authenticateRequest(c);
  if (!viewer.couple) throw createUnpairedError();

  const expectedCoupleId = c.req.header("X-Couple-Id");
  if (expectedCoupleId && expectedCoupleId !== viewer.couple.id) {
    throw createConflictError(
      "couple_changed",
      "This was written in an earlier pairing, so it wasn’t sent.",
    );
  }
  c.set("viewer", viewer);
  await next();
}

/** Sets `c.var.viewer`, as they are now, for a URL made by `viewer.signUrl`. */
export async function requireSignedUrl(c, next) {
  const { services } = c.var;
  const sessionId = verifySignedUrl(services, c.req.path, c.req.query());
  c.set("viewer", await loadViewerBySessionId(services, sessionId));
  await next();
}
