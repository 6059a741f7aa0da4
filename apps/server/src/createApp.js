import { Hono } from "hono";
import { except } from "hono/combine";
import { routePath } from "hono/route";
import { RESOURCE_ROUTES } from "#api/routes";
import { ApiError, createNotFoundError } from "#utils/errors";
import { limitBodySize } from "#utils/request";

const MAX_BODY_BYTES = 256 * 1024;
const PATHS_WITH_OWN_SIZE_LIMIT = ["/media", "/events/import"];

function handleError(error, c) {
  if (error instanceof ApiError) return c.json(error, error.status);

  // The route pattern stands in for the URL, whose query can hold a search.
  const route = `${c.req.method} ${routePath(c)}`;
  c.var.services.logger.error({ err: error, route }, "request failed");
  const message = "Something went wrong on our side. Please try again.";
  return c.json(new ApiError(500, "server_error", message), 500);
}

/** `services` holds db, keyring, clock, mailer, mediaStore, logger, publicUrl and trustedProxyCount. */
export function createApp(services, extraRoutes = []) {
  const app = new Hono();
  app.use((c, next) => {
    c.set("services", services);
    c.set("db", services.db);
    c.env.outgoing.setHeader("Cache-Control", "no-store");
    c.env.outgoing.setHeader("X-Content-Type-Options", "nosniff");
    return next();
  });
  app.on(
    ["POST", "PUT", "PATCH", "DELETE"],
    "*",
    except(
      PATHS_WITH_OWN_SIZE_LIMIT,
      limitBodySize(
        MAX_BODY_BYTES,
        "That’s too much to send at once (over 256 KB).",
      ),
    ),
  );
  for (const routes of [...extraRoutes, ...RESOURCE_ROUTES])
    app.route("/", routes);
  app.notFound((c) => handleError(createNotFoundError(), c));
  app.onError(handleError);
  return app;
}
