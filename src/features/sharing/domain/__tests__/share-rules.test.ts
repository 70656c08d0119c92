import fc from "fast-check";
import { createNamer } from "../file-names";
import { limitProblem } from "../share-limits";

const labelled = (lesionLabel) => ({
  lesionLabel,
  lesionNumber: 3,
  capturedAt: "2026-11-03T23:15:02.500-08:00",
});

describe("file names", () => {
  test.each([
    ["Forearm 1", "Forearm 1"],
    ["../../etc/passwd", "etc-passwd"],
    ['Back: left / "upper"?', "Back-left-upper"],
    ["CON.txt", "CON-txt"],
    ["Mole #2, 50%", "Mole-2, 50"],
    ["a\u202egpj\u0000", "agpj"],
    ["E\u0301paule", "Épaule"],
    ["左前腕 ほくろ", "左前腕 ほくろ"],
    ["شامة الظهر", "شامة الظهر"],
    ["...", "Lesion 3"],
    [`${"a".repeat(69)}😀`, "a".repeat(69)],
  ])("%j becomes %j, with the time where it was taken", (label, safe) => {
    expect(createNamer("jpg")(labelled(label))).toBe(
      `${safe}_20261103-231502.jpg`,
    );
  });

  test("names that a file system would confuse are numbered", () => {
    const labels = ["Fuß/é", "FUSS:É", "fuss.e\u0301", "Hand"];
    expect(labels.map(labelled).map(createNamer("png"))).toEqual([
      "Fuß-é_20261103-231502.png",
      "FUSS-É_20261103-231502-2.png",
      "fuss-é_20261103-231502-3.png",
      "Hand_20261103-231502.png",
    ]);
  });

  test("any labels give names that are safe, short enough and distinct", () => {
    const awkward = fc.constantFrom(..."aA ./\\각ᾳ≮😀\u202e\ud83d");
    const label = fc.oneof(
      fc.string({ unit: awkward, maxLength: 2 }),
      fc.string({ unit: awkward, maxLength: 200, size: "max" }),
      fc.string({ unit: "binary", maxLength: 200, size: "max" }),
      awkward.map((character) => character.repeat(200)),
    );
    fc.assert(
      fc.property(fc.array(label), (labels) => {
        const names = labels.map(labelled).map(createNamer("heic"));
        for (const name of names) {
          expect(name).toMatch(
            /^(?![- ])[^\p{C}./\\:*?"<>|]+_20261103-231502(-\d+)?\.heic$/u,
          );
          expect(Buffer.byteLength(name.normalize("NFD"))).toBeLessThan(250);
        }
        const folded = names.map((name) => name.toUpperCase().normalize("NFD"));
        expect(new Set(folded).size).toBe(labels.length);
      }),
    );
  });
});

test.each([
  [100, "png", false, null],
  [101, "jpeg", false, /^Up to 100 images .* Choose ZIP/],
  [666, "jpeg", true, null],
  [100, "png", true, /hold 2 GB, .* about 2.4 GB\. Choose JPEG/],
  [900, "jpeg", true, /hold 2 GB, .* about 2.7 GB\. Select fewer/],
])("the limit on %i images as %s, ZIP %s", (count, format, asZip, message) => {
  const images = Array(count).fill({
    width: 4032,
    height: 3024,
    byteSize: 3e6,
  });
  expect(limitProblem(images, { format, asZip })).toEqual(
    message && expect.stringMatching(message),
  );
});
