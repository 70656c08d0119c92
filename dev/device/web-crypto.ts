import type { Crypto, GcmParams } from "../../src/core/device/crypto";

const { subtle } = crypto;

/** The app never uses shared memory, which is all that WebCrypto's types exclude. */
const source = (bytes: Uint8Array) => bytes as Uint8Array<ArrayBuffer>;

async function derive(secret: Uint8Array, params: HkdfParams | Pbkdf2Params) {
  const key = await subtle.importKey(
    "raw",
    source(secret),
    params.name,
    false,
    ["deriveBits"],
  );
  return new Uint8Array(await subtle.deriveBits(params, key, 256));
}

async function gcm(
  direction: "encrypt" | "decrypt",
  input: Uint8Array,
  { key, nonce, associatedData }: GcmParams,
) {
  return new Uint8Array(
    await subtle[direction](
      {
        name: "AES-GCM",
        iv: source(nonce),
        additionalData: source(associatedData),
      },
      await subtle.importKey("raw", source(key), "AES-GCM", false, [direction]),
      source(input),
    ),
  );
}

export const webCrypto: Crypto = {
  randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
  randomUuid: () => crypto.randomUUID(),
  sha256: async (bytes) =>
    new Uint8Array(await subtle.digest("SHA-256", source(bytes))),
  hkdf: (key, info) =>
    derive(key, {
      name: "HKDF",
      hash: "SHA-256",
      salt: new Uint8Array(),
      info: source(info),
    }),
  pbkdf2: (password, salt, iterations) =>
    derive(password, {
      name: "PBKDF2",
      hash: "SHA-256",
      salt: source(salt),
      iterations,
    }),
  encrypt: (plaintext, params) => gcm("encrypt", plaintext, params),
  decrypt: (sealed, params) => gcm("decrypt", sealed, params).catch(() => null),
};
