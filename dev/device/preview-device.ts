import type { Device } from "../../src/core/device/device";
import { previewCamera } from "../camera/preview-camera";
import { canvasRenderer } from "../imaging/imaging-client";
import { withGeneratedFiles } from "../libraries/generated-files";
import { useSession, useWorld } from "../world/world";
import { blobSource } from "./blob-source";
import { browserKeyStore } from "./browser-key-store";
import { browserPicker } from "./browser-picker";
import { dialogAuthenticator } from "./dialog-authenticator";
import { downloadShareSheet } from "./download-share-sheet";
import { keyboardButtons } from "./keyboard-buttons";
import { previewFiles, previewSql, previewZip } from "./preview-storage";
import { webCrypto } from "./web-crypto";
import { webEncoding } from "./web-encoding";

export const previewDevice: Device = withGeneratedFiles({
  authenticator: dialogAuthenticator,
  buttons: keyboardButtons,
  camera: previewCamera,
  clipboard: { copy: (text) => navigator.clipboard.writeText(text) },
  clock: {
    now: () => new Date(Date.now() + useWorld.getState().wallClockOffsetMs),
    uptimeMs: () => Date.now() - useWorld.getState().bootedAtMs,
  },
  crypto: webCrypto,
  display: {
    enablePrivacyCover: () => useSession.setState({ privacyCover: true }),
    setKeepAwake: (keptAwake) => useSession.setState({ keptAwake }),
  },
  encoding: webEncoding,
  files: previewFiles,
  imageRenderer: canvasRenderer,
  keyStore: browserKeyStore,
  picker: browserPicker,
  presence: {
    current: () => useSession.getState().presence,
    subscribe: (listener) =>
      useSession.subscribe(({ presence }, before) => {
        if (presence !== before.presence) listener(presence);
      }),
  },
  shareSheet: downloadShareSheet,
  sql: previewSql,
  zip: previewZip,
  photoSource: blobSource,
  loadSceneHost: async () =>
    (await import("./webgl-scene-host")).WebGlSceneHost,
});
