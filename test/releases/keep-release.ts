// Stores a small library and its export under this version's number:
// npx tsx test/releases/keep-release.ts
import { existsSync, mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { webCrypto } from "../../dev/device/web-crypto";
import { version } from "../../package.json";
import { setRing } from "../../src/core/library/edits/image-edits";
import {
  editLesion,
  moveLesion,
} from "../../src/core/library/edits/lesion-edits";
import { editPatient } from "../../src/core/library/edits/patient-edits";
import { changeSettings } from "../../src/core/library/edits/settings-edits";
import { contentsOf, exportBytes, libraryWith } from "../exports";
import { addPatientWithLesion, savePhoto } from "../test-library";

/** Every field is set on some record, and every optional one left out of another. */
async function smallLibrary() {
  const library = await libraryWith({}, { crypto: webCrypto });
  const full = await addPatientWithLesion(library, "P-01");
  const bare = await addPatientWithLesion(library, "山田 2");
  await editPatient(library, full.patientId, {
    label: "P-01",
    name: "Élodie Marchand",
    birthDate: "1971-04-09",
    recordNumber: "48213",
    notes: "Seen every\nsix months.",
  });
  await editLesion(library, full.lesionId, {
    note: "By the strap.",
    nextCheckOn: "2027-07-01",
    archived: true,
  });
  await editLesion(library, bare.lesionId, { siteDetail: null });
  await savePhoto(library, full, undefined, {
    zoom: "2x",
    isUV: true,
    polarized: false,
    exposureBias: 0.7,
    tint: -12,
    focusByHand: true,
  });
  const overview = await savePhoto(library, full, undefined, {
    dermatoscope: false,
  });
  await setRing(library, overview.id, { x: 0.25, y: 0.6 });
  await savePhoto(library, bare, undefined, {
    capturedAt: "2026-03-01T23:30:00-08:00",
    dermatoscope: null,
    exposureBias: null,
    whiteBalanceKelvin: null,
    tint: null,
    focusPosition: null,
  });
  await moveLesion(library, bare.lesionId, full.patientId);
  await changeSettings(library, {
    disclaimerSeen: true,
    lockTimeoutSec: 300,
    exportFormatDefault: "png",
  });
  return library;
}

async function keepRelease(folder: string) {
  if (existsSync(folder))
    throw new Error(
      `What ${version} stored is already kept, and never changes.`,
    );
  globalThis.sqlite3 = await (await import("@evolu/sqlite-wasm")).default();
  const library = await smallLibrary();
  const exported = await exportBytes(library);
  const expected = {
    contents: await contentsOf(library),
    settings: await library.records.getSettings(),
  };
  await library.close();

  const files = {
    ...library.device.disk.contents(),
    "export.skx": exported,
    "keychain.json": `${JSON.stringify(Object.fromEntries(library.device.keys), null, 2)}\n`,
    "expected.json": `${JSON.stringify(expected, null, 2)}\n`,
  };
  for (const [name, content] of Object.entries(files)) {
    if (content.length === 0) continue;
    mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    writeFileSync(path.join(folder, name), content);
  }
}

void keepRelease(path.join(__dirname, version));
