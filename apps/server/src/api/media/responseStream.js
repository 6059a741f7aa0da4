import { getRouteLabel } from "#utils/request";

/**
 * A response body that reads the async iterable `chunks` as fast as the client does. The status
 * is already sent when `chunks` throws, so only a broken connection tells the client of it.
 */
export function createResponseStream(c, chunks) {
  const route = getRouteLabel(c);

  async function* forwardChunks() {
    try {
      yield* chunks;
    } catch (err) {
      // Not rethrown: the HTTP adapter would print the error's message, bypassing the logger.
      c.var.services.logger.warn({ err, route }, "response stream aborted");
      c.env.outgoing.destroy();
    }
  }
  return ReadableStream.from(forwardChunks());
}
