import fc from "fast-check";
import { aPatient, LEFT_FOREARM, someDetails } from "../../../../test/builders";
import { createMemoryStore } from "../../../../test/memory-store";
import { createNodeDevice } from "../../../../test/node-device";
import { openTestLibrary } from "../../../../test/test-library";
import { Refusal } from "../../errors";
import {
  eraseImages,
  moveImages,
  saveShots,
  setImageKind,
  setRing,
} from "../edits/image-edits";
import {
  addLesion,
  editLesion,
  eraseLesion,
  moveLesion,
} from "../edits/lesion-edits";
import { addPatient, editPatient, erasePatient } from "../edits/patient-edits";
import { changeSettings } from "../edits/settings-edits";
import { createSealer } from "../files/sealing";
import { assembleLibrary } from "../library";
import { libraryPaths } from "../library-paths";

/** Two such devices make the same ids, names and stamps. */
function predictableDevice() {
  let count = 0;
  const device = createNodeDevice({
    clock: { now: () => new Date("2027-01-07T10:00:00Z"), uptimeMs: () => 0 },
  });
  const crypto = {
    ...device.crypto,
    randomUuid: () => String(++count).padStart(36, "0"),
    randomBytes: (length) =>
      new Uint8Array(Buffer.from(String(++count).padStart(length, "0"))),
  };
  return { ...device, crypto, rewind: () => (count = 0) };
}

async function onSql() {
  const device = predictableDevice();
  const { library } = await openTestLibrary(device);
  device.rewind();
  return library;
}

function inMemory() {
  const device = predictableDevice();
  return assembleLibrary({
    device,
    paths: libraryPaths("data/memory"),
    sealer: createSealer(device, new Uint8Array(32)),
    store: createMemoryStore(),
    database: { close: async () => {} },
  });
}

const label = fc.oneof(
  fc.constantFrom("P-2", "p-10", "Émile", "emile", "100%"),
  fc.string({ unit: "grapheme", minLength: 1 }),
);
const day = fc.constantFrom("2026-03-01", "2026-03-02", "2026-12-31");
const capturedAt = fc
  .tuple(
    day,
    fc.constantFrom("T00:30:00+09:00", "T12:00:00Z", "T23:30:00-08:00"),
  )
  .map((parts) => parts.join(""));

const step = fc.record({
  pick: fc.nat(20),
  other: fc.nat(20),
  label,
  day,
  capturedAt,
  flag: fc.boolean(),
});

const ACTIONS = {
  addPatient: (library, _, { label }) =>
    addPatient(library, aPatient({ label })),
  editPatient: (library, ids, { label, flag }) =>
    editPatient(library, ids.patient, {
      label,
      name: null,
      birthDate: null,
      notes: null,
      recordNumber: flag ? label : null,
    }),
  erasePatient: (library, ids) => erasePatient(library, ids.patient),
  addLesion: (library, ids, { label }) =>
    addLesion(library, ids.patient, { ...LEFT_FOREARM, label }),
  editLesion: (library, ids, { day, flag }) =>
    editLesion(library, ids.lesion, { nextCheckOn: day, archived: flag }),
  moveLesion: (library, ids) => moveLesion(library, ids.lesion, ids.patient),
  eraseLesion: (library, ids) => eraseLesion(library, ids.lesion),
  async saveShot(library, ids, { capturedAt, flag, pick }) {
    const details = someDetails({ capturedAt, isUV: flag });
    const file = await library.shots.keep(new Uint8Array(pick + 1), {
      details,
    });
    await saveShots(library, ids.owner, [
      { ...details, ...file, lesionId: ids.lesion },
    ]);
  },
  setImageKind: (library, ids, { flag }) =>
    setImageKind(library, ids.image, { isUV: flag, polarized: !flag }),
  setRing: (library, ids, { flag }) =>
    setRing(library, ids.image, flag ? { x: 0.25, y: 1 / 3 } : null),
  moveImage: (library, ids) => moveImages(library, [ids.image], ids.lesion),
  eraseImage: (library, ids) => eraseImages(library, [ids.image]),
  markExported: (library, ids) =>
    library.edit(() => ({ markExported: [ids.image] })),
  changeSettings: (library, _, { flag }) =>
    changeSettings(library, { lockEnabled: flag }),
};

async function perform(library, action, values) {
  const { patients, lesions, images } = await library.records.readRecords();
  const lesion = lesions[values.other % lesions.length];
  const ids = {
    patient: patients[values.pick % patients.length]?.id ?? "gone",
    lesion: lesion?.id ?? "gone",
    owner: lesion?.patientId ?? "gone",
    image: images[values.pick % images.length]?.id ?? "gone",
  };
  const outcome = await ACTIONS[action](library, ids, values).catch((error) => {
    if (error instanceof Refusal) return error.message;
    throw error;
  });
  await library.settled();

  const { records } = library;
  const filters = [
    {},
    { patientId: ids.patient },
    { lesionId: ids.lesion },
    { toDay: values.day, isUV: values.flag },
  ];
  return Promise.all([
    outcome,
    records.readRecords(),
    records.readRecords([ids.patient]),
    records.readRecords(undefined, [ids.image]),
    records.getTotals(),
    records.getSettings(),
    records.listPatients({}),
    records.listPatients({ search: values.label }),
    records.countPatients({ dueBy: values.day }),
    records.findNamesakes(values.label, values.label),
    records.listLesions(ids.owner),
    ...filters.flatMap((filter) => [
      records.listImages(filter, { offset: 1, limit: 3 }),
      records.countImagesByDay(filter),
    ]),
  ]);
}

it("gives the same answers on SQL and in memory after any sequence of a user's actions", () => {
  const action = fc.oneof(
    fc.constantFrom(...Object.keys(ACTIONS)),
    fc.constantFrom("addPatient", "addLesion", "saveShot", "saveShot"),
  );
  return fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(action, step), { maxLength: 60, size: "max" }),
      async (steps) => {
        const [real, model] = await Promise.all([onSql(), inMemory()]);
        for (const [name, values] of steps) {
          expect(await perform(real, name, values)).toEqual(
            await perform(model, name, values),
          );
        }
        await real.close();
      },
    ),
    { numRuns: 30 },
  );
});
