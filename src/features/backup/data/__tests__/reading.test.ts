import { zipSync } from "fflate";
import { webCrypto } from "../../../../../dev/device/web-crypto";
import {
  contentsOf,
  footprintOf,
  importBytes,
  libraryWith,
  PASSWORD,
  sourceOf,
} from "../../../../../test/exports";
import {
  declaringSize,
  draftExport,
  forge,
  sealZips,
  zipOf,
} from "../../../../../test/forged-exports";
import { bytesReader } from "../../../../../test/memory-disk";
import { checkExport } from "../import-library";
import { UNWATCHED } from "../job";
import { openExport, readHeader } from "../read-export";
import { spoolZip } from "../read-zips";

const DAMAGED = "Password incorrect or file damaged";
const FOREIGN = "Not an export from this app";
const MIB = 2 ** 20;

let library, draft, manifest, patient, lesion, image;

beforeEach(async () => {
  library = await libraryWith();
  draft = draftExport();
  ({ manifest } = draft);
  [[patient], [lesion], [image]] = [
    manifest.patients,
    manifest.lesions,
    manifest.images,
  ];
});

async function expectRefusal(bytes, words) {
  const before = await footprintOf(library);
  await expect(importBytes(library, bytes)).rejects.toThrow(words);
  expect(await footprintOf(library)).toEqual(before);
}

it("reads a file that was sealed from the format's description", async () => {
  library = await libraryWith({}, { crypto: webCrypto });
  const { file } = sealZips([zipOf(draft)], {
    iterations: 310_000,
    recordBytes: 5,
  });
  const { summary } = await importBytes(library, file);
  expect(summary).toBe("Added 1 patient, 1 lesion and 2 images.");
});

it("refuses a foreign file by its header, and a wrong password at the first record", async () => {
  await expect(readHeader(sourceOf(zipOf(draft)))).rejects.toThrow(FOREIGN);
  await expect(
    readHeader(sourceOf(forge(draft).subarray(0, 32))),
  ).rejects.toThrow(FOREIGN);

  const { file } = sealZips([zipOf(draft)], { recordBytes: 100 });
  let bytesRead = 0;
  async function openReader() {
    const reader = bytesReader(file);
    return {
      ...reader,
      read: (count) => ((bytesRead += count), reader.read(count)),
    };
  }
  await expect(
    openExport(library.device, { size: null, openReader }, "wrong", UNWATCHED),
  ).rejects.toThrow(DAMAGED);
  expect(bytesRead).toBeLessThan(200);
});

it.each([
  [
    "a later version",
    () => Object.assign(manifest, { version: 2, images: {} }),
    FOREIGN,
  ],
  ["no JSON", () => (draft.manifest = "{"), DAMAGED],
  ["an image without its lesion", () => (manifest.lesions = []), DAMAGED],
  [
    "two ids that differ only by case",
    () => manifest.patients.push({ ...patient, id: patient.id.toUpperCase() }),
    DAMAGED,
  ],
  [
    "two images in one entry",
    () => (manifest.images[1].fileName = image.fileName),
    DAMAGED,
  ],
  [
    "a name that leaves the folder",
    () => (image.fileName = "images/../../x.jpg"),
    DAMAGED,
  ],
  [
    "a time with no offset",
    () => (image.capturedAt = "2026-11-03T09:15:02"),
    DAMAGED,
  ],
  ["half a ring", () => (image.ringX = 0.5), DAMAGED],
  ["a blank label", () => (lesion.label = " \0"), DAMAGED],
  [
    "a long label",
    () => (patient.label = "x".repeat(201)),
    "limit of 200 characters",
  ],
  [
    "a long note",
    () => (lesion.note = "x".repeat(10_001)),
    "limit of 10,000 characters",
  ],
  [
    "too many images",
    () => (manifest.images = Array(500_001).fill(0)),
    "limit of 500,000 images",
  ],
])("refuses a manifest with %s", async (_, spoil, words) => {
  spoil();
  await expectRefusal(sealZips([zipOf(draft, { level: 0 })]).file, words);
});

it.each([
  ["is no ZIP", () => [Buffer.from("not a ZIP")]],
  [
    "is followed by something else",
    () => [zipOf(draft), Buffer.from("not a ZIP")],
  ],
  ["comes before the manifest's", () => [zipSync(draft.photos), zipOf(draft)]],
  [
    "understates a size",
    () => [declaringSize(zipOf(draft, { level: 0 }), image.fileName, 10)],
  ],
  [
    "has one name twice",
    () => {
      draft.photos["manifest.twin"] = new Uint8Array(9);
      const text = zipOf(draft).toString("latin1").replaceAll(".twin", ".json");
      return [Buffer.from(text, "latin1")];
    },
  ],
])("refuses a ZIP that %s", (_, zips) =>
  expectRefusal(sealZips(zips()).file, DAMAGED),
);

it.each([
  ["manifest.json", 256, "limit of 256 MiB for the manifest"],
  ["images/", 128, "limit of 128 MiB for one image"],
])(
  "refuses %s past %d MiB without unpacking it",
  async (start, limit, words) => {
    const { zip } = library.device;
    const list = zip.list;
    const unpack = jest.spyOn(zip, "unpack");
    zip.list = async (path) =>
      (await list(path)).map((entry) =>
        entry.name.startsWith(start)
          ? { ...entry, size: limit * MIB + 1 }
          : entry,
      );
    await expectRefusal(forge(draft), words);
    expect(
      unpack.mock.calls.flat(2).filter((name) => name.startsWith(start)),
    ).toEqual([]);
  },
);

it("stops a ZIP that goes on past 512 MiB", async () => {
  let written = 0;
  const sink = {
    write: async ({ length }) => void (written += length),
    close: async () => {},
  };
  const files = { ...library.device.files, openWriter: async () => sink };
  const record = { kind: "zip goes on", plain: new Uint8Array(MIB) };
  await expect(
    spoolZip(
      { files },
      async () => record,
      "scratch/endless.zip",
      () => {},
    ),
  ).rejects.toThrow("limit of 512 MiB for one ZIP");
  expect(written).toBe(512 * MIB);
});

it("takes only the entries that the manifest names", async () => {
  draft.photos["../../data/planted"] = draft.photos["images/extra.jpg"] =
    new Uint8Array(9);
  const write = jest.spyOn(library.device.files, "write");
  expect(await importBytes(library, forge(draft))).toMatchObject({
    skipped: 0,
  });
  expect(write.mock.calls.map(([path]) => path).join()).not.toMatch(
    /planted|extra/,
  );
});

it("reads ids in either case, text without its NULs, and sizes from the photos", async () => {
  await importBytes(library, forge(draft));
  const clean = await contentsOf(library);
  for (const field of ["id", "lesionId", "sha256"])
    image[field] = image[field].toUpperCase();
  Object.assign(patient, {
    id: patient.id.toUpperCase(),
    label: "P-\0" + "01",
  });
  image.byteSize = 1;
  for (const target of [library, await libraryWith()]) {
    await importBytes(target, forge(draft));
    expect(await contentsOf(target)).toEqual(clean);
  }
});

it("checks a whole file without importing it", async () => {
  draft.photos[image.fileName][20] ^= 1;
  const before = await footprintOf(library);
  const opened = await openExport(
    library.device,
    sourceOf(forge(draft)),
    PASSWORD,
    UNWATCHED,
  );
  expect(await library.device.files.list("scratch")).toEqual([]);
  expect(await checkExport(library.device, opened, UNWATCHED)).toMatchObject({
    title: "This export is incomplete",
    summary:
      "It can restore 1 patient, 1 lesion and 1 image. Nothing was imported.",
    findings: [
      {
        lines: [
          expect.stringMatching(/^P-01 · Forearm 1 · .*: damaged in the file$/),
        ],
      },
    ],
  });
  expect(await footprintOf(library)).toEqual(before);
});
