import { randomBytes, randomUUID } from "node:crypto";
import {
  madeUpDetails,
  madeUpImage,
  madeUpLesion,
  madeUpPatient,
} from "../dev/libraries/made-up-records";
import type {
  Image,
  ImageDetails,
  Lesion,
  Patient,
} from "../src/core/library/records";

export const LEFT_FOREARM = {
  siteX: 0.395,
  siteY: 0.282,
  siteZ: 0.14,
  siteRegion: "left forearm",
  siteDetail: "left volar forearm",
};

export const aPatient = (fields: Partial<Patient> = {}) =>
  madeUpPatient({ label: "P-01", ...fields });

export const aLesion = (
  patient: { id: string },
  fields: Partial<Lesion> = {},
) =>
  madeUpLesion({
    ...LEFT_FOREARM,
    patientId: patient.id,
    number: 1,
    label: "Forearm 1",
    ...fields,
  });

export const someDetails = (fields: Partial<ImageDetails> = {}) =>
  madeUpDetails({ capturedAt: "2026-11-03T09:15:02+01:00", ...fields });

/** A row with no file behind it. */
export const anImage = (lesion: { id: string }, fields: Partial<Image> = {}) =>
  madeUpImage({
    ...someDetails(),
    id: randomUUID(),
    lesionId: lesion.id,
    filePath: `00/${randomUUID()}`,
    sha256: "0".repeat(64),
    byteSize: 1000,
    ...fields,
  });

export const JPEG_SIGNATURE = Buffer.from("ffd8ffe000104a464946", "hex");

/** Starts like a JPEG, and is unlike any other. */
export const somePhotoBytes = (size = 200) =>
  new Uint8Array(Buffer.concat([JPEG_SIGNATURE, randomBytes(size)]));
