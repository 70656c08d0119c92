import { Refusal } from "../../errors";
import { tempPath } from "../library-paths";
import type { PhotoRef } from "../records";
import type { FileArea } from "./file-area";

export class DamagedImageError extends Refusal {
  constructor() {
    super(
      "This image is damaged. Merging an export that holds it restores it.",
    );
  }
}

/** The camera's JPEG, of a saved image or an unsaved shot. */
export async function readOriginal(
  { device: { files }, paths, sealer }: FileArea,
  { id, filePath }: PhotoRef,
): Promise<Uint8Array> {
  // The third look finds a shot that Save moved between the first two.
  const file =
    (await files.read(paths.image(filePath))) ??
    (await files.read(tempPath(filePath))) ??
    (await files.read(paths.image(filePath)));
  const content = file && (await sealer.unseal("original", file));
  if (content?.id !== id) throw new DamagedImageError();
  return content.jpeg;
}
