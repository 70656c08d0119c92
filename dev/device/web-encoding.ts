import type { Encoding } from "../../src/core/device/encoding";

// Standard in browsers, and not yet in this TypeScript's library.
declare global {
  interface Uint8Array {
    toHex(): string;
    toBase64(): string;
  }
  interface Uint8ArrayConstructor {
    fromHex(hex: string): Uint8Array;
  }
}

export const webEncoding: Encoding = {
  toUtf8: (text) => new TextEncoder().encode(text),
  fromUtf8: (bytes) => new TextDecoder().decode(bytes),
  toHex: (bytes) => bytes.toHex(),
  fromHex: (hex) => Uint8Array.fromHex(hex),
  toBase64: (bytes) => bytes.toBase64(),
};
