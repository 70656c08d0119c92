import { Zip as ZipStream, type ZipInputFile } from "fflate";
import fs from "node:fs/promises";
import { join, relative, sep } from "node:path";
import { crc32 } from "node:zlib";
import { openPromise, validateFileName, type Entry, type ZipFile } from "yauzl";
import type { Path } from "../../src/core/device/files";
import type { Zip, ZipEntry } from "../../src/core/device/zip";
import { closing } from "../../src/features/backup/data/overlap";
import { createFile, createNodeFiles } from "./node-files";

/** Holds one entry in memory at a time, as the phone's ZIP library does. */
export function createNodeZip(root: string): Zip {
  const files = createNodeFiles(root);

  async function namesIn(folder: Path) {
    const base = join(root, folder);
    const found = await fs.readdir(base, {
      recursive: true,
      withFileTypes: true,
    });
    return found
      .filter((entry) => entry.isFile())
      .map(({ parentPath, name }) =>
        relative(base, join(parentPath, name)).replaceAll(sep, "/"),
      );
  }

  async function forEachEntry(
    zip: Path,
    visit: (name: string, entry: Entry, archive: ZipFile) => unknown,
  ) {
    // Decoding would refuse the whole ZIP for one odd name that nobody asked for.
    const archive = await openPromise(join(root, zip), {
      decodeStrings: false,
    });
    for await (const entry of archive.eachEntry()) {
      const name = entry.fileNameRaw.toString();
      if (!name.endsWith("/")) await visit(name, entry, archive);
    }
  }

  return {
    pack: (folder, zip) =>
      closing(createFile(join(root, zip)), async (out) => {
        const pending: Uint8Array[] = [];
        const stream = new ZipStream((error, chunk) => {
          if (error) throw error;
          pending.push(chunk);
        });
        for (const filename of await namesIn(folder)) {
          const bytes = (await files.read(
            `${folder}/${filename}`,
          )) as Uint8Array<ArrayBuffer>;
          // zlib's checksum is native; fflate's own is several times slower.
          const entry: ZipInputFile = {
            filename,
            compression: 0,
            size: bytes.length,
            crc: crc32(bytes),
          };
          stream.add(entry);
          entry.ondata?.(null, bytes, true);
          await fs.writeFile(out, pending.splice(0));
        }
        stream.end();
        await fs.writeFile(out, pending);
      }),

    async list(zip) {
      const entries: ZipEntry[] = [];
      await forEachEntry(zip, (name, { uncompressedSize }) =>
        entries.push({ name, size: uncompressedSize }),
      );
      return entries;
    },

    unpack: (zip, folder, names) =>
      forEachEntry(zip, async (name, entry, archive) => {
        if (!names.includes(name)) return;
        const problem = validateFileName(name);
        if (problem) throw new Error(problem);
        await closing(createFile(join(root, folder, name)), async (out) =>
          fs.writeFile(out, await archive.openReadStreamPromise(entry)),
        );
      }),
  };
}
