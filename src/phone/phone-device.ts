import { isSQLCipher, open } from "@op-engineering/op-sqlite";
import Clipboard from "@react-native-clipboard/clipboard";
import * as DocumentPicker from "@react-native-documents/picker";
import {
  nativeDocuments,
  nativeFiles,
  nativeLenses,
  nativePictures,
  nativeSystem,
} from "macule-native";
import { AppState, BackHandler, Linking, Platform } from "react-native";
import * as Keychain from "react-native-keychain";
import { callback } from "react-native-nitro-modules";
import QuickCrypto from "react-native-quick-crypto";
import { FullWindowOverlay } from "react-native-screens";
import Share from "react-native-share";
import { NativePreviewView, VisionCamera } from "react-native-vision-camera";
import * as ZipArchive from "react-native-zip-archive";
import type { Device } from "../core/device/device";
import { dataUriSource } from "../core/library/files/picture";
import { androidLens } from "./camera/android-lens";
import { iosLens } from "./camera/ios-lens";
import { createPhoneCamera, type CameraLibrary } from "./camera/phone-camera";
import { createPhonePicker } from "./exchange/phone-picker";
import { createPhoneShareSheet } from "./exchange/phone-share-sheet";
import { createPhoneZip } from "./exchange/phone-zip";
import { createPhoneButtons } from "./phone-buttons";
import { createPhoneEncoding } from "./phone-encoding";
import { createPhoneImageRenderer } from "./phone-image-renderer";
import { createPhonePresence } from "./phone-presence";
import { createPhoneAuthenticator } from "./security/phone-authenticator";
import { createPhoneCrypto } from "./security/phone-crypto";
import { createPhoneKeyStore } from "./security/phone-key-store";
import { createAppStorage } from "./storage/app-storage";
import { createPhoneFiles } from "./storage/phone-files";
import { createPhoneSql } from "./storage/phone-sql";
import { createProtectedGate, OPEN_GATE } from "./storage/storage-gate";

const platform = Platform.OS === "ios" ? "ios" : "android";

// Metro loads a named import where it is first used.
const loadCamera = (): CameraLibrary => ({
  library: VisionCamera,
  NativePreview: NativePreviewView,
  callback,
  lensOf: (controller) =>
    platform === "ios"
      ? iosLens(controller)
      : androidLens(controller, nativeLenses().lensOf(controller)),
});

/** Hands each native library to its adapter. */
export function createPhoneDevice(): Device {
  const system = nativeSystem();
  const presence = createPhonePresence(AppState);
  const gate =
    platform === "ios" ? createProtectedGate(presence, system) : OPEN_GATE;
  const storage = createAppStorage(nativeFiles(), gate);
  const encoding = createPhoneEncoding(QuickCrypto);

  return {
    authenticator: createPhoneAuthenticator(Keychain, presence),
    buttons: createPhoneButtons(BackHandler, system),
    camera: createPhoneCamera(loadCamera, () => void Linking.openSettings()),
    clipboard: { copy: async (text) => Clipboard.setString(text) },
    clock: { now: () => new Date(), uptimeMs: () => system.uptimeMs() },
    crypto: createPhoneCrypto(QuickCrypto),
    display: {
      ...(platform === "ios" && { AboveSheets: FullWindowOverlay }),
      enablePrivacyCover: () => system.enablePrivacyCover(),
      setKeepAwake: (awake) => system.setKeepAwake(awake),
    },
    encoding,
    files: createPhoneFiles(storage),
    imageRenderer: createPhoneImageRenderer(nativePictures()),
    keyStore: createPhoneKeyStore(Keychain),
    picker: createPhonePicker(DocumentPicker, nativeDocuments(), gate),
    presence,
    shareSheet: createPhoneShareSheet(Share, storage, platform),
    sql: createPhoneSql({ isSQLCipher, open }, storage),
    zip: createPhoneZip(ZipArchive, storage),
    photoSource: dataUriSource(encoding),
    loadSceneHost: async () =>
      (await import("./scene/webgpu-scene-host")).WebGpuSceneHost,
  };
}
