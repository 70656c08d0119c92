import type { Device } from "../device/device";

export interface LibraryKeys {
  readonly databaseKeyHex: string;
  readonly fileKey: Uint8Array;
}

type KeyDevice = Pick<Device, "crypto" | "encoding" | "keyStore">;

const keyName = (libraryName: string) => `library.${libraryName}`;

export function createLibraryKey(
  { crypto, encoding, keyStore }: KeyDevice,
  libraryName: string,
): Promise<void> {
  return keyStore.add(
    keyName(libraryName),
    encoding.toHex(crypto.randomBytes(32)),
  );
}

/** Null when the key is missing or can't be read just now. */
export async function readLibraryKeys(
  { crypto, encoding, keyStore }: KeyDevice,
  libraryName: string,
): Promise<LibraryKeys | null> {
  const secret = await keyStore.read(keyName(libraryName)).catch(() => null);
  if (secret === null || !/^[0-9a-f]{64}$/.test(secret)) return null;
  const derive = (purpose: string) =>
    crypto.hkdf(encoding.fromHex(secret), encoding.toUtf8(purpose));
  const [databaseKey, fileKey] = await Promise.all([
    derive("macule database"),
    derive("macule files"),
  ]);
  return { databaseKeyHex: encoding.toHex(databaseKey), fileKey };
}
