import type { Path } from "../device/files";

/** Each library has a folder here. The last by name is the one in use. */
export const LIBRARIES_FOLDER = "data/libraries";

/** Unsaved shots. Emptied at launch. */
export const TEMP_FOLDER = "data/temp";

/** Spread over 256 folders, which keeps each one quick to search. */
export function filePathFor(hexName: string): string {
  return `${hexName.slice(0, 2)}/${hexName.slice(2)}`;
}

export function tempPath(filePath: string): Path {
  return `${TEMP_FOLDER}/${filePath.replace("/", "")}`;
}

export function journalOf(database: Path): Path {
  return `${database}-journal` as Path;
}

export type LibraryPaths = ReturnType<typeof libraryPaths>;

export function libraryPaths(folder: Path) {
  return {
    folder,
    database: `${folder}/library.db`,
    snapshot: `${folder}/snapshot.db`,
    /** A copy on its way to becoming the snapshot, or the database. */
    draft: `${folder}/draft.db`,
    images: `${folder}/images`,
    image: (filePath: string): Path => `${folder}/images/${filePath}`,
    thumbnail: (filePath: string): Path => `${folder}/thumbnails/${filePath}`,
  } as const;
}
