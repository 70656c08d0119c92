import { createFflateZip } from "../dev/device/fflate-zip";
import { webCrypto } from "../dev/device/web-crypto";
import { createWasmSql } from "../dev/storage/wasm-sql";
import type { Device } from "../src/core/device/device";
import { dataUriSource } from "../src/core/library/files/picture";
import { createMemoryDisk, type MemoryDisk } from "./memory-disk";
import { nodeEncoding } from "./node-encoding";

export interface NodeDevice extends Device {
  readonly disk: MemoryDisk;
  readonly keys: Map<string, string>;
}

/** Real SQL, crypto and ZIP on a disk in memory. Pass in the ports that a test drives. */
export function createNodeDevice({
  disk = createMemoryDisk(),
  keys = new Map(),
  ...ports
}: Partial<NodeDevice> = {}): NodeDevice {
  return {
    disk,
    keys,
    files: disk.files,
    sql: createWasmSql(globalThis.sqlite3, disk.openFile),
    zip: createFflateZip(ports.files ?? disk.files),
    crypto: webCrypto,
    encoding: nodeEncoding,
    keyStore: {
      add: async (name, secret) => void keys.set(name, secret),
      read: async (name) => keys.get(name) ?? null,
    },
    authenticator: {
      hasPasscode: async () => true,
      prompt: async () => "confirmed",
    },
    clock: { now: () => new Date(), uptimeMs: () => performance.now() },
    presence: { current: () => "active", subscribe: () => () => {} },
    // Node has no image codec: a "thumbnail" is the start of its original.
    imageRenderer: {
      canEncodeHeic: async () => false,
      render: async (jpeg) => ({
        bytes: jpeg.slice(0, 32),
        width: 4,
        height: 3,
      }),
    },
    buttons: { onBack: () => () => {}, onShutter: () => () => {} },
    camera: {
      requestPermission: async () => false,
      openSystemSettings() {},
      Preview: () => null,
    },
    clipboard: { async copy() {} },
    display: { enablePrivacyCover() {}, setKeepAwake() {} },
    picker: { pickFile: async () => null, pickFolder: async () => null },
    shareSheet: {
      offer: async () => ({ dismissed: true, stillReading: false }),
    },
    photoSource: dataUriSource(nodeEncoding),
    loadSceneHost: async () => () => null,
    ...ports,
  };
}

/** The same phone, started again after losing power. */
export function afterPowerCut({ disk, keys }: NodeDevice): NodeDevice {
  return createNodeDevice({
    disk: createMemoryDisk(disk.contentsAfterPowerCut()),
    keys: new Map(keys),
  });
}
