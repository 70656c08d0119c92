import type { Files, Path } from "../../src/core/device/files";
import type { Zip, ZipEntry } from "../../src/core/device/zip";
import { unzipSync, zipSync } from "fflate";

export function createFflateZip(
  files: Pick<Files, "list" | "read" | "write">,
): Zip {
  async function readAll(
    folder: Path,
    prefix = "",
  ): Promise<[string, Uint8Array][]> {
    const children = (await files.list(folder)).map(
      async (name): ReturnType<typeof readAll> => {
        const bytes = await files.read(`${folder}/${name}`);
        return bytes
          ? [[prefix + name, bytes]]
          : readAll(`${folder}/${name}`, `${prefix}${name}/`);
      },
    );
    return (await Promise.all(children)).flat();
  }

  async function unzip(zip: Path, wanted: (entry: ZipEntry) => boolean) {
    const bytes = await files.read(zip);
    if (!bytes) throw new Error(`ENOENT: ${zip}`);
    return unzipSync(bytes, {
      filter: ({ name, originalSize }) =>
        !name.endsWith("/") && wanted({ name, size: originalSize }),
    });
  }

  return {
    async pack(folder, zip) {
      await files.write(zip, [
        zipSync(Object.fromEntries(await readAll(folder)), { level: 0 }),
      ]);
    },

    async list(zip) {
      const entries: ZipEntry[] = [];
      await unzip(zip, (entry) => {
        entries.push(entry);
        return false;
      });
      return entries;
    },

    async unpack(zip, folder, names) {
      const unpacked = await unzip(zip, ({ name }) => names.includes(name));
      for (const [name, bytes] of Object.entries(unpacked)) {
        if (name.split("/").includes(".."))
          throw new Error(`Unsafe path: ${name}`);
        await files.write(`${folder}/${name}`, [bytes]);
      }
    },
  };
}
