import crypto from "node:crypto";

/** react-native-quick-crypto copies Node's crypto, and adds two conversions. */
export const quickCryptoDouble = {
  ...crypto,
  Buffer,
  bufferToString: (buffer, encoding, start, end) =>
    Buffer.from(buffer).toString(encoding, start, end),
  stringToBuffer: (text, encoding) =>
    new Uint8Array(Buffer.from(text, encoding)).buffer,
};
