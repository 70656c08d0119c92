import { createCipheriv, createDecipheriv } from "node:crypto";
import { webCrypto } from "../../dev/device/web-crypto";
import type { Crypto } from "../../src/core/device/crypto";

const CIPHER = "aes-256-gcm";
const TAG_BYTES = 16;

/** Its ciphers run on the calling thread, as the phone's do. WebCrypto's copy each input. */
export const nodeCrypto: Crypto = {
  ...webCrypto,
  async encrypt(plaintext, { key, nonce, associatedData }) {
    const gcm = createCipheriv(CIPHER, key, nonce).setAAD(associatedData);
    return Buffer.concat([
      gcm.update(plaintext),
      gcm.final(),
      gcm.getAuthTag(),
    ]);
  },
  async decrypt(sealed, { key, nonce, associatedData }) {
    const gcm = createDecipheriv(CIPHER, key, nonce, {
      authTagLength: TAG_BYTES,
    });
    try {
      gcm.setAAD(associatedData).setAuthTag(sealed.subarray(-TAG_BYTES));
      const plaintext = gcm.update(sealed.subarray(0, -TAG_BYTES));
      gcm.final();
      return plaintext;
    } catch {
      return null;
    }
  },
};
