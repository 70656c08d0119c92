import { addDays } from "date-fns/addDays";
import type { Library } from "../../src/core/library/library";
import type {
  Image,
  ImageDetails,
  Lesion,
  Patient,
} from "../../src/core/library/records";
import { localDay } from "../../src/core/time/timestamps";
import type { SkinScene } from "../fixtures/paint-skin";
import { imaging } from "../imaging/imaging-client";
import { DEMO_PATIENTS } from "./demo-patients";
import {
  clinicTime,
  madeUpDetails,
  madeUpImage,
  madeUpLesion,
  madeUpPatient,
} from "./made-up-records";

const SIZE = { width: 1200, height: 900 };
const EXPOSURES = [0.7, 0.3, -0.3, 0, 1];

export async function fillDemo(library: Library) {
  const { clock, crypto, encoding } = library.device;
  const today = clock.now();
  const intake = library.beginIntake();
  const patients: Patient[] = [];
  const lesions: Lesion[] = [];
  const images: Promise<Image>[] = [];

  async function photograph(
    patient: Patient,
    lesionId: string,
    scene: SkinScene,
    details: ImageDetails,
  ) {
    const id = crypto.randomUuid();
    const dermatoscope = details.dermatoscope === true;
    const jpeg = await imaging().paint({ ...scene, ...details, dermatoscope });
    const origin = {
      patientId: patient.id,
      patientLabel: patient.label,
      lesionId,
      details,
    };
    return madeUpImage({
      ...details,
      ...(!dermatoscope && { ringX: 0.5, ringY: 0.5 }),
      id,
      lesionId,
      filePath: await intake.add(id, jpeg, origin),
      sha256: encoding.toHex(await crypto.sha256(jpeg)),
      byteSize: jpeg.length,
    });
  }

  for (const [
    tone,
    { lesions: planned, visitsDaysAgo, ...fields },
  ] of DEMO_PATIENTS.entries()) {
    const patient = madeUpPatient({
      ...fields,
      lastLesionNumber: planned.length,
    });
    patients.push(patient);
    for (const [
      index,
      { site, nextCheckInDays, hasUV, hasLocator, ...rest },
    ] of planned.entries()) {
      const lesion = madeUpLesion({
        ...rest,
        ...site,
        patientId: patient.id,
        number: index + 1,
        nextCheckOn:
          nextCheckInDays === undefined
            ? null
            : localDay(addDays(today, nextCheckInDays)),
      });
      const seed = lesions.push(lesion);
      for (const [visit, daysAgo] of visitsDaysAgo.entries()) {
        const kinds = [
          hasLocator && visit === 0 && { dermatoscope: false },
          hasUV && visit > 0 && { isUV: true },
          { polarized: true },
        ];
        for (const [turn, kind] of kinds.entries()) {
          if (!kind) continue;
          const details = madeUpDetails({
            ...SIZE,
            ...kind,
            capturedAt: clinicTime(
              today,
              daysAgo,
              tone * 45 + index * 3 + turn,
            ),
            exposureBias: EXPOSURES[index % EXPOSURES.length],
            whiteBalanceKelvin: 5200 + index * 200,
          });
          images.push(
            photograph(patient, lesion.id, { seed, tone, visit }, details),
          );
        }
      }
    }
  }

  const records = { patients, lesions, images: await Promise.all(images) };
  await intake.commit(() => records);
  await intake.close();
}
