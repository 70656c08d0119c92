import { Refusal } from "../../../core/errors";
import type { Changes, Records } from "../../../core/library/library-store";
import type { Image } from "../../../core/library/records";
import { byId, NO_RECORDS, wins } from "./catalogue";
import type { ListedImage, ListedLesion, Manifest } from "./manifest";
import { mergeCharts } from "./merge-charts";

export type ImportMode = "merge" | "replace";

/** What came of one of the file's photos. */
export type Arrival =
  | {
      readonly status: "staged";
      readonly filePath: string;
      readonly byteSize: number;
    }
  | { readonly status: "held" }
  | { readonly status: "skipped" };

export interface ImportPlan {
  readonly changes: Changes & Records;
  readonly renumbered: readonly ListedLesion[];
}

type FileFields = Pick<Image, "filePath" | "sha256" | "byteSize" | "exported">;

/** Undefined when neither the export nor the library has the photo. */
function fileFor(
  { sha256 }: ListedImage,
  arrival: Arrival | undefined,
  own: Image | undefined,
): FileFields | undefined {
  if (arrival?.status === "skipped") return own;
  const source = arrival?.status === "held" ? own : arrival;
  if (!source) {
    throw new Refusal("The library changed during the import. Try again.");
  }
  const { filePath, byteSize } = source;
  return { filePath, byteSize, sha256, exported: true };
}

function imagesToWrite(
  mode: ImportMode,
  local: Records,
  file: Manifest,
  arrivals: ReadonlyMap<string, Arrival>,
): Image[] {
  const ownImages = byId(local.images);
  const images: Image[] = [];
  for (const listed of file.images) {
    const own = ownImages.get(listed.id);
    const photo = fileFor(listed, arrivals.get(listed.id), own);
    if (!photo) continue;
    const { filePath, sha256, byteSize, exported } = photo;
    const ownStays =
      own &&
      mode === "merge" &&
      (sha256 !== listed.sha256 || !wins(listed, own));
    if (ownStays && own.filePath === filePath && own.exported === exported) {
      continue;
    }
    const record = ownStays ? own : listed;
    images.push({ ...record, filePath, sha256, byteSize, exported });
  }
  return images;
}

/** Replace is a merge into nothing, which still uses the photos that are here. */
export function planImport(
  mode: ImportMode,
  local: Records,
  file: Manifest,
  arrivals: ReadonlyMap<string, Arrival>,
): ImportPlan {
  const merging = mode === "merge";
  const { patients, lesions, renumbered } = mergeCharts(
    merging ? local : NO_RECORDS,
    file,
  );
  const changes = {
    deletePatients: merging ? [] : local.patients.map(({ id }) => id),
    patients,
    lesions,
    images: imagesToWrite(mode, local, file, arrivals),
  };
  return { changes, renumbered };
}
