import { saveShots } from "../src/core/library/edits/image-edits";
import { addLesion } from "../src/core/library/edits/lesion-edits";
import { addPatient } from "../src/core/library/edits/patient-edits";
import type { Library } from "../src/core/library/library";
import { openLibrary } from "../src/core/library/open-library";
import type { ImageDetails, PhotoRef } from "../src/core/library/records";
import {
  aPatient,
  LEFT_FOREARM,
  someDetails,
  somePhotoBytes,
} from "./builders";
import { createNodeDevice } from "./node-device";

export async function openTestLibrary(device = createNodeDevice()) {
  const opening = await openLibrary(device);
  if (opening.status === "failed") throw opening.error;
  if (opening.status !== "open") throw new Error(opening.status);
  return { device, ...opening };
}

export async function addPatientWithLesion(
  library: Library,
  patientLabel = "P-01",
) {
  const patientId = await addPatient(
    library,
    aPatient({ label: patientLabel }),
  );
  const lesionId = await addLesion(library, patientId, {
    ...LEFT_FOREARM,
    label: "Forearm 1",
  });
  return { patientId, patientLabel, lesionId };
}

type Owner = Awaited<ReturnType<typeof addPatientWithLesion>>;

export async function takeShot(
  library: Library,
  owner: Owner,
  jpeg: Uint8Array = somePhotoBytes(),
  fields: Partial<ImageDetails> = {},
) {
  const details = someDetails(fields);
  const file = await library.shots.keep(jpeg, { ...owner, details });
  return { ...details, ...file, lesionId: owner.lesionId, jpeg };
}

export async function savePhoto(...args: Parameters<typeof takeShot>) {
  const [library, { patientId }] = args;
  const shot = await takeShot(...args);
  await saveShots(library, patientId, [shot]);
  return shot;
}

export function loadThumbnail({ thumbnails }: Library, photo: PhotoRef) {
  return new Promise((resolve) => {
    const stop = thumbnails.watch(photo, report);
    function report() {
      resolve(thumbnails.peek(photo));
      stop();
    }
    if (thumbnails.peek(photo).status !== "loading") report();
  });
}
