import type { GcmParams } from "../../../core/device/crypto";
import { joinBytes } from "../../../core/storage/join-bytes";
import { MIB } from "./limits";
import { DamagedFileError, ForeignFileError } from "./refusals";

// The byte layout of an export: see docs/export-format.md.

/** "SKX1", then the version. */
const SIGNATURE = Uint8Array.of(0x53, 0x4b, 0x58, 0x31, 1);
const SALT_START = SIGNATURE.length;
const NONCE_START = SALT_START + 16;
export const HEADER_BYTES = NONCE_START + 12;

export const KEY_ITERATIONS = 310_000;
export const PREFIX_BYTES = 5;
export const TAG_BYTES = 16;
export const RECORD_BYTES = MIB;

/** Each is stored as its index. */
const RECORD_KINDS = ["zip goes on", "zip ends", "file ends"] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

/** Opens one file, and no other: each record is bound to the header. */
export interface FileKey {
  readonly header: Uint8Array;
  readonly key: Uint8Array;
}

export function newHeader(random: (count: number) => Uint8Array): Uint8Array {
  return joinBytes([SIGNATURE, random(HEADER_BYTES - SALT_START)]);
}

export function startsWith(bytes: Uint8Array, start: Uint8Array): boolean {
  return start.every((byte, at) => bytes[at] === byte);
}

export function requireOwnHeader(header: Uint8Array): void {
  if (header.length < HEADER_BYTES || !startsWith(header, SIGNATURE)) {
    throw new ForeignFileError();
  }
}

export function saltOf(header: Uint8Array): Uint8Array {
  return header.subarray(SALT_START, NONCE_START);
}

const numbersIn = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export function toPrefix(kind: RecordKind, length: number): Uint8Array {
  const prefix = new Uint8Array(PREFIX_BYTES);
  prefix[0] = RECORD_KINDS.indexOf(kind);
  numbersIn(prefix).setUint32(1, length);
  return prefix;
}

export function readPrefix(prefix: Uint8Array) {
  if (prefix.length < PREFIX_BYTES) throw new DamagedFileError();
  const kind = RECORD_KINDS[numbersIn(prefix).getUint8(0)];
  const length = numbersIn(prefix).getUint32(1);
  if (!kind || length < 1 || length > RECORD_BYTES) {
    throw new DamagedFileError();
  }
  return { kind, length };
}

export function recordParams(
  { header, key }: FileKey,
  index: number,
  prefix: Uint8Array,
): GcmParams {
  const nonce = joinBytes([header.subarray(NONCE_START)]);
  const words = numbersIn(nonce);
  // XOR keeps only the low 32 bits of the whole part of each side.
  words.setUint32(4, words.getUint32(4) ^ (index / 2 ** 32));
  words.setUint32(8, words.getUint32(8) ^ index);
  return { key, nonce, associatedData: joinBytes([header, prefix]) };
}
