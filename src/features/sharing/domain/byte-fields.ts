// JPEG, PNG and the EXIF that Macule writes all put the high byte first.

export const uint16 = (value: number) => [(value >>> 8) & 0xff, value & 0xff];

export const uint32 = (value: number) => [
  ...uint16(value >>> 16),
  ...uint16(value),
];

export const ascii = (text: string) =>
  Array.from(text, (letter) => letter.charCodeAt(0));

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function startsWith(
  bytes: Uint8Array,
  prefix: readonly number[],
): boolean {
  return prefix.every((byte, index) => bytes[index] === byte);
}

/** The four letters that name a chunk or a box. */
export function typeAt(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}
