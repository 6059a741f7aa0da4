import parseRange from "range-parser";
import { createResponseStream } from "#api/media/responseStream";
import { ApiError } from "#utils/errors";

const UNSATISFIABLE_RANGE = -1;
// A URL is reissued daily, and its content never changes.
const CACHE_CONTROL = "private, max-age=86400, immutable";

/** Returns the inclusive range to send. As HTTP allows, a malformed or multiple range is ignored. */
function readRange(c, size) {
  const header = c.req.header("Range");
  if (!header?.startsWith("bytes=")) return undefined;
  const ranges = parseRange(size, header, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    c.header("Content-Range", `bytes */${size}`);
    throw new ApiError(416, "invalid_range", `The file has ${size} bytes.`);
  }
  return ranges.length === 1 ? ranges[0] : undefined;
}

export function respondWithFile(c, file) {
  const range = readRange(c, file.size);
  const { start, end } = range ?? { start: 0, end: file.size - 1 };
  const body = createResponseStream(c, file.streamBytes(start, end + 1));
  return c.body(body, range ? 206 : 200, {
    "Accept-Ranges": "bytes",
    "Cache-Control": CACHE_CONTROL,
    "Content-Length": String(end - start + 1),
    "Content-Type": file.mimeType,
    ...(range && { "Content-Range": `bytes ${start}-${end}/${file.size}` }),
  });
}
