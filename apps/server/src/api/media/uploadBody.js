import { MEDIA_LIMITS } from "@twomorrow/rules";
import { sniffKind } from "#api/media/formats";
import { ApiError } from "#utils/errors";

const SNIFF_BYTES = 4100;

function checkByteCount(kind, byteCount) {
  const { maxBytes, sizeMessage } = MEDIA_LIMITS[kind];
  if (byteCount > maxBytes) throw new ApiError(413, "too_large", sizeMessage);
}

/** Iterates Node's `request` itself, because the web stream wrappers buffer large bodies. */
export async function* readRequestChunks(request) {
  try {
    // Destroying the request would close the socket before a refusal is sent.
    yield* request.iterator({ destroyOnReturn: false });
  } catch {
    throw new ApiError(400, "upload_interrupted", "The upload was cut short.");
  }
}

async function readFirstBytes(chunks) {
  let bytes = Buffer.alloc(0);
  while (bytes.length < SNIFF_BYTES) {
    const { done, value } = await chunks.next();
    if (done) break;
    bytes = Buffer.concat([bytes, value]);
  }
  return bytes;
}

/** Returns the sniffed `kind`, and the whole body as a `source` that enforces that kind's size limit. */
export async function inspectBody(chunks, declaredByteCount) {
  const firstBytes = await readFirstBytes(chunks);
  const kind = await sniffKind(firstBytes.subarray(0, SNIFF_BYTES));
  checkByteCount(kind, declaredByteCount);

  async function* readLimitedChunks() {
    yield firstBytes;
    let byteCount = firstBytes.length;
    for await (const chunk of chunks) {
      byteCount += chunk.length;
      checkByteCount(kind, byteCount);
      yield chunk;
    }
  }
  return { kind, source: readLimitedChunks() };
}
