import fc from "fast-check";
import { aLesion, anImage, aPatient } from "../../../../../test/builders";
import { openTestLibrary } from "../../../../../test/test-library";
import { readPair } from "../../../compare/data/read-pair";
import { indexDays } from "../../domain/day-index";
import {
  countSelected,
  EVERYTHING,
  NOTHING,
  toggled,
} from "../../domain/selection";
import { readSelectedIds, readSoleOwner } from "../read-selection";
import { readSpan } from "../read-span";

// They share a label, as two patients may.
const patients = [aPatient(), aPatient()];
const lesions = patients.flatMap((patient) => [
  aLesion(patient),
  aLesion(patient, { number: 2 }),
]);
const images = Array.from({ length: 40 }, (_, n) =>
  anImage(lesions[n % 4], {
    capturedAt: `2026-03-0${1 + (n % 7)}T${n % 2 ? "23:30:00-08:00" : "00:15:00+09:00"}`,
    isUV: n % 3 === 0,
  }),
);

const day = fc.integer({ min: 1, max: 8 }).map((n) => `2026-03-0${n}`);
const anyFilter = fc.record(
  {
    patientId: fc.constantFrom(...patients.map(({ id }) => id)),
    fromDay: day,
    toDay: day,
    isUV: fc.constant(true),
  },
  { requiredKeys: [] },
);

let library;
let records;
beforeAll(async () => {
  ({ library } = await openTestLibrary());
  await library.edit(() => ({ patients, lesions, images }));
  records = library.records;
});
afterAll(() => library.close());

test("the rows of any album, end to end, are its images in order", () =>
  fc.assert(
    fc.asyncProperty(
      anyFilter,
      fc.integer({ min: 3, max: 8 }),
      async (filter, columns) => {
        const index = indexDays(await records.countImagesByDay(filter));
        const read = [];
        for (let start = 0; start < index.total; start += columns) {
          const span = { start, end: start + columns };
          read.push(...(await readSpan(records, filter, index, span)));
        }
        expect(read.map(({ id }) => id)).toEqual(
          await records.listImageIds(filter),
        );
      },
    ),
  ));

test("a selection agrees with a plain set, and knows when it spans patients", () =>
  fc.assert(
    fc.asyncProperty(
      anyFilter,
      fc.boolean(),
      fc.array(fc.nat()),
      async (filter, fromAll, taps) => {
        const shown = await records.listImages(filter);
        fc.pre(shown.length > 0);
        const set = new Set(fromAll ? shown : []);
        let selection = fromAll ? EVERYTHING : NOTHING;
        for (const tap of taps) {
          const image = shown[tap % shown.length];
          selection = toggled(selection, image);
          if (!set.delete(image)) set.add(image);
        }

        const expected = shown.filter((image) => set.has(image));
        const owners = [...new Set(expected.map(({ patientId }) => patientId))];
        const chosen = { selection, filter, total: shown.length };
        expect(countSelected(selection, shown.length)).toBe(set.size);
        expect(await readSelectedIds(records, chosen)).toEqual(
          expected.map(({ id }) => id),
        );
        expect(await readSoleOwner(records, chosen)).toEqual(
          owners.length === 1 ? { id: owners[0], label: "P-01" } : null,
        );
      },
    ),
  ));

test("a marked image that the filter hides is never acted on", async () => {
  const selection = toggled(NOTHING, images[1]);
  const chosen = { selection, filter: { isUV: true }, total: 14 };
  expect(await readSelectedIds(records, chosen)).toEqual([]);
});

test("a pair is read older first, and not at all once an image is gone", async () => {
  const [older, newer] = [images[0].id, images[4].id];
  const pair = await readPair(records, [newer, older]);
  expect(pair.map(({ image }) => image.id)).toEqual([older, newer]);
  expect(pair[0].images).toHaveLength(10);
  expect(await readPair(records, [older, "gone"])).toBeNull();
});
