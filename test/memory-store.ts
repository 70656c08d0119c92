import type {
  ImageFilter,
  LibraryStore,
  LooseFile,
  Page,
  PatientFilter,
} from "../src/core/library/library-store";
import {
  patientSearchTerms,
  patientSearchText,
  unpunctuated,
} from "../src/core/library/patient-search";
import type { Image, Lesion, Patient } from "../src/core/library/records";
import { DEFAULT_SETTINGS } from "../src/core/library/settings";
import { fold, naturalSortKey } from "../src/core/text/folding";
import { dayOf } from "../src/core/time/timestamps";
import { aLesion, anImage, aPatient } from "./builders";

const compare = (a: string, b: string) =>
  Buffer.compare(Buffer.from(a), Buffer.from(b));
const byId = (a, b) => compare(a.id, b.id);
const byLabel = (a, b) =>
  compare(naturalSortKey(a.label), naturalSortKey(b.label)) || byId(a, b);
const latestFirst = (a, b) =>
  compare(dayOf(b.capturedAt), dayOf(a.capturedAt)) ||
  Date.parse(b.capturedAt) - Date.parse(a.capturedAt) ||
  byId(b, a);
const paged = <T>(rows: T[], page?: Page) =>
  page ? rows.slice(page.offset, page.offset + page.limit) : rows;

/** Keeps a record's own fields, as a table does. */
function put<T extends { id: string }>(
  rows: T[],
  added: readonly T[] = [],
  shape: T,
): T[] {
  const trimmed = added.map(
    (record) =>
      Object.fromEntries(
        Object.keys(shape).map((key) => [key, record[key]]),
      ) as T,
  );
  return [
    ...new Map([...rows, ...trimmed].map((row) => [row.id, row])).values(),
  ];
}

function demand(holds: boolean, rule: string) {
  if (!holds) throw new Error(`${rule} constraint failed`);
}

const allDiffer = (values: string[]) => new Set(values).size === values.length;
const has = (rows: { id: string }[], id: string) =>
  rows.some((row) => row.id === id);

/** The plainest `LibraryStore` that meets the contract. */
export function createMemoryStore(): LibraryStore {
  let patients: Patient[] = [];
  let lesions: Lesion[] = [];
  let images: Image[] = [];
  let settings = DEFAULT_SETTINGS;
  const loose = new Map<string, LooseFile>();

  function note(files: readonly LooseFile[]) {
    for (const file of files)
      if (!loose.has(file.filePath)) loose.set(file.filePath, file);
    for (const { filePath } of images) loose.delete(filePath);
  }

  function filed(image: Image) {
    const lesion = lesions.find(({ id }) => id === image.lesionId)!;
    const patient = patients.find(({ id }) => id === lesion.patientId)!;
    return {
      ...image,
      lesionLabel: lesion.label,
      lesionNumber: lesion.number,
      patientId: patient.id,
      patientLabel: patient.label,
    };
  }

  const findImages = ({ ids, fromDay, toDay, ...equal }: ImageFilter) =>
    images
      .map(filed)
      .filter(
        (image) =>
          (!ids || ids.includes(image.id)) &&
          (!fromDay || dayOf(image.capturedAt) >= fromDay) &&
          (!toDay || dayOf(image.capturedAt) <= toDay) &&
          Object.entries(equal).every(
            ([key, value]) => value === undefined || image[key] === value,
          ),
      )
      .sort(latestFirst);

  function summarize(patient: Patient) {
    const own = lesions.filter(({ patientId }) => patientId === patient.id);
    const photos = findImages({ patientId: patient.id });
    const checks = own.flatMap(({ archived, nextCheckOn }) =>
      archived ? [] : (nextCheckOn ?? []),
    );
    return {
      ...patient,
      lesionCount: own.length,
      imageCount: photos.length,
      lastCapturedAt: photos[0]?.capturedAt ?? null,
      nextCheckOn: checks.sort()[0] ?? null,
    };
  }

  const findPatients = ({ search = "", dueBy }: PatientFilter) =>
    patients
      .filter((patient) =>
        patientSearchTerms(search).every((term) =>
          patientSearchText(patient).includes(term),
        ),
      )
      .map(summarize)
      .filter(
        ({ nextCheckOn }) =>
          !dueBy || (nextCheckOn !== null && nextCheckOn <= dueBy),
      )
      .sort(byLabel);

  return {
    getSettings: async () => settings,
    getTotals: async () => ({
      patients: patients.length,
      lesions: lesions.length,
      images: images.length,
      imageBytes: images.reduce((sum, { byteSize }) => sum + byteSize, 0),
      unexportedImages: images.filter(({ exported }) => !exported).length,
    }),
    getPatient: async (id) =>
      patients.filter((patient) => patient.id === id).map(summarize)[0] ?? null,
    listPatients: async (filter, page) => paged(findPatients(filter), page),
    countPatients: async (filter) => findPatients(filter).length,
    findNamesakes: async (label, recordNumber) =>
      patients
        .filter(
          (other) =>
            fold(other.label) === fold(label) ||
            (recordNumber !== null &&
              other.recordNumber !== null &&
              unpunctuated(other.recordNumber) === unpunctuated(recordNumber)),
        )
        .sort(byLabel),
    getLesion: async (id) => lesions.find((lesion) => lesion.id === id) ?? null,
    listLesions: async (patientId) =>
      lesions
        .filter((lesion) => lesion.patientId === patientId)
        .sort((a, b) => a.number - b.number)
        .map((lesion) => {
          const photos = findImages({ lesionId: lesion.id }).map(
            ({ id, filePath, capturedAt }) => ({ id, filePath, capturedAt }),
          );
          return {
            ...lesion,
            imageCount: photos.length,
            latest: photos[0] ?? null,
          };
        }),
    listImages: async (filter, page) => paged(findImages(filter), page),
    listImageIds: async (filter) => findImages(filter).map(({ id }) => id),
    async countImagesByDay(filter) {
      const days = findImages(filter).map(({ capturedAt }) =>
        dayOf(capturedAt),
      );
      return [...new Set(days)].map((day) => ({
        day,
        count: days.filter((other) => other === day).length,
      }));
    },
    async readRecords(patientIds, imageIds) {
      const chosen = (id: string) => !patientIds || patientIds.includes(id);
      return {
        patients: patients.filter(({ id }) => chosen(id)).sort(byId),
        lesions: lesions
          .filter(({ patientId }) => chosen(patientId))
          .sort(byId),
        images: images
          .filter((image) => chosen(filed(image).patientId))
          .filter(({ id }) => !imageIds || imageIds.includes(id))
          .sort(byId),
      };
    },

    async commit(changes) {
      const keptPatients = patients.filter(
        ({ id }) => !changes.deletePatients?.includes(id),
      );
      const keptLesions = lesions.filter(
        ({ id, patientId }) =>
          !changes.deleteLesions?.includes(id) && has(keptPatients, patientId),
      );
      const keptImages = images.filter(
        ({ id, lesionId }) =>
          !changes.deleteImages?.includes(id) && has(keptLesions, lesionId),
      );

      const nextPatients = put(keptPatients, changes.patients, aPatient());
      const nextLesions = put(
        keptLesions,
        changes.lesions,
        aLesion({ id: "" }),
      );
      const nextImages = put(
        keptImages,
        changes.images,
        anImage({ id: "" }),
      ).map((image) =>
        changes.markExported?.includes(image.id)
          ? { ...image, exported: true }
          : image,
      );
      demand(
        nextLesions.every(({ patientId }) => has(nextPatients, patientId)),
        "FOREIGN KEY",
      );
      demand(
        nextImages.every(({ lesionId }) => has(nextLesions, lesionId)),
        "FOREIGN KEY",
      );
      demand(
        allDiffer(
          nextLesions.map(({ patientId, number }) => `${patientId} ${number}`),
        ),
        "UNIQUE",
      );
      demand(allDiffer(nextImages.map(({ filePath }) => filePath)), "UNIQUE");

      const before = images;
      [patients, lesions, images] = [nextPatients, nextLesions, nextImages];
      settings = { ...settings, ...changes.settings };
      note(before.map(({ filePath }) => ({ filePath, cause: "delete" })));
    },

    noteLooseFiles: async (files) => note(files),
    listLooseFiles: async () =>
      [...loose.values()].sort((a, b) => compare(a.filePath, b.filePath)),
    forgetLooseFiles: async (filePaths) =>
      filePaths.forEach((filePath) => loose.delete(filePath)),
  };
}
