// A sealed file is a random salt followed by AES-256-GCM chunks, so any range can be read alone.
import { randomBytes } from "node:crypto";
import {
  decryptBytes,
  encryptBytes,
  NONCE_BYTES,
  TAG_BYTES,
} from "#utils/sealing";

const SALT_BYTES = 16;
const CHUNK_BYTES = 64 * 1024;
const SEALED_CHUNK_BYTES = CHUNK_BYTES + TAG_BYTES;
const CHUNKS_PER_READ = 4;

// The salt gives each write a key of its own, which makes counter nonces safe.
function deriveFileKey(sealer, name, salt) {
  return sealer.deriveKey(`file ${name} ${salt.toString("hex")}`);
}

// Marking the last chunk makes a truncated file fail authentication.
function buildNonce(chunkIndex, isLast) {
  const nonce = Buffer.alloc(NONCE_BYTES);
  nonce.writeUInt32BE(chunkIndex);
  nonce[NONCE_BYTES - 1] = Number(isLast);
  return nonce;
}

async function* sealChunks(sealer, name, source) {
  const salt = randomBytes(SALT_BYTES);
  const key = deriveFileKey(sealer, name, salt);
  yield salt;

  const chunk = Buffer.alloc(CHUNK_BYTES);
  let chunkIndex = 0;
  let length = 0;
  for await (const bytes of source) {
    for (let offset = 0; offset < bytes.length;) {
      if (length === CHUNK_BYTES) {
        yield encryptBytes(key, buildNonce(chunkIndex, false), chunk);
        chunkIndex += 1;
        length = 0;
      }
      const copiedByteCount = bytes.copy(chunk, length, offset);
      length += copiedByteCount;
      offset += copiedByteCount;
    }
  }
  const lastChunk = chunk.subarray(0, length);
  yield encryptBytes(key, buildNonce(chunkIndex, true), lastChunk);
}

/** `source` is a sync or async iterable of Buffers. Only ciphertext reaches `store`. */
export function writeSealedFile(store, sealer, name, source) {
  return store.write(name, sealChunks(sealer, name, source));
}

/** Returns the plaintext's `size` and readers of the bytes from `start` up to, not including, `end`. */
export async function openSealedFile(store, sealer, name) {
  const [storedSize, salt] = await Promise.all([
    store.getSize(name),
    store.read(name, 0, SALT_BYTES),
  ]);
  const key = deriveFileKey(sealer, name, salt);
  const chunkCount = Math.ceil((storedSize - SALT_BYTES) / SEALED_CHUNK_BYTES);
  const size = storedSize - SALT_BYTES - chunkCount * TAG_BYTES;
  const lastChunkSize = size - (chunkCount - 1) * CHUNK_BYTES;
  if (size <= 0 || lastChunkSize <= 0) {
    throw new Error(`Sealed file ${name} is truncated at ${storedSize} bytes.`);
  }

  async function* readChunks(startIndex, endIndex) {
    let sealedBytes = Buffer.alloc(0);
    for (let index = startIndex; index < endIndex; index += 1) {
      if (sealedBytes.length === 0) {
        sealedBytes = await store.read(
          name,
          SALT_BYTES + index * SEALED_CHUNK_BYTES,
          Math.min(CHUNKS_PER_READ, endIndex - index) * SEALED_CHUNK_BYTES,
        );
      }
      const nonce = buildNonce(index, index === chunkCount - 1);
      yield decryptBytes(
        key,
        nonce,
        sealedBytes.subarray(0, SEALED_CHUNK_BYTES),
      );
      sealedBytes = sealedBytes.subarray(SEALED_CHUNK_BYTES);
    }
  }

  async function* streamBytes(start = 0, end = size) {
    const startIndex = Math.floor(start / CHUNK_BYTES);
    let offset = startIndex * CHUNK_BYTES;
    for await (const chunk of readChunks(
      startIndex,
      Math.ceil(end / CHUNK_BYTES),
    )) {
      yield chunk.subarray(Math.max(0, start - offset), end - offset);
      offset += CHUNK_BYTES;
    }
  }

  async function readBytes() {
    const bytes = Buffer.allocUnsafe(size);
    let offset = 0;
    for await (const chunk of streamBytes())
      offset += chunk.copy(bytes, offset);
    return bytes;
  }

  return { size, streamBytes, readBytes };
}
