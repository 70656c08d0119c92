import { THUMBNAIL } from "../../src/core/library/files/thumbnail-files";
import type { Library } from "../../src/core/library/library";
import { imaging } from "../imaging/imaging-client";
import { DEMO_SITES } from "./demo-sites";
import { generatedPath, sealerOf, templatePath } from "./generated-files";
import {
  clinicTime,
  madeUpDetails,
  madeUpImage,
  madeUpLesion,
  madeUpPatient,
} from "./made-up-records";

const LESIONS = 5;
const VISITS = 5;
const DAYS_BETWEEN_VISITS = 180;
/** After one template for each lesion. */
const UV_TEMPLATE = LESIONS;
const SITES = Object.values(DEMO_SITES);

const times = <T>(length: number, make: (index: number) => T) =>
  Array.from({ length }, (_, index) => make(index));

async function storeTemplate({ device, paths }: Library, index: number) {
  const { crypto, encoding, files, imageRenderer } = device;
  const sealer = await sealerOf(device, paths.folder.split("/").at(-1)!);
  const jpeg = await imaging().paint({
    seed: index,
    width: 4032,
    isUV: index === UV_TEMPLATE,
  });
  const content = { id: crypto.randomUuid(), origin: null, jpeg };
  const small = {
    ...content,
    jpeg: (await imageRenderer.render(jpeg, THUMBNAIL)).bytes,
  };
  await files.write(
    paths.image(templatePath(index)),
    await sealer.seal("original", content),
  );
  await files.write(
    paths.thumbnail(templatePath(index)),
    await sealer.seal("thumbnail", small),
  );
  return {
    sha256: encoding.toHex(await crypto.sha256(jpeg)),
    byteSize: jpeg.length,
  };
}

/** Patients P-0001 and on, each with five lesions of five 12 MP images. */
export async function fillGenerated(library: Library, patientCount: number) {
  const today = library.device.clock.now();
  const templates = await Promise.all(
    times(UV_TEMPLATE + 1, (index) => storeTemplate(library, index)),
  );

  const patients = times(patientCount, (index) =>
    madeUpPatient({
      label: `P-${String(index + 1).padStart(4, "0")}`,
      lastLesionNumber: LESIONS,
    }),
  );
  const lesions = patients.flatMap(({ id }, patient) =>
    times(LESIONS, (index) =>
      madeUpLesion({
        ...SITES[(patient + index) % SITES.length]!,
        patientId: id,
        number: index + 1,
        label: `Mole ${index + 1}`,
      }),
    ),
  );
  const images = lesions.flatMap((lesion, index) =>
    times(VISITS, (visit) => {
      const id = crypto.randomUUID();
      const patient = Math.floor(index / LESIONS);
      const isUV = lesion.number === 1 && visit === 2;
      const template = isUV ? UV_TEMPLATE : lesion.number - 1;
      const daysAgo =
        1 + (patient % DAYS_BETWEEN_VISITS) + visit * DAYS_BETWEEN_VISITS;
      const minutes =
        Math.floor(patient / DAYS_BETWEEN_VISITS) * 30 + lesion.number;
      return madeUpImage({
        ...madeUpDetails({
          isUV,
          capturedAt: clinicTime(today, daysAgo, minutes),
        }),
        ...templates[template]!,
        id,
        lesionId: lesion.id,
        filePath: generatedPath(template, id),
      });
    }),
  );
  await library.edit(() => ({ patients, lesions, images }));
}
