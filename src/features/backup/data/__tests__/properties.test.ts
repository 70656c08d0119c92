import fc from "fast-check";
import { arbitraryLibrary } from "../../../../../test/arbitrary-library";
import {
  contentsOf,
  exportBytes,
  footprintOf,
  importBytes,
  libraryWith,
} from "../../../../../test/exports";
import {
  draftExport,
  forge,
  sealZips,
  zipOf,
} from "../../../../../test/forged-exports";

const FEW = { numRuns: 30 };
const twoLibraries = (check) =>
  fc.assert(
    fc.asyncProperty(arbitraryLibrary, arbitraryLibrary, async (a, b) =>
      check(await libraryWith(a), await libraryWith(b)),
    ),
    FEW,
  );

it("any library comes back identical, whatever it replaces", () =>
  twoLibraries(async (source, target) => {
    await importBytes(target, await exportBytes(source), { mode: "replace" });
    expect(await contentsOf(target)).toEqual(await contentsOf(source));
    const { images, files } = await footprintOf(target);
    expect(files.filter((file) => !file.includes("library.db"))).toEqual(
      images.map(({ filePath }) => target.paths.image(filePath)).sort(),
    );
  }));

it("a merge loses nothing, keeps what is newer, and does nothing when repeated", () =>
  twoLibraries(async (source, target) => {
    const file = await exportBytes(source);
    const [incoming, before] = await Promise.all(
      [source, target].map(contentsOf),
    );
    await importBytes(target, file);
    const after = await contentsOf(target);
    const now = (kind, { id }) =>
      after[kind].find((record) => record.id === id);

    for (const kind of ["patients", "lesions"]) {
      for (const record of [...before[kind], ...incoming[kind]]) {
        expect(Date.parse(now(kind, record).updatedAt)).toBeGreaterThanOrEqual(
          Date.parse(record.updatedAt),
        );
      }
    }
    for (const image of before.images)
      expect(now("images", image).photo).toBe(image.photo);
    for (const image of incoming.images)
      expect(now("images", image)).toBeDefined();
    for (const { number, patientId } of after.lesions) {
      const { lastLesionNumber } = now("patients", { id: patientId });
      expect(number).toBeLessThanOrEqual(lastLesionNumber);
    }

    const once = await footprintOf(target);
    await importBytes(target, file);
    expect(await footprintOf(target)).toEqual(once);
  }));

describe("a spoiled file", () => {
  const STATED =
    /^(Not an export from this app|Password incorrect or file damaged|This export is past the limit of .*)$/;
  const draft = draftExport(3);
  const [first, ...others] = Object.entries(draft.photos);
  const zips = [
    zipOf({ ...draft, photos: Object.fromEntries([first]) }),
    zipOf({ manifest: "", photos: Object.fromEntries(others) }),
  ];
  const { file, header, records } = sealZips(zips, { recordBytes: 200 });
  const mode = fc.constantFrom("merge", "replace");
  let library;

  beforeAll(async () => {
    library = await libraryWith();
    expect(await importBytes(await libraryWith(), file)).toMatchObject({
      skipped: 0,
    });
    await importBytes(library, forge(draftExport()));
  });

  /** True when it was refused. */
  async function expectStatedResult(bytes, mode) {
    const before = await footprintOf(library);
    const error = await importBytes(library, bytes, { mode }).then(
      () => null,
      (thrown) => thrown,
    );
    if (error) {
      expect(error.message).toMatch(STATED);
      expect(await footprintOf(library)).toEqual(before);
    }
    for (const { photo, sha256 } of (await contentsOf(library)).images) {
      expect(photo).toBe(sha256);
    }
    return error !== null;
  }

  const flipped = (bytes) =>
    fc.tuple(fc.nat(bytes.length - 1), fc.nat(7)).map(([at, bit]) => {
      const copy = Buffer.from(bytes);
      copy[at] ^= 1 << bit;
      return copy;
    });
  const ofRecords = (chosen) => Buffer.concat([header, ...chosen]);

  it.each([
    ["with a flipped bit", flipped(file)],
    [
      "cut anywhere",
      fc.nat(file.length - 1).map((end) => file.subarray(0, end)),
    ],
    [
      "cut between records",
      fc.nat(records.length - 1).map((end) => ofRecords(records.slice(0, end))),
    ],
    ["with records left out", fc.subarray(records).map(ofRecords)],
    [
      "with its records reordered",
      fc
        .shuffledSubarray(records, { minLength: records.length })
        .map(ofRecords),
    ],
    [
      "extended",
      fc
        .oneof(
          fc.uint8Array({ minLength: 1 }),
          fc.constantFrom(file, ...records),
        )
        .map((more) => Buffer.concat([file, more])),
    ],
  ])("%s is refused, and changes nothing", (_, spoiled) =>
    fc.assert(
      fc.asyncProperty(
        spoiled.filter((bytes) => !bytes.equals(file)),
        mode,
        expectStatedResult,
      ),
      FEW,
    ),
  );

  const places = (value, path = []) =>
    value && typeof value === "object"
      ? Object.keys(value).flatMap((key) => [
          [...path, key],
          ...places(value[key], [...path, key]),
        ])
      : [];
  const misfit = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(
      undefined,
      -1,
      1e308,
      "",
      "a\0b",
      "x".repeat(10_001),
      "../../data/x",
      "2026-02-30T10:00:00Z",
      draft.manifest.images[1],
      draft.manifest.images[1].id.toUpperCase(),
      draft.manifest.images[1].fileName,
    ),
  );
  const mangledManifest = fc
    .tuple(fc.constantFrom(...places(draft.manifest)), misfit)
    .map(([path, value]) => {
      const manifest = JSON.parse(JSON.stringify(draft.manifest));
      path.slice(0, -1).reduce((at, key) => at[key], manifest)[path.at(-1)] =
        value;
      return forge({ ...draft, manifest });
    });

  it.each([
    ["a mangled manifest", mangledManifest, 150],
    [
      "a mangled ZIP",
      flipped(zipOf(draft)).map((zip) => sealZips([zip]).file),
      60,
    ],
  ])("with %s gives a stated result", (_, spoiled, numRuns) =>
    fc.assert(
      fc.asyncProperty(spoiled, mode, async (bytes, how) => {
        await expectStatedResult(bytes, how);
      }),
      { numRuns },
    ),
  );
});
