import { createIdField, MINUTE_MS } from "@twomorrow/rules";
import { Hono } from "hono";
import * as yup from "yup";
import { loadFormerCoupleViewer } from "#api/couple/formerCouples";
import { streamArchive } from "#api/export/archive";
import { trackDownload } from "#api/export/downloads";
import { createResponseStream } from "#api/media/responseStream";
import { createNotFoundError, createUnpairedError } from "#utils/errors";
import { requireSession, requireSignedUrl } from "#utils/guards";
import { readBody } from "#utils/request";
import { getLocalDate } from "#utils/timeZones";

const LINK_LIFETIME_MS = 10 * MINUTE_MS;

const exportSchema = yup.object({ coupleId: createIdField() });

/** Without `coupleId`: the current couple, or else the most recent former one. */
async function resolveExport({ services, viewer }, coupleId) {
  if (viewer.couple && (coupleId ?? viewer.couple.id) === viewer.couple.id) {
    return { viewer, scope: "shared" };
  }
  const formerViewer = await loadFormerCoupleViewer(services, viewer, coupleId);
  if (formerViewer) return { viewer: formerViewer, scope: "own" };
  throw coupleId ? createNotFoundError() : createUnpairedError();
}

export const exportRoutes = new Hono()
  .post("/export", requireSession, async (c) => {
    const { coupleId } = readBody(c, exportSchema);
    const { viewer, scope } = await resolveExport(c.var, coupleId);
    const expiresAt = new Date(viewer.now.getTime() + LINK_LIFETIME_MS);
    const path = `/export/${viewer.couple.id}/${scope}`;
    return c.json({ url: viewer.signUrl(path, expiresAt) });
  })
  .get("/export/:coupleId/:scope", requireSignedUrl, async (c) => {
    const { viewer, scope } = await resolveExport(
      c.var,
      c.req.param("coupleId"),
    );
    // A link that was made before an unpairing stops working with it.
    if (scope !== c.req.param("scope")) throw createNotFoundError();

    const { services } = c.var;
    const archive = streamArchive(services, viewer, {
      ownOnly: scope === "own",
    });
    const fileName = `twomorrow-${getLocalDate(viewer.now, viewer.user.tz)}.zip`;
    const body = createResponseStream(
      c,
      trackDownload(services, viewer, archive),
    );
    return c.body(body, 200, {
      "Content-Type": "application/zip",
      "Content-Disposition": `attachment; filename="${fileName}"`,
    });
  });
