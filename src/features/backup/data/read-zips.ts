import type { Path } from "../../../core/device/files";
import type { ZipEntry } from "../../../core/device/zip";
import { isDiskFull } from "../../../core/errors";
import { requireRoom } from "../../../core/storage/free-space";
import { inLoads, MIB, requireWithin } from "../domain/limits";
import { DamagedFileError } from "../domain/refusals";
import { inScratch } from "./in-scratch";
import type { ExportPorts } from "./job";
import { closing, forEachFile, oneStepAhead } from "./overlap";
import type { NextRecord } from "./sealed-records";

const BYTES_PER_ROOM_CHECK = 16 * MIB;

/** Decrypts the file's next ZIP to `zip`. True when it was the last. */
export async function spoolZip(
  { files }: ExportPorts,
  next: NextRecord,
  zip: Path,
  onBytes: (soFar: number) => void,
): Promise<boolean> {
  let record = await next();
  let bytes = 0;
  let roomFor = 0;
  await closing(files.openWriter(zip), (writer) =>
    oneStepAhead(async (handOn) => {
      for (; ; record = await next()) {
        const { kind, plain } = record;
        bytes += plain.length;
        requireWithin("zipBytes", bytes);
        onBytes(bytes);
        if (bytes > roomFor) {
          await requireRoom(files, BYTES_PER_ROOM_CHECK);
          roomFor += BYTES_PER_ROOM_CHECK;
        }
        await handOn(() => writer.write(plain));
        if (kind !== "zip goes on") return;
      }
    }),
  );
  return record.kind === "file ends";
}

function blameZip(error: unknown): never {
  throw isDiskFull(error) ? error : new DamagedFileError();
}

/** The entries with wanted names. Readers would disagree on a name that is there twice. */
export async function findEntries(
  ports: ExportPorts,
  zip: Path,
  isWanted: (name: string) => boolean,
): Promise<ZipEntry[]> {
  const entries = await ports.zip.list(zip).catch(blameZip);
  const wanted = entries.filter(({ name }) => isWanted(name));
  if (new Set(wanted.map(({ name }) => name)).size < wanted.length) {
    throw new DamagedFileError();
  }
  return wanted;
}

const sizeOf = ({ size }: ZipEntry) => size;

/** Unpacks a load at a time, however much a small ZIP inflates to. */
export async function readEntries(
  ports: ExportPorts,
  zip: Path,
  entries: readonly ZipEntry[],
  take: (name: string, bytes: Uint8Array) => Promise<void>,
): Promise<void> {
  const { files } = ports;
  for (const load of inLoads(entries, sizeOf)) {
    await requireRoom(
      files,
      load.reduce((sum, { size }) => sum + size, 0),
    );
    await inScratch(ports, async (folder) => {
      const names = load.map(({ name }) => name);
      await ports.zip.unpack(zip, folder, names).catch(blameZip);
      await forEachFile(load, sizeOf, async ({ name, size }) => {
        const path: Path = `${folder}/${name}`;
        // An entry that lied about its size must not be read into memory.
        const bytes =
          (await files.size(path)) === size && (await files.read(path));
        if (!bytes) throw new DamagedFileError();
        await take(name, bytes);
      });
    });
  }
}
