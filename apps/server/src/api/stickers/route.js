import { Hono } from "hono";
import { ensureRollover } from "#api/days/rollover";
import { listStickers, markStickerSeen } from "#api/stickers/stickers";
import { respondToWrite } from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";

export const stickerRoutes = new Hono()
  .get("/stickers", requireCouple, async (c) => {
    const viewer = await ensureRollover(c.var.db, c.var.viewer);
    return c.json({ stickers: await listStickers(c.var.db, viewer) });
  })
  .put("/stickers/:code/seen", requireCouple, (c) => {
    const code = c.req.param("code");
    return respondToWrite(c, (tx, viewer) => markStickerSeen(tx, viewer, code));
  });
