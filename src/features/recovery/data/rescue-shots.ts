import type { Files } from "../../../core/device/files";
import {
  filePathFor,
  TEMP_FOLDER,
  tempPath,
  type LibraryPaths,
} from "../../../core/library/library-paths";

/** Shots that can no longer be saved join the photos that will be offered for filing. */
export async function rescueUnsavedShots(
  files: Files,
  paths: LibraryPaths,
): Promise<void> {
  const shots = (await files.list(TEMP_FOLDER)).map(filePathFor);
  for (const filePath of shots)
    await files.move(tempPath(filePath), paths.image(filePath));
  await files.sync(shots.map(paths.image));
}
