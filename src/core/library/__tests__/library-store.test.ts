import fc from "fast-check";
import { aLesion, anImage, aPatient } from "../../../../test/builders";
import { createMemoryStore } from "../../../../test/memory-store";
import { createNodeDevice } from "../../../../test/node-device";
import type { LibraryStore } from "../library-store";
import { migrate } from "../sql/migrations";
import { openDatabase } from "../sql/open-database";
import { createSqlStore } from "../sql/sql-store";

async function openSqlStore() {
  const connection = await openDatabase(
    createNodeDevice().sql,
    "data/test.db",
    "ab".repeat(32),
  );
  await migrate(connection);
  return createSqlStore(connection);
}

describe.each([
  ["SQL", openSqlStore],
  ["in-memory", createMemoryStore],
])("the %s store", (_, open) => {
  let store: LibraryStore;
  const patient = aPatient({
    name: "Élodie O’Brien",
    recordNumber: "AB 100",
    lastLesionNumber: 2,
  });
  const mole = aLesion(patient, { nextCheckOn: "2027-03-01" });
  const archived = aLesion(patient, {
    number: 2,
    archived: true,
    nextCheckOn: "2026-01-01",
  });
  const first = anImage(mole, {
    capturedAt: "2026-03-01T23:30:00-08:00",
    dermatoscope: null,
    tint: null,
  });
  const second = anImage(mole, {
    capturedAt: "2026-03-02T09:00:00+01:00",
    isUV: true,
    exposureBias: 0.7,
  });
  const third = anImage(archived, {
    capturedAt: "2026-03-02T10:00:00+01:00",
    polarized: false,
  });
  const ids = (rows) => rows.map(({ id }) => id);
  const labels = async (filter, page?) =>
    (await store.listPatients(filter, page)).map(({ label }) => label);
  const addLabels = (...added) =>
    store.commit({ patients: added.map((label) => aPatient({ label })) });

  beforeEach(async () => {
    store = await open();
    await store.commit({
      patients: [patient],
      lesions: [mole, archived],
      images: [first, second, third],
    });
  });

  it("gives records back field for field", async () => {
    expect(await store.readRecords()).toEqual({
      patients: [patient],
      lesions: expect.arrayContaining([mole, archived]),
      images: expect.arrayContaining([first, second, third]),
    });
    expect(await store.readRecords([])).toEqual({
      patients: [],
      lesions: [],
      images: [],
    });
  });

  it("sums up a patient and their lesions", async () => {
    expect(await store.getPatient(patient.id)).toMatchObject({
      lesionCount: 2,
      imageCount: 3,
      lastCapturedAt: third.capturedAt,
      nextCheckOn: "2027-03-01",
    });
    expect(await store.listLesions(patient.id)).toMatchObject([
      {
        number: 1,
        imageCount: 2,
        latest: { id: second.id, filePath: second.filePath },
      },
      { number: 2, imageCount: 1 },
    ]);
  });

  it("sorts labels naturally, and pages them", async () => {
    await addLabels("p-10", "P-2", "Zoë", "Émile", "P-100");
    expect(await labels({})).toEqual([
      "Émile",
      "P-01",
      "P-2",
      "p-10",
      "P-100",
      "Zoë",
    ]);
    expect(await labels({}, { offset: 2, limit: 2 })).toEqual(["P-2", "p-10"]);
  });

  it.each([
    "p-01",
    "  ELODIE  ",
    "e\u0301lodie",
    "o'brien élodie",
    "ab  100",
    "O'Brien, Élodie",
    "obrien",
    "P01",
    "AB-100",
    "ab100",
  ])("finds the patient by %j", async (search) => {
    await addLabels("Other");
    expect(await labels({ search })).toEqual(["P-01"]);
    expect(await store.countPatients({ search })).toBe(1);
  });

  it.each(["%", "_", '"', "';--", "\\"])(
    "searches for %j as plain text",
    async (search) => {
      await addLabels(`a${search}b`);
      expect(await labels({ search })).toEqual([`a${search}b`]);
    },
  );

  it("finds any label by its own text", () =>
    fc.assert(
      fc.asyncProperty(
        fc.string({ unit: "grapheme", minLength: 1 }),
        async (label) => {
          await addLabels(label);
          expect(await labels({ search: label })).toContain(label);
        },
      ),
      { numRuns: 40 },
    ));

  it("counts as due only active lesions, from their day on", async () => {
    expect(await labels({ dueBy: "2027-02-28" })).toEqual([]);
    expect(await labels({ dueBy: "2027-03-01" })).toEqual(["P-01"]);
  });

  it("finds namesakes by label or record number", async () => {
    await addLabels("Other");
    expect(await store.findNamesakes(" p-01", null)).toEqual([patient]);
    expect(await store.findNamesakes("New", "ab-100")).toEqual([patient]);
    expect(await store.findNamesakes("New", null)).toEqual([]);
  });

  it.each([
    [{}, [third, second, first]],
    [{ lesionId: mole.id }, [second, first]],
    [{ patientId: patient.id, isUV: false }, [third, first]],
    [{ isUV: true }, [second]],
    [{ fromDay: "2026-03-01", toDay: "2026-03-01" }, [first]],
    [{ ids: [first.id, third.id] }, [third, first]],
    [{ ids: [] }, []],
    [{ patientId: "nobody" }, []],
  ])("filters images, case %#", async (filter, expected) => {
    expect(ids(await store.listImages(filter))).toEqual(ids(expected));
    expect(await store.listImageIds(filter)).toEqual(ids(expected));
    const days = await store.countImagesByDay(filter);
    expect(days.flatMap(({ day, count }) => Array(count).fill(day))).toEqual(
      expected.map(({ capturedAt }) => capturedAt.slice(0, 10)),
    );
  });

  it("keeps its totals through edits", async () => {
    await store.commit({
      markExported: [first.id],
      images: [{ ...second, isUV: false }],
      deleteImages: [third.id],
    });
    expect(await store.getTotals()).toEqual({
      patients: 1,
      lesions: 2,
      images: 2,
      imageBytes: 2000,
      unexportedImages: 1,
    });
    expect(await store.countImagesByDay({ isUV: true })).toEqual([]);
  });

  it("cascades a deletion, and notes the files that it frees", async () => {
    await store.commit({ deletePatients: [patient.id] });
    expect(await store.getTotals()).toMatchObject({
      patients: 0,
      lesions: 0,
      images: 0,
    });
    expect(
      (await store.listLooseFiles()).map(({ filePath }) => filePath),
    ).toEqual([first, second, third].map(({ filePath }) => filePath).sort());
  });

  it("never counts as loose a file that an image owns", async () => {
    await store.noteLooseFiles(
      [first.filePath, "00/new"].map((filePath) => ({
        filePath,
        cause: "import",
      })),
    );
    await store.commit({
      deleteImages: [third.id],
      images: [third, { ...second, filePath: "00/new" }],
    });
    expect(await store.listLooseFiles()).toEqual([
      { filePath: second.filePath, cause: "delete" },
    ]);
    await store.forgetLooseFiles([second.filePath]);
    expect(await store.listLooseFiles()).toEqual([]);
  });

  it("lets two lesions trade numbers in one commit", async () => {
    await store.commit({
      lesions: [
        { ...mole, number: 2 },
        { ...archived, number: 1 },
      ],
    });
    expect(ids(await store.listLesions(patient.id))).toEqual([
      archived.id,
      mole.id,
    ]);
  });

  it.each([
    ["an image with no lesion", { images: [anImage({ id: "none" })] }],
    ["a lesion with no patient", { lesions: [aLesion({ id: "none" })] }],
    ["a number that is taken", { lesions: [aLesion(patient)] }],
  ])("commits nothing beside %s", async (_, bad) => {
    const before = await store.readRecords();
    await expect(
      store.commit({
        ...bad,
        deleteImages: [first.id],
        settings: { lockEnabled: false },
      }),
    ).rejects.toMatchObject({
      message: expect.stringContaining("constraint"),
    });
    expect(await store.readRecords()).toEqual(before);
    expect(await store.getSettings()).toMatchObject({
      lockEnabled: true,
      lockTimeoutSec: 60,
    });
    expect(await store.listLooseFiles()).toEqual([]);
  });
});
