import fc from "fast-check";
import { aLesion, anImage, aPatient } from "../../../../../test/builders";
import { recordParams } from "../envelope";
import { previewImport } from "../import-preview";
import { inLoads, LOAD_BYTES } from "../limits";
import { toManifest } from "../manifest";
import { passwordProblems } from "../new-password";

describe("the preview of an import", () => {
  const [ann, bob] = [aPatient({ name: "Ann" }), aPatient({ label: "P-02" })];
  const [arm, back] = [aLesion(ann), aLesion(bob, { label: "Back 1" })];
  const image = anImage(arm);
  const local = { patients: [ann, bob], lesions: [arm, back], images: [image] };
  const later = (record, changes) => ({
    ...record,
    ...changes,
    updatedAt: "2030-01-01T00:00:00Z",
  });
  const preview = (inFile, here = {}) =>
    previewImport(
      { ...local, ...here },
      toManifest({ ...local, ...inFile }, {}),
    );
  const linesOf = (...args) =>
    preview(...args).findings.flatMap(({ lines }) => lines);

  it("counts what is new, and what is newer as an instant", () => {
    const sameInstant = { ...bob, updatedAt: "2020-01-06T23:00:00+14:00" };
    const { gained } = preview({
      patients: [later(ann), sameInstant],
      images: [anImage(back)],
    });
    expect(gained).toEqual({
      extra: { patients: 0, lesions: 0, images: 1 },
      newer: { patients: 1, lesions: 0, images: 0 },
    });
  });

  it("names each lesion or image that would change patient", () => {
    const movedLesion = { lesions: [later(arm, { patientId: bob.id }), back] };
    const movedImage = { images: [later(image, { lesionId: back.id })] };
    expect(linesOf(movedLesion)).toEqual([
      "Forearm 1: from P-01 (Ann) to P-02",
    ]);
    expect(linesOf(movedImage)).toEqual([
      expect.stringMatching(
        /^Forearm 1 · .*2026.*: from P-01 \(Ann\) to P-02$/,
      ),
    ]);
    expect(linesOf({}, { ...movedLesion, ...movedImage })).toEqual([]);
  });

  it("names an image that moves to a lesion which is another patient's here", () => {
    const inFile = {
      lesions: [arm, { ...back, patientId: ann.id, number: 2 }],
      images: [later(image, { lesionId: back.id })],
    };
    expect(linesOf(inFile, { lesions: [arm, later(back)] })).toEqual([
      expect.stringContaining("from P-01 (Ann) to P-02"),
    ]);
  });

  it("names a label that would come to be shared, however it is typed", () => {
    const patients = [ann, bob, aPatient({ label: "p–01" })];
    expect(linesOf({ patients })).toEqual(["p–01: 2 different patients"]);
    expect(
      linesOf({ patients: [ann, later(bob, { label: "P-01" })] }),
    ).toHaveLength(1);
    expect(linesOf({ patients }, { patients })).toEqual([]);
  });

  it("says what Replace would take away", () => {
    const otherPhoto = { images: [{ ...image, sha256: "1".repeat(64) }] };
    expect(preview(otherPhoto).replaceWarning).toMatch("This deletes 1 image");
    const older = { patients: [bob], lesions: [back], images: [] };
    expect(preview(older, { lesions: [arm, later(back)] }).replaceWarning).toBe(
      "This deletes 1 patient, 1 lesion and 1 image that the export doesn't hold. Later changes to 1 lesion on this phone will be lost. It can't be undone.",
    );
    expect(
      preview({}, { patients: [], lesions: [], images: [] }).replaceWarning,
    ).toBeNull();
  });
});

it.each([
  ["abcd1234", "abcd1234", []],
  ["cre\u0300me 12", "cr\u00e8me 12", []],
  ["cre\u0300me 1", "cre\u0300me 1", ["password"]],
  ["🔑🔑🔑🔑", "🔑🔑🔑🔑", ["password"]],
  ["x".repeat(201), "x".repeat(201), ["password"]],
  ["abcd1234", "abcd1234 ", ["confirmation"]],
])(
  "password case %# finds fault with the right field",
  (password, confirmation, fields) => {
    expect(
      Object.keys(passwordProblems({ password, confirmation }) ?? {}),
    ).toEqual(fields);
  },
);

it("a record's nonce is the header's XOR its index, past 32 bits too", () => {
  const asNumber = (bytes) => BigInt(`0x${Buffer.from(bytes).toString("hex")}`);
  fc.assert(
    fc.property(
      fc.uint8Array({ minLength: 33, maxLength: 33 }),
      fc.maxSafeNat(),
      (header, index) => {
        const { nonce } = recordParams({ header }, index, new Uint8Array(5));
        return (
          asNumber(nonce) === (asNumber(header.subarray(21)) ^ BigInt(index))
        );
      },
    ),
  );
});

it("loads keep every file in order, and only a lone file is over the size", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(100e6)), (sizes) => {
      const loads = inLoads(sizes, (size) => size);
      expect(loads.flat()).toEqual(sizes);
      for (const load of loads.filter(({ length }) => length !== 1)) {
        expect(load.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(
          LOAD_BYTES,
        );
      }
    }),
  );
});
