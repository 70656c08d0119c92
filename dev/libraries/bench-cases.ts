import type { Library } from "../../src/core/library/library";
import type { ImageFilter } from "../../src/core/library/library-store";
import type { Image } from "../../src/core/library/records";
import { madeUpImage, madeUpPatient } from "./made-up-records";
import { scatteredLesions } from "./many-lesions";

/** From P-0001 on. The benchmark sees only the thumbnails of as many more. */
const VIEWED_PATIENTS = 5;
/** More cells than the album mounts at once. */
const SCREENFUL = 60;

/** Each lesion gets a copy of these generated images. */
function addPatient(
  library: Library,
  label: string,
  lesionCount: number,
  models: readonly Image[],
) {
  const patient = madeUpPatient({ label, lastLesionNumber: lesionCount });
  const lesions = scatteredLesions(patient.id, lesionCount);
  const images = lesions.flatMap((lesion) =>
    models.map((model) => {
      const id = crypto.randomUUID();
      const filePath = model.filePath.replace(model.id, id);
      return madeUpImage({ ...model, id, filePath, lesionId: lesion.id });
    }),
  );
  return library
    .edit(() => ({ patients: [patient], lesions, images }))
    .then(() => makeFiles(library, "thumbnail", images));
}

/** A generated file is made when it is first read. */
async function makeFiles(
  { device, paths }: Library,
  kind: "image" | "thumbnail",
  images: readonly Image[],
) {
  for (const { filePath } of images)
    await device.files.read(paths[kind](filePath));
}

/**
 * Adds with 40 lesions each and R-1 with 200 to a generated library,
 * and makes the files that the benchmark opens, so that it times only the app.
 */
export async function addBenchCases(library: Library) {
  const { records } = library;
  const screenful = (filter: ImageFilter, offset = 0) =>
    records.listImages(filter, { offset, limit: SCREENFUL });

  const { images: total } = await records.getTotals();
  const midway = (await screenful({}, total / 2)).slice(0, 2);
  await makeFiles(library, "thumbnail", [
    ...(await screenful({})),
    ...(await screenful({ isUV: true })),
    ...(await screenful({}, total - SCREENFUL)),
  ]);
  const page = { offset: 0, limit: 2 * VIEWED_PATIENTS };
  for (const [nth, { id }] of (
    await records.listPatients({}, page)
  ).entries()) {
    const images = await screenful({ patientId: id });
    if (nth < VIEWED_PATIENTS) await makeFiles(library, "image", images);
    await makeFiles(library, "thumbnail", images);
  }
  for (const label of ["Q-1", "Q-2", "Q-3"])
    await addPatient(library, label, 40, midway);
  await addPatient(library, "R-1", 200, []);
}
