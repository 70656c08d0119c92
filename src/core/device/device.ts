import type { Authenticator } from "./authenticator";
import type { Buttons } from "./buttons";
import type { CameraPort } from "./camera";
import type { Clipboard } from "./clipboard";
import type { Clock } from "./clock";
import type { Crypto } from "./crypto";
import type { Display } from "./display";
import type { Encoding } from "./encoding";
import type { Files } from "./files";
import type { ImageRenderer } from "./image-renderer";
import type { KeyStore } from "./key-store";
import type { PhotoSource } from "./photo-source";
import type { Picker } from "./picker";
import type { Presence } from "./presence";
import type { SceneHost } from "./scene-host";
import type { ShareSheet } from "./share-sheet";
import type { Sql } from "./sql";
import type { Zip } from "./zip";

/** Everything outside JavaScript. Ports are thin and hold no rules. */
export interface Device {
  readonly authenticator: Authenticator;
  readonly buttons: Buttons;
  readonly camera: CameraPort;
  readonly clipboard: Clipboard;
  readonly clock: Clock;
  readonly crypto: Crypto;
  readonly display: Display;
  readonly encoding: Encoding;
  readonly files: Files;
  readonly imageRenderer: ImageRenderer;
  readonly keyStore: KeyStore;
  readonly picker: Picker;
  readonly presence: Presence;
  readonly shareSheet: ShareSheet;
  readonly sql: Sql;
  readonly zip: Zip;
  /** For a photo at full size. */
  readonly photoSource: (jpeg: Uint8Array) => PhotoSource;
  /** The 3D code is large, so it loads on first use. */
  readonly loadSceneHost: () => Promise<SceneHost>;
}
