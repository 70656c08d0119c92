import type QuickCrypto from "react-native-quick-crypto";
import type { Encoding } from "../core/device/encoding";

type Library = Pick<typeof QuickCrypto, "bufferToString" | "stringToBuffer">;

export function createPhoneEncoding(library: Library): Encoding {
  const toText = (encoding: string) => (bytes: Uint8Array) =>
    library.bufferToString(
      bytes.buffer as ArrayBuffer,
      encoding,
      bytes.byteOffset,
      bytes.byteOffset + bytes.byteLength,
    );
  const toBytes = (encoding: string) => (text: string) =>
    new Uint8Array(library.stringToBuffer(text, encoding));

  return {
    toUtf8: toBytes("utf8"),
    fromUtf8: toText("utf8"),
    toHex: toText("hex"),
    fromHex: toBytes("hex"),
    toBase64: toText("base64"),
  };
}
