import { importBytes } from "../../../../../test/exports";
import { hasSamples, samplesIn } from "../../../../../test/samples";
import { openTestLibrary } from "../../../../../test/test-library";

const samples = samplesIn("backups", ".skx");
const [answers] = samplesIn("backups", "expected.json");
const expected = JSON.parse(answers?.bytes ?? "{}");
const bytesOf = (name) => samples.find((sample) => sample.name === name).bytes;

(hasSamples ? describe : describe.skip)(
  "exports made by other software",
  () => {
    it("each give their stated result", async () => {
      const results = {};
      for (const { name, bytes } of samples) {
        const { library } = await openTestLibrary();
        const { password } = expected[name];
        const outcome = await importBytes(library, bytes, { password }).catch(
          (error) => ({ error: error.message }),
        );
        const totals = await library.records.getTotals();
        if (outcome.error) expect(totals.patients).toBe(0);
        results[name] = { ...totals, ...outcome };
      }
      for (const [name, stated] of Object.entries(expected)) {
        const { password, labelAfterMergeWithSmallInEitherOrder, ...result } =
          stated;
        expect({ name, ...results[name] }).toMatchObject({ name, ...result });
      }
    });

    it.each([
      ["small.skx", "newer-label.skx"],
      ["newer-label.skx", "small.skx"],
    ])("keep the newer label when %s is followed by %s", async (...names) => {
      const { library } = await openTestLibrary();
      for (const name of names) await importBytes(library, bytesOf(name));
      const [first] = await library.records.listPatients({});
      expect(first.label).toBe(
        expected["newer-label.skx"].labelAfterMergeWithSmallInEitherOrder,
      );
    });
  },
);
