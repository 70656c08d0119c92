import type { Device } from "../../src/core/device/device";
import type { Path } from "../../src/core/device/files";
import { createSealer } from "../../src/core/library/files/sealing";
import { readLibraryKeys } from "../../src/core/library/library-keys";
import { joinBytes } from "../../src/core/storage/join-bytes";

/** A generated library holds a few sealed templates, and its rows name one each. */
export const templatePath = (template: number | string) =>
  `templates/${template}`;

export const generatedPath = (template: number, id: string) =>
  `${id.slice(0, 2)}/generated-${template}-${id}`;

const GENERATED =
  /^(data\/libraries\/([^/]+)\/(images|thumbnails))\/..\/generated-(\d+)-(.+)$/;

export async function sealerOf(device: Device, libraryName: string) {
  const keys = await readLibraryKeys(device, libraryName);
  if (!keys) throw new Error("The library has no key");
  return createSealer(device, keys.fileKey);
}

/** Makes a generated row's sealed file from its template when it is first read. */
export function withGeneratedFiles(device: Device): Device {
  const { files } = device;
  const stamps = new Map<string, ReturnType<typeof loadStamp>>();
  const beingWritten = new Map<Path, Promise<Uint8Array>>();

  async function loadStamp(
    template: Path,
    libraryName: string,
    kind: "original" | "thumbnail",
  ) {
    const sealer = await sealerOf(device, libraryName);
    const content = (await sealer.unseal(kind, (await files.read(template))!))!;
    return async (id: string) => {
      // Equal thumbnails would be decoded only once, so each ends in its id.
      const jpeg =
        kind === "thumbnail"
          ? joinBytes([content.jpeg, device.encoding.toUtf8(id)])
          : content.jpeg;
      return joinBytes(await sealer.seal(kind, { ...content, id, jpeg }));
    };
  }

  function make(
    path: Path,
    [, folder, libraryName = "", area, template = "", id = ""]: string[],
  ) {
    const source = `${folder}/${templatePath(template)}` as Path;
    const stamp =
      stamps.get(source) ??
      loadStamp(
        source,
        libraryName,
        area === "images" ? "original" : "thumbnail",
      );
    stamps.set(source, stamp);
    const made = stamp.then((sealAs) => sealAs(id));
    const forget = () => beingWritten.delete(path);
    beingWritten.set(path, made);
    made.then((file) => files.write(path, [file])).then(forget, forget);
    return made;
  }

  async function read(path: Path) {
    const stored = await (beingWritten.get(path) ?? files.read(path));
    const parts = GENERATED.exec(path);
    if (stored?.length || !parts) return stored;
    return beingWritten.get(path) ?? make(path, parts);
  }

  return { ...device, files: { ...files, read } };
}
