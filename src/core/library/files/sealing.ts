import type { Device } from "../../device/device";
import { joinBytes } from "../../storage/join-bytes";
import type { ImageDetails } from "../records";

/**
 * A sealed file is its header, a 12-byte nonce, and AES-256-GCM of: the origin's
 * length (4 bytes, big-endian), the origin as JSON, the JPEG. The header is the
 * associated data: "MACI", the format version, the kind, and the image's UUID
 * in 36 ASCII characters.
 */
const MAGIC = [0x4d, 0x41, 0x43, 0x49];
const FORMAT_VERSION = 1;
const KINDS = { original: 0, thumbnail: 1 };
const ID_START = 6;
const NONCE_START = ID_START + 36;
const BODY_START = NONCE_START + 12;

type SealedKind = keyof typeof KINDS;

/** Whose photo it was when sealed, so that it can be filed again if its row is lost. */
export interface Origin {
  readonly patientId: string;
  readonly patientLabel: string;
  readonly lesionId: string | null;
  readonly details: ImageDetails;
}

export interface Unsealed {
  readonly id: string;
  /** A thumbnail has none. */
  readonly origin: Origin | null;
  readonly jpeg: Uint8Array;
}

export interface Sealer {
  /** The file, in parts. */
  seal(kind: SealedKind, content: Unsealed): Promise<Uint8Array[]>;
  /** Null when the file is damaged, of another kind or under another key. */
  unseal(kind: SealedKind, file: Uint8Array): Promise<Unsealed | null>;
}

export function createSealer(
  { crypto, encoding }: Pick<Device, "crypto" | "encoding">,
  key: Uint8Array,
): Sealer {
  const prefixOf = (kind: SealedKind) =>
    Uint8Array.of(...MAGIC, FORMAT_VERSION, KINDS[kind]);

  return {
    async seal(kind, { id, origin, jpeg }) {
      const header = joinBytes([prefixOf(kind), encoding.toUtf8(id)]);
      if (header.length !== NONCE_START)
        throw new Error("An image id is a UUID");
      const nonce = crypto.randomBytes(12);
      const originJson = encoding.toUtf8(JSON.stringify(origin));
      const body = joinBytes([new Uint8Array(4), originJson, jpeg]);
      new DataView(body.buffer).setUint32(0, originJson.length);
      return [
        header,
        nonce,
        await crypto.encrypt(body, { key, nonce, associatedData: header }),
      ];
    },

    async unseal(kind, file) {
      if (file.length <= BODY_START) return null;
      if (prefixOf(kind).some((byte, at) => file[at] !== byte)) return null;
      const body = await crypto.decrypt(file.subarray(BODY_START), {
        key,
        nonce: file.subarray(NONCE_START, BODY_START),
        associatedData: file.subarray(0, NONCE_START),
      });
      if (body === null) return null;
      const jpegStart =
        4 + new DataView(body.buffer, body.byteOffset).getUint32(0);
      return {
        id: encoding.fromUtf8(file.subarray(ID_START, NONCE_START)),
        origin: JSON.parse(encoding.fromUtf8(body.subarray(4, jpegStart))),
        jpeg: body.subarray(jpegStart),
      };
    },
  };
}
