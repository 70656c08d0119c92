import type { Path } from "../../../core/device/files";
import type { ExportPorts } from "./job";

type PutEntry = (name: string, bytes: Uint8Array) => Promise<void>;

/** Zips what `fill` puts in, by way of `folder`. Null when it puts nothing. */
export async function packZip(
  ports: ExportPorts,
  folder: Path,
  fill: (put: PutEntry) => Promise<void>,
): Promise<Path | null> {
  const sizes = new Map<string, number>();
  await fill((name, bytes) => {
    sizes.set(name, bytes.length);
    return ports.files.write(`${folder}/${name}`, [bytes]);
  });
  if (sizes.size === 0) return null;

  const zip = `${folder}.zip` as Path;
  await ports.zip.pack(folder, zip);
  // The read-back proves that the ZIP was stored, but not that it is complete.
  for (const { name, size } of await ports.zip.list(zip)) {
    if (sizes.get(name) === size) sizes.delete(name);
  }
  if (sizes.size > 0) throw new Error("The ZIP lacks some of its files");
  await ports.files.remove(folder);
  return zip;
}
