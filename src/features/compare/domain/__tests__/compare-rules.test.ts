import fc from "fast-check";
import { anImage } from "../../../../../test/builders";
import { shortNames } from "../short-names";
import { choicesFor, stepFrom } from "../stepping";

const LESION = { id: "lesion" };
const imagesOf = (kinds) => kinds.map((isUV) => anImage(LESION, { isUV }));

test("a side steps to the other's kind while there is one, and then to any", () => {
  const images = imagesOf([true, false, true, false, true, false]);
  const step = (from, by) =>
    images.indexOf(stepFrom({ image: images[from], images }, images[5], by));
  expect([step(1, 1), step(3, 1), step(4, 1)]).toEqual([3, 4, -1]);
  expect([step(3, -1), step(1, -1), step(0, -1)]).toEqual([1, 0, -1]);
});

test("every image but the other side's can be chosen, like with like first", () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { minLength: 2 }), (kinds) => {
      const images = imagesOf(kinds);
      const [other, ...rest] = images;
      const choices = choicesFor({ image: rest[0], images }, other);
      expect(new Set(choices)).toEqual(new Set(rest));
      const unlike = choices.map(({ isUV }) => Number(isUV !== other.isUV));
      expect(unlike).toEqual([...unlike].sort());
    }),
  );
});

test("two images are told apart by patient, then lesion, then date", () => {
  const a = { ...anImage(LESION), patientLabel: "P-01", lesionLabel: "Back 1" };
  const later = { ...a, capturedAt: "2027-01-05T10:00:00+01:00" };
  const elsewhere = { ...later, lesionLabel: "Calf 1" };
  const another = { ...elsewhere, patientLabel: "P-02" };
  expect(shortNames(a, another)).toEqual(["P-01", "P-02"]);
  expect(shortNames(a, elsewhere)).toEqual(["Back 1", "Calf 1"]);
  expect(shortNames(a, later).join()).toMatch(/2026.*2027/);
  expect(shortNames(a, a)).toEqual(["First image", "Second image"]);
});
