import { Hono } from "hono";
import { except } from "hono/combine";
import { RESOURCE_ROUTES } from "#api/routes";
import { ApiError, createNotFoundError } from "#utils/errors";
import { getRouteLabel, parseJsonBody } from "#utils/request";

const NON_JSON_PATHS = ["/auth/token", "/events/import", "/media", "/media/*"];

function handleError(error, c) {
  if (error instanceof ApiError) return c.json(error, error.status);

  const route = getRouteLabel(c);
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
  app.post("*", except(NON_JSON_PATHS, parseJsonBody));
  app.on(["PUT", "PATCH", "DELETE"], "*", parseJsonBody);
  for (const routes of [...extraRoutes, ...RESOURCE_ROUTES])
    app.route("/", routes);
  app.notFound((c) => handleError(createNotFoundError(), c));
  app.onError(handleError);
  return app;
}
