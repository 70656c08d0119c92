import { Zip as ZipStream, type ZipInputFile } from "fflate";
import { createReadStream } from "node:fs";
import fs from "node:fs/promises";
import { join, relative, sep } from "node:path";
import { crc32 } from "node:zlib";
import {
  fromRandomAccessReaderPromise,
  RandomAccessReader,
  validateFileName,
  type Entry,
  type ZipFile,
} from "yauzl";
import type { Path } from "../../src/core/device/files";
import type { Zip, ZipEntry } from "../../src/core/device/zip";
import { closing, oneStepAhead } from "../../src/features/backup/data/overlap";
import { createFile, writeAll } from "./node-files";

const PIECE_BYTES = 2 ** 22;

async function openArchive(path: string): Promise<ZipFile> {
  // yauzl's own reader takes 16 kB at a time.
  class InLargePieces extends RandomAccessReader {
    override _readStreamForRange(start: number, end: number) {
      return createReadStream(path, {
        start,
        end: end - 1,
        highWaterMark: PIECE_BYTES,
      });
    }
  }
  const { size } = await fs.stat(path);
  // Decoding would refuse the whole ZIP for one odd name that nobody asked for.
  return fromRandomAccessReaderPromise(new InLargePieces(), size, {
    decodeStrings: false,
  });
}

/** Streams from disk to disk, as the phone's ZIP library does. */
export function createNodeZip(root: string): Zip {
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

  async function emitZip(
    folder: Path,
    emit: (parts: Uint8Array[]) => Promise<void>,
  ) {
    const parts: Uint8Array[] = [];
    const stream = new ZipStream((error, chunk) => {
      if (error) throw error;
      parts.push(chunk);
    });
    // One buffer is filled while the other is written.
    const buffers = [
      Buffer.allocUnsafe(PIECE_BYTES),
      Buffer.allocUnsafe(PIECE_BYTES),
    ];
    for (const filename of await namesIn(folder)) {
      const entry: ZipInputFile = { filename, compression: 0, size: 0, crc: 0 };
      stream.add(entry);
      await closing(fs.open(join(root, folder, filename)), async (file) => {
        for (;;) {
          const { buffer, bytesRead } = await file.read(buffers[0]!);
          const piece = buffer.subarray(0, bytesRead);
          if (bytesRead === 0) return entry.ondata?.(null, piece, true);
          entry.size += bytesRead;
          // zlib's checksum is native, and fflate's own is a loop over bytes.
          entry.crc = crc32(piece, entry.crc);
          entry.ondata?.(null, piece, false);
          await emit(parts.splice(0));
          buffers.reverse();
        }
      });
    }
    stream.end();
    await emit(parts);
  }

  async function forEachEntry(
    zip: Path,
    visit: (name: string, entry: Entry, archive: ZipFile) => unknown,
  ) {
    const archive = await openArchive(join(root, zip));
    for await (const entry of archive.eachEntry()) {
      const name = entry.fileNameRaw.toString();
      if (!name.endsWith("/")) await visit(name, entry, archive);
    }
  }

  return {
    pack: (folder, zip) =>
      closing(createFile(join(root, zip)), (out) =>
        oneStepAhead((handOn) =>
          emitZip(folder, (parts) => handOn(() => writeAll(out, parts))),
        ),
      ),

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
        await closing(createFile(join(root, folder, name)), async (out) => {
          for await (const piece of await archive.openReadStreamPromise(
            entry,
          )) {
            await writeAll(out, [piece]);
          }
        });
      }),
  };
}
