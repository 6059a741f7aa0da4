import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  randomBytes,
} from "node:crypto";
import { LRUCache } from "lru-cache";

const ALGORITHM = "aes-256-gcm";
const KEY_BYTES = 32;
// Without padding, the sealed length alone would tell true from false.
const MIN_JSON_LENGTH = 16;
export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;

/** Returns the ciphertext followed by its tag. Never repeat a `nonce` under one `key`. */
export function encryptBytes(key, nonce, plaintext) {
  const cipher = createCipheriv(ALGORITHM, key, nonce);
  return Buffer.concat([
    cipher.update(plaintext),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
}

export function decryptBytes(key, nonce, ciphertextWithTag) {
  const decipher = createDecipheriv(ALGORITHM, key, nonce, {
    authTagLength: TAG_BYTES,
  });
  decipher.setAuthTag(ciphertextWithTag.subarray(-TAG_BYTES));
  const plaintext = decipher.update(ciphertextWithTag.subarray(0, -TAG_BYTES));
  decipher.final();
  return plaintext;
}

/** Seals any JSON value. `null` and `undefined` pass through, for nullable and unchanged columns. */
export function createSealer(key) {
  return {
    seal(value) {
      if (value === null || value === undefined) return value;
      const nonce = randomBytes(NONCE_BYTES);
      const plaintext = Buffer.from(
        JSON.stringify(value).padEnd(MIN_JSON_LENGTH),
      );
      const box = Buffer.concat([nonce, encryptBytes(key, nonce, plaintext)]);
      return box.toString("base64");
    },

    unseal(sealedValue) {
      if (sealedValue === null || sealedValue === undefined) return sealedValue;
      const box = Buffer.from(sealedValue, "base64");
      const nonce = box.subarray(0, NONCE_BYTES);
      return JSON.parse(decryptBytes(key, nonce, box.subarray(NONCE_BYTES)));
    },

    deriveKey(purpose) {
      return Buffer.from(hkdfSync("sha256", key, "", purpose, KEY_BYTES));
    },
  };
}

/** Everything that is derived from `secretKey`, the SECRET_KEY setting in hex. */
export function createKeyring(secretKey) {
  const serverSealer = createSealer(Buffer.from(secretKey, "hex"));
  const hmacKey = serverSealer.deriveKey("hmac");
  const coupleSealers = new LRUCache({
    max: 10_000,
    memoMethod: (wrappedKey) =>
      createSealer(Buffer.from(serverSealer.unseal(wrappedKey), "base64")),
  });

  return {
    serverSealer,
    createWrappedKey: () =>
      serverSealer.seal(randomBytes(KEY_BYTES).toString("base64")),
    getCoupleSealer: (wrappedKey) => coupleSealers.memo(wrappedKey),
    computeHmac: (text) =>
      createHmac("sha256", hmacKey).update(text).digest("base64url"),
  };
}
