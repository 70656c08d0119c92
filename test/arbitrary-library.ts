import fc from "fast-check";

const orNull = (arbitrary) => fc.option(arbitrary, { nil: null, freq: 3 });

const text = fc
  .oneof(fc.string(), fc.string({ unit: "grapheme" }), fc.constant("'\"\\\n%_"))
  // SQLite's decoder in the tests drops a byte-order mark at the start.
  .filter((value) => !value.startsWith("\ufeff"));
const label = fc.oneof(
  fc.constantFrom("P-01", "p-01", "P-02"),
  text.filter((value) => /\S/.test(value)),
);
// JSON has no negative zero.
const real = (min, max) =>
  fc.double({ min, max, noNaN: true }).map((value) => value + 0);

const date = fc
  .date({
    min: new Date("1900-01-01"),
    max: new Date("2100-01-01"),
    noInvalidDate: true,
  })
  .map((value) => value.toISOString());
const day = date.map((value) => value.slice(0, 10));
const timestamp = fc.oneof(
  fc.constantFrom("2026-01-01T12:00:00Z", "2026-01-01T13:00:00.000+01:00"),
  fc
    .tuple(date, fc.constantFrom("Z", "+05:45", "-08:00"))
    .map(([value, offset]) => value.replace("Z", offset)),
);

// Few ids, so that two libraries have records in common, filed in different ways.
const id = fc
  .nat(7)
  .map((digit) => `0000000${digit}-abcd-4000-8000-000000000000`);
const some = (fields, maxLength) =>
  fc.uniqueArray(
    fc.record(
      { id, updatedAt: timestamp, ...fields },
      { noNullPrototype: true },
    ),
    { maxLength, selector: (record) => record.id },
  );

const patients = some(
  {
    label,
    name: orNull(text),
    birthDate: orNull(day),
    recordNumber: orNull(text),
    notes: orNull(text),
    lastLesionNumber: fc.nat(2),
    createdAt: timestamp,
  },
  4,
);

const lesions = some(
  {
    owner: fc.nat(),
    label,
    siteX: real(-1, 1),
    siteY: real(-1, 1),
    siteZ: real(-1, 1),
    siteRegion: label,
    siteDetail: orNull(text),
    note: orNull(text),
    nextCheckOn: orNull(day),
    archived: fc.boolean(),
    createdAt: timestamp,
  },
  6,
);

const images = some(
  {
    owner: fc.nat(),
    capturedAt: timestamp,
    width: fc.integer({ min: 1, max: 20_000 }),
    height: fc.integer({ min: 1, max: 20_000 }),
    zoom: fc.constantFrom("1x", "2x"),
    isUV: fc.boolean(),
    dermatoscope: orNull(fc.boolean()),
    polarized: orNull(fc.boolean()),
    exposureBias: orNull(real(-8, 8)),
    whiteBalanceKelvin: orNull(fc.integer({ min: 2000, max: 10_000 })),
    tint: orNull(real(-150, 150)),
    focusPosition: orNull(real(0, 1)),
    focusByHand: fc.boolean(),
    ring: orNull(fc.tuple(real(0, 1), real(0, 1))),
    exported: fc.boolean(),
    // Mostly the same photo, as an id names one photo on every phone.
    jpeg: fc.oneof(
      { weight: 3, arbitrary: fc.constant(Uint8Array.of(1, 2, 3)) },
      {
        weight: 2,
        arbitrary: fc.uint8Array({ minLength: 1, maxLength: 300, size: "max" }),
      },
    ),
  },
  6,
);

/** Records that the app could have stored, with every field varied. */
export const arbitraryLibrary = fc
  .record({ patients, lesions, images })
  .map((drawn) => {
    const under = (parents, children, file) =>
      parents.length === 0
        ? []
        : children.map(({ owner, ...child }) =>
            file(child, parents[owner % parents.length]),
          );
    const patients = drawn.patients.map((patient) => ({ ...patient }));
    const lesions = under(patients, drawn.lesions, (lesion, patient) => ({
      ...lesion,
      patientId: patient.id,
      number: ++patient.lastLesionNumber,
    }));
    const images = under(
      lesions,
      drawn.images,
      ({ ring, ...image }, lesion) => ({
        ...image,
        lesionId: lesion.id,
        ringX: ring?.[0] ?? null,
        ringY: ring?.[1] ?? null,
      }),
    );
    // As if the first patient's latest lesion had been deleted.
    if (patients[0]) patients[0].lastLesionNumber += 1;
    return { patients, lesions, images };
  });
