import { addMinutes } from "date-fns/addMinutes";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import type {
  Image,
  ImageDetails,
  Lesion,
  Patient,
  PhotoFile,
  Site,
} from "../../src/core/library/records";
import { localTimestamp } from "../../src/core/time/timestamps";

const LONG_AGO = "2020-01-06T09:00:00.000Z";

const identity = () => ({
  id: crypto.randomUUID(),
  createdAt: LONG_AGO,
  updatedAt: LONG_AGO,
});

export function clinicTime(
  today: Date,
  daysAgo: number,
  minutesPastNine: number,
) {
  return localTimestamp(
    addMinutes(startOfDay(subDays(today, daysAgo)), 540 + minutesPastNine),
  );
}

export function madeUpPatient(
  fields: Partial<Patient> & Pick<Patient, "label">,
): Patient {
  return {
    ...identity(),
    name: null,
    birthDate: null,
    recordNumber: null,
    notes: null,
    lastLesionNumber: 0,
    ...fields,
  };
}

export function madeUpLesion(
  fields: Partial<Lesion> &
    Site &
    Pick<Lesion, "patientId" | "number" | "label">,
): Lesion {
  return {
    ...identity(),
    note: null,
    nextCheckOn: null,
    archived: false,
    ...fields,
  };
}

export function madeUpDetails(
  fields: Partial<ImageDetails> & Pick<ImageDetails, "capturedAt">,
): ImageDetails {
  return {
    width: 4032,
    height: 3024,
    zoom: "1x",
    isUV: false,
    dermatoscope: true,
    polarized: null,
    exposureBias: 0,
    whiteBalanceKelvin: 5500,
    tint: 0,
    focusPosition: 0.4,
    focusByHand: false,
    ...fields,
  };
}

export function madeUpImage(
  fields: Partial<Image> & ImageDetails & PhotoFile & Pick<Image, "lesionId">,
): Image {
  return {
    ringX: null,
    ringY: null,
    exported: false,
    updatedAt: fields.capturedAt,
    ...fields,
  };
}
