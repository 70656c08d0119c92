import type { Path } from "../device/files";

/** Each library has a folder here. The last by name is the one in use. */
export const LIBRARIES_FOLDER = "data/libraries";

/** Unsaved shots. Emptied at launch. */
export const TEMP_FOLDER = "data/temp";

export function tempPath(filePath: string): Path {
  return `${TEMP_FOLDER}/${filePath.replace("/", "")}`;
}

export type LibraryPaths = ReturnType<typeof libraryPaths>;

export function libraryPaths(folder: Path) {
  return {
    folder,
    database: `${folder}/library.db`,
    images: `${folder}/images`,
    image: (filePath: string): Path => `${folder}/images/${filePath}`,
    thumbnail: (filePath: string): Path => `${folder}/thumbnails/${filePath}`,
  } as const;
}
