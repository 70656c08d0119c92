import { zipSync } from "fflate";
import {
  createCipheriv,
  createHash,
  pbkdf2Sync,
  randomBytes,
} from "node:crypto";
import { aLesion, anImage, aPatient, somePhotoBytes } from "./builders";

export const PASSWORD = "abcd1234";

export const sha256 = (bytes: Uint8Array) =>
  createHash("sha256").update(bytes).digest("hex");

/** Seals ZIPs as docs/export-format.md says, with none of the app's code. */
export function sealZips(
  zips: Uint8Array[],
  { recordBytes = 2 ** 20, iterations = 1 } = {},
) {
  const [salt, nonce] = [randomBytes(16), randomBytes(12)];
  const header = Buffer.concat([Buffer.from("SKX1\x01"), salt, nonce]);
  const key = pbkdf2Sync(PASSWORD, salt, iterations, 32, "sha256");
  const records: Buffer[] = [];
  for (const [index, zip] of zips.entries()) {
    for (let at = 0; at < zip.length; at += recordBytes) {
      const plain = zip.subarray(at, at + recordBytes);
      const prefix = Buffer.alloc(5);
      if (at + recordBytes >= zip.length)
        prefix[0] = index < zips.length - 1 ? 1 : 2;
      prefix.writeUInt32BE(plain.length, 1);
      const own = BigInt(`0x${nonce.toString("hex")}`) ^ BigInt(records.length);
      const iv = Buffer.from(own.toString(16).padStart(24, "0"), "hex");
      const cipher = createCipheriv("aes-256-gcm", key, iv);
      cipher.setAAD(Buffer.concat([header, prefix]));
      records.push(
        Buffer.concat([
          prefix,
          cipher.update(plain),
          cipher.final(),
          cipher.getAuthTag(),
        ]),
      );
    }
  }
  return { header, records, file: Buffer.concat([header, ...records]) };
}

/** A sound manifest and its photos, for a test to spoil. */
export function draftExport(imageCount = 2) {
  const patient = aPatient({ lastLesionNumber: 1 });
  const lesion = aLesion(patient);
  const photos = {};
  const images = Array.from({ length: imageCount }, () => {
    const jpeg = somePhotoBytes();
    const { filePath, exported, ...image } = anImage(lesion, {
      sha256: sha256(jpeg),
      byteSize: jpeg.length,
    });
    const fileName = `images/${image.id}.jpg`;
    photos[fileName] = jpeg;
    return { ...image, fileName };
  });
  const manifest = {
    version: 1,
    createdAt: "2026-11-03T17:20:00Z",
    scope: "full",
    patients: [patient],
    lesions: [lesion],
    images,
  };
  return { manifest, photos };
}

export function zipOf({ manifest, photos }, options = {}) {
  const json =
    typeof manifest === "string" ? manifest : JSON.stringify(manifest);
  const entries = {
    ...photos,
    "manifest.json": new Uint8Array(Buffer.from(json)),
  };
  return Buffer.from(zipSync(entries, options));
}

export const forge = (draft) => sealZips([zipOf(draft)]).file;

/** Rewrites the unpacked size that the ZIP's central directory gives for an entry. */
export function declaringSize(zip: Buffer, name: string, size: number) {
  zip.writeUInt32LE(size, zip.lastIndexOf(name) - 22);
  return zip;
}
