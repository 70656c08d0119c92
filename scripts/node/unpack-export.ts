import fs from "node:fs/promises";
import { dirname, join } from "node:path";
import { Refusal } from "../../src/core/errors";
import { UNWATCHED } from "../../src/features/backup/data/job";
import {
  openExport,
  readHeader,
  readPhotos,
} from "../../src/features/backup/data/read-export";
import {
  NO_RECORDS,
  ownersIn,
} from "../../src/features/backup/domain/catalogue";
import { describeSkips } from "../../src/features/backup/domain/import-report";
import {
  MANIFEST_NAME,
  type Manifest,
} from "../../src/features/backup/domain/manifest";
import { mergeCharts } from "../../src/features/backup/domain/merge-charts";
import {
  createNamer,
  safeLabel,
} from "../../src/features/sharing/domain/file-names";
import { openFileReader } from "./node-files";
import { createNodePorts } from "./node-ports";

const SHORT_ID = 8;

/** Each image's path, by id. Two patients can share a label, but never a folder. */
function layOut(manifest: Manifest): Map<string, string> {
  const { patients, images } = manifest;
  const shortIds = new Set(patients.map(({ id }) => id.slice(0, SHORT_ID)));
  const idLength = shortIds.size === patients.length ? SHORT_ID : undefined;
  const ownerOf = ownersIn(mergeCharts(NO_RECORDS, manifest));
  const namers = new Map(
    manifest.lesions.map(({ id }) => [id, createNamer("jpg")]),
  );
  return new Map(
    images.map(({ id, lesionId, capturedAt }) => {
      const { patient, lesion } = ownerOf(lesionId);
      const path = join(
        `${safeLabel(patient.label)} (${patient.id.slice(0, idLength)})`.trim(),
        `${lesion.number} ${safeLabel(lesion.label)}`.trim(),
        namers.get(lesionId)!({
          lesionLabel: lesion.label,
          lesionNumber: lesion.number,
          capturedAt,
        }),
      );
      return [id, path];
    }),
  );
}

/** If the file proves to be damaged part-way, the photos before that point stay. */
export async function unpackExport(
  file: string,
  folder: string,
  askPassword: () => Promise<string | null>,
) {
  const source = { size: null, openReader: () => openFileReader(file) };
  await readHeader(source);
  await fs.mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await fs.readdir(folder)).length > 0) {
    throw new Refusal(`${folder} isn't empty. Name a new or empty folder.`);
  }
  const password = await askPassword();
  if (password === null) throw new Refusal("No password was given.");

  async function save(name: string, content: string | Uint8Array) {
    await fs.mkdir(dirname(join(folder, name)), { recursive: true });
    await fs.writeFile(join(folder, name), content, { flag: "wx" });
  }

  // Scratch is inside the folder, so that no plaintext goes anywhere else.
  const onDisk = createNodePorts(folder);
  // The room that the app keeps in reserve is for a phone's database.
  const ports = {
    ...onDisk,
    files: { ...onDisk.files, freeBytes: async () => Infinity },
  };
  try {
    const opened = await openExport(ports, source, password, UNWATCHED);
    const { manifest } = opened;
    const paths = layOut(manifest);
    await save(MANIFEST_NAME, `${JSON.stringify(manifest, null, 2)}\n`);
    const skips = await readPhotos(ports, opened, UNWATCHED, ({ id }, jpeg) =>
      save(paths.get(id)!, jpeg),
    );
    return {
      saved: paths.size - skips.length,
      skipped: describeSkips(manifest, skips),
    };
  } finally {
    await ports.files.remove("scratch");
  }
}
