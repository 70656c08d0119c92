import type { Crypto } from "../../../core/device/crypto";
import type { ByteReader, ByteWriter } from "../../../core/device/files";
import {
  HEADER_BYTES,
  KEY_ITERATIONS,
  PREFIX_BYTES,
  readPrefix,
  recordParams,
  saltOf,
  startsWith,
  TAG_BYTES,
  toPrefix,
  type FileKey,
  type RecordKind,
} from "../domain/envelope";
import { canonicalPassword } from "../domain/new-password";
import { DamagedFileError } from "../domain/refusals";
import type { ExportPorts } from "./job";
import { oneStepAhead } from "./overlap";

export async function deriveFileKey(
  { crypto, encoding }: ExportPorts,
  header: Uint8Array,
  password: string,
): Promise<FileKey> {
  const secret = encoding.toUtf8(canonicalPassword(password));
  const key = await crypto.pbkdf2(secret, saltOf(header), KEY_ITERATIONS);
  return { header, key };
}

export type AddRecord = (kind: RecordKind, plain: Uint8Array) => Promise<void>;

/** Writes the header and the records that `fill` adds. Gives the size of their content. */
export async function writeRecords(
  crypto: Crypto,
  fileKey: FileKey,
  file: ByteWriter,
  fill: (add: AddRecord) => Promise<void>,
): Promise<number> {
  let index = 0;
  let bytes = 0;
  await file.write(fileKey.header);
  await oneStepAhead((handOn) =>
    fill(async (kind, plain) => {
      const prefix = toPrefix(kind, plain.length);
      const params = recordParams(fileKey, index++, prefix);
      const sealed = await crypto.encrypt(plain, params);
      bytes += plain.length;
      await handOn(async () => {
        await file.write(prefix);
        await file.write(sealed);
      });
    }),
  );
  return bytes;
}

export interface OpenedRecord {
  readonly kind: RecordKind;
  readonly plain: Uint8Array;
}

/** Gives the next record, authenticated. The last comes only if nothing follows it. */
export type NextRecord = () => Promise<OpenedRecord>;

export async function readRecords(
  crypto: Crypto,
  fileKey: FileKey,
  file: ByteReader,
): Promise<NextRecord> {
  const start = await file.read(HEADER_BYTES + PREFIX_BYTES);
  if (!startsWith(start, fileKey.header)) throw new DamagedFileError();
  let prefix = start.subarray(HEADER_BYTES);
  let index = 0;

  return async () => {
    const { kind, length } = readPrefix(prefix);
    const params = recordParams(fileKey, index++, prefix);
    const end = length + TAG_BYTES;
    // One read takes a record and the prefix of the next.
    const bytes = await file.read(end + PREFIX_BYTES);
    prefix = bytes.subarray(end);
    const expected = kind === "file ends" ? end : end + PREFIX_BYTES;
    const plain =
      bytes.length === expected &&
      (await crypto.decrypt(bytes.subarray(0, end), params));
    if (!plain) throw new DamagedFileError();
    return { kind, plain };
  };
}
