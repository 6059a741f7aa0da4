import { createTextField } from "@twomorrow/rules";
import { Hono } from "hono";
import * as yup from "yup";
import { openMediaFile } from "#api/media/download";
import { respondWithFile } from "#api/media/fileResponse";
import { renderPoster, savePoster } from "#api/media/posters";
import { inspectBody, readRequestChunks } from "#api/media/uploadBody";
import { storeUpload } from "#api/media/uploads";
import { respondToWrite } from "#utils/coupleWrites";
import { requireCouple, requireSignedUrl } from "#utils/guards";
import { readBodyBytes, readIdParam, validateInput } from "#utils/request";

const uploadHeadersSchema = yup.object({
  idempotencyKey: createTextField(200),
});

export const mediaRoutes = new Hono()
  .post("/media", requireCouple, async (c) => {
    const { services, viewer } = c.var;
    const { idempotencyKey } = validateInput(uploadHeadersSchema, {
      idempotencyKey: c.req.header("Idempotency-Key") || undefined,
    });
    const declaredByteCount = Number(c.req.header("Content-Length") ?? 0);
    const chunks = readRequestChunks(c.env.incoming);
    try {
      const body = await inspectBody(chunks, declaredByteCount);
      return c.json(
        await storeUpload(services, viewer, { ...body, idempotencyKey }),
      );
    } finally {
      // Releases a partly read request, so that the HTTP server can discard the rest.
      await chunks.return();
    }
  })
  .post("/media/:key/poster", requireCouple, async (c) => {
    const key = readIdParam(c, "key");
    const poster = await renderPoster(await readBodyBytes(c));
    return respondToWrite(c, (tx, viewer) =>
      savePoster(c.var.services, tx, viewer, { ...poster, key }),
    );
  })
  .get("/media/:key/:fileName", requireSignedUrl, async (c) => {
    const file = await openMediaFile(c.var.services, c.var.viewer, {
      key: readIdParam(c, "key"),
      isThumbnail: c.req.param("fileName") === "thumbnail.jpg",
    });
    return respondWithFile(c, file);
  });
