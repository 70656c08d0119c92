import type { Files } from "../../device/files";
import type { LibraryPaths } from "../library-paths";

/** The `filePath` of every photo on disk, whether or not a row names it. */
export async function listStoredPhotos(
  files: Files,
  paths: LibraryPaths,
): Promise<string[]> {
  const folders = (await files.list(paths.images)).map(async (folder) =>
    (await files.list(paths.image(folder))).map((name) => `${folder}/${name}`),
  );
  return (await Promise.all(folders)).flat();
}
