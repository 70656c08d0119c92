import type QuickCrypto from "react-native-quick-crypto";
import type { Crypto } from "../../core/device/crypto";
import { joinBytes } from "../../core/storage/join-bytes";

type Library = Pick<
  typeof QuickCrypto,
  | "Buffer"
  | "createCipheriv"
  | "createDecipheriv"
  | "createHash"
  | "hkdfSync"
  | "pbkdf2"
  | "randomBytes"
  | "randomUUID"
>;

const CIPHER = "aes-256-gcm";
const KEY_BYTES = 32;
const TAG_BYTES = 16;
/** HKDF defines an empty salt as one hash length of zeros. */
const EMPTY_SALT = new Uint8Array(32);

/** A Buffer's `slice` shares memory, where callers expect a copy. */
const plain = (bytes: Uint8Array) =>
  new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export function createPhoneCrypto(library: Library): Crypto {
  const asBuffer = (bytes: Uint8Array) =>
    library.Buffer.from(
      bytes.buffer as ArrayBuffer,
      bytes.byteOffset,
      bytes.byteLength,
    );

  return {
    randomBytes: (count) => plain(library.randomBytes(count)),

    randomUuid: () => library.randomUUID(),

    sha256: async (bytes) =>
      plain(library.createHash("sha256").update(bytes).digest()),

    hkdf: async (key, info) =>
      new Uint8Array(
        library.hkdfSync("sha256", key, EMPTY_SALT, info, KEY_BYTES),
      ),

    // Only the callback form leaves the JavaScript thread.
    pbkdf2: (password, salt, iterations) =>
      new Promise((resolve, reject) =>
        library.pbkdf2(
          password,
          salt,
          iterations,
          KEY_BYTES,
          "sha256",
          (error, key) => (key ? resolve(plain(key)) : reject(error)),
        ),
      ),

    async encrypt(plaintext, { key, nonce, associatedData }) {
      const cipher = library.createCipheriv(CIPHER, key, nonce);
      cipher.setAAD(asBuffer(associatedData));
      return joinBytes([
        cipher.update(plaintext),
        cipher.final(),
        cipher.getAuthTag(),
      ]);
    },

    async decrypt(sealed, { key, nonce, associatedData }) {
      // The library would accept a tag as short as one byte.
      if (sealed.length < TAG_BYTES) return null;
      const decipher = library.createDecipheriv(CIPHER, key, nonce);
      decipher.setAAD(asBuffer(associatedData));
      decipher.setAuthTag(asBuffer(sealed.subarray(-TAG_BYTES)));
      const plaintext = decipher.update(sealed.subarray(0, -TAG_BYTES));
      try {
        decipher.final();
      } catch {
        return null;
      }
      return plain(plaintext);
    },
  };
}
