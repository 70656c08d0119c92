import type { Encoding } from "../src/core/device/encoding";

const view = (bytes: Uint8Array) =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

export const nodeEncoding: Encoding = {
  toUtf8: (text) => new TextEncoder().encode(text),
  fromUtf8: (bytes) => view(bytes).toString("utf8"),
  toHex: (bytes) => view(bytes).toString("hex"),
  fromHex: (hex) => new Uint8Array(Buffer.from(hex, "hex")),
  toBase64: (bytes) => view(bytes).toString("base64"),
};
