export interface Encoding {
  toUtf8(text: string): Uint8Array;
  fromUtf8(bytes: Uint8Array): string;
  toHex(bytes: Uint8Array): string;
  fromHex(hex: string): Uint8Array;
  toBase64(bytes: Uint8Array): string;
}
