import {
  aLesion,
  anImage,
  aPatient,
  somePhotoBytes,
} from "../../../../../test/builders";
import {
  contentsOf,
  createMemoryFolder,
  footprintOf,
  importBytes,
  libraryWith,
  PASSWORD,
} from "../../../../../test/exports";
import { bytesReader } from "../../../../../test/memory-disk";
import { exportLibrary, recordExport } from "../export-library";
import { CancelledError, UNWATCHED } from "../job";
import { pickedDestination, scratchDestination } from "../places";

const patients = ["P-01", "P-02"].map((label) =>
  aPatient({ label, lastLesionNumber: 1 }),
);
const lesions = patients.map((patient) => aLesion(patient));
const images = [lesions[0], lesions[0], lesions[1]].map((lesion) =>
  anImage(lesion),
);
const clock = { now: () => new Date(2026, 10, 3, 17, 20) };
const NAME = "Macule_20261103-172000.skx";

let library, folder;

beforeEach(async () => {
  library = await libraryWith({ patients, lesions, images }, { clock });
  folder = createMemoryFolder();
});

const run = (order = {}, job = {}) =>
  exportLibrary(
    library,
    { password: PASSWORD, ...order },
    pickedDestination(library.device.files, folder),
    { ...UNWATCHED, ...job },
  );

/** Gives each photo a ZIP of its own. */
async function claimLargePhotos() {
  await library.edit(async (records) => ({
    images: (await records.listImages({})).map((row) => ({
      ...row,
      byteSize: 40e6,
    })),
  }));
  return (await library.records.readRecords()).images;
}

it("counts images as exported only once told that the file is safe", async () => {
  const finished = await run({ patientIds: [patients[0].id] });
  expect(finished.counts).toEqual({ patients: 1, lesions: 1, images: 2 });
  expect((await library.records.getTotals()).unexportedImages).toBe(3);
  expect((await library.records.getSettings()).lastExportAt).toBeNull();

  await recordExport(library, finished);
  expect((await library.records.getTotals()).unexportedImages).toBe(1);
  expect((await library.records.getSettings()).lastExportAt).toBeNull();

  await recordExport(library, await run());
  expect((await library.records.getSettings()).lastExportAt).toMatch(
    /^2026-11-03/,
  );
});

it("opens with the same keystrokes on a keyboard that curls quotes", async () => {
  const { name } = await run({ password: `it's "mine"` });
  const other = await libraryWith();
  await importBytes(other, folder.bytesOf(name), { password: "it’s “mine”" });
  expect(await contentsOf(other)).toEqual(await contentsOf(library));
});

it("carries a photo that spans several records, and reports steady progress", async () => {
  const large = { ...images[0], jpeg: somePhotoBytes(2.5e6) };
  library = await libraryWith({ patients, lesions, images: [large] });
  const seen = [];
  const { name } = await run({}, { report: (progress) => seen.push(progress) });
  for (const step of ["writing", "verifying"]) {
    const tenths = seen
      .filter((progress) => progress.step === step)
      .map(({ done, total }) => Math.floor((10 * done) / total));
    expect(tenths).toEqual([4, 8, 10]);
  }
  const restored = await libraryWith();
  await importBytes(restored, folder.bytesOf(name));
  expect(await contentsOf(restored)).toEqual(await contentsOf(library));
});

it("keeps at most two ZIPs' worth in scratch", async () => {
  await claimLargePhotos();
  const { files, disk } = library.device;
  const write = files.write;
  const loadsSeen = [];
  files.write = async (...args) => {
    await write(...args);
    const loads = Object.keys(disk.contents()).flatMap(
      (path) => /^scratch\/[^/]+\/(\d+)/.exec(path)?.[1] ?? [],
    );
    loadsSeen.push([...new Set(loads)]);
  };
  await run();
  expect(new Set(loadsSeen.flat()).size).toBe(3);
  expect(
    Math.max(...loadsSeen.map(({ length }) => length)),
  ).toBeLessThanOrEqual(2);
  expect(await files.list("scratch")).toEqual([]);
});

it.each([0, 1, 2])(
  "names an unreadable image, here the whole of ZIP %d",
  async (at) => {
    const lost = (await claimLargePhotos())[at];
    await library.device.files.remove(library.paths.image(lost.filePath));
    const { findings, imageIds } = await run();
    expect(findings[0].lines).toEqual([
      expect.stringMatching(/^P-0. · Forearm 1 · .*2026/),
    ]);
    expect(imageIds).toHaveLength(2);
    expect(imageIds).not.toContain(lost.id);

    const report = await importBytes(await libraryWith(), folder.bytesOf(NAME));
    expect(report.summary).toBe("Added 2 patients, 2 lesions and 2 images.");
    expect(report.findings[0].lines).toEqual([
      `${findings[0].lines[0]}: missing from the file`,
    ]);
  },
);

it("keeps the user's files, and removes its own leftovers", async () => {
  const kept = [NAME.toUpperCase(), "notes.unfinished"];
  for (const name of [...kept, "Macule_20260101-090000.skx.unfinished"]) {
    folder.stored.set(name, []);
  }
  await run();
  expect(await folder.list()).toEqual([
    ...kept,
    "Macule_20261103-172000-2.skx",
  ]);
});

it("leaves no file that didn't read back", async () => {
  folder.openReader = async (name) => {
    expect(name).not.toMatch(/\.skx$/);
    return bytesReader(folder.bytesOf(name).subarray(0, -1));
  };
  await expect(run()).rejects.toThrow("didn't read back");
  expect(await folder.list()).toEqual([]);
});

it.each(["writing", "verifying"])("can be cancelled while %s", async (step) => {
  await claimLargePhotos();
  const before = await footprintOf(library);
  let cancelled = false;
  const job = {
    report: (progress) => (cancelled ||= progress.step === step),
    stopIfCancelled() {
      if (cancelled) throw new CancelledError();
    },
  };
  await expect(run({}, job)).rejects.toThrow(CancelledError);
  expect(await folder.list()).toEqual([]);
  expect(await footprintOf(library)).toEqual(before);
});

it("checks for room first, where the file will be", async () => {
  await claimLargePhotos();
  const { files, disk } = library.device;
  folder.freeBytes = async () => 100e6;
  await expect(run()).rejects.toThrow(
    "“Drive” has 100 MB free, and this export needs 120 MB",
  );

  folder.freeBytes = async () => 1e9;
  disk.space.freeBytes = 450e6;
  const toShare = scratchDestination(files, "scratch/out");
  await expect(
    exportLibrary(library, { password: PASSWORD }, toShare, UNWATCHED),
  ).rejects.toThrow("This phone's storage is almost full");
  await expect(run()).resolves.toMatchObject({ name: NAME });
});

it.each([
  ["ENOSPC", "“Drive” is full"],
  ["EFBIG", "exFAT"],
  ["EIO", "still connected"],
])("blames the drive, not the phone, for %s", async (code, words) => {
  folder.openWriter = async () => ({
    write: () => Promise.reject(new Error(code)),
    close: () => Promise.reject(new Error("EBADF")),
  });
  await expect(run()).rejects.toThrow(words);
});

it("takes a password however its accents are spelled, but with its spaces", async () => {
  await run({ password: " cre\u0300me 123 " });
  const open = (password) =>
    importBytes(library, folder.bytesOf(NAME), { password });
  await expect(open(" cr\u00e8me 123 ")).resolves.toMatchObject({ skipped: 0 });
  await expect(open("cr\u00e8me 123")).rejects.toThrow(
    "Password incorrect or file damaged",
  );
});

it("never writes a file that a reader would refuse", async () => {
  await library.edit(() => ({
    patients: [{ ...patients[1], birthDate: "soon" }],
  }));
  await expect(run()).rejects.toThrow("can't be written to an export");
  expect(await folder.list()).toEqual([]);
});

it("fails if the ZIP library quietly leaves a file out", async () => {
  const { zip, files } = library.device;
  const { pack } = zip;
  zip.pack = async (from, to) => {
    await files.remove(`${from}/images/${images[0].id}.jpg`);
    await pack(from, to);
  };
  await expect(run()).rejects.toThrow("lacks some of its files");
  expect(await folder.list()).toEqual([]);
});
