import type * as ZipArchive from "react-native-zip-archive";
import type { Zip, ZipEntry } from "../../core/device/zip";
import { messageOf } from "../../core/errors";
import { folderOf, type AppStorage, type Locate } from "../storage/app-storage";

type Library = Pick<
  typeof ZipArchive,
  "NO_COMPRESSION" | "listContents" | "unzip" | "zip"
>;

/** File systems refuse writes a little before they count nothing free. */
const AS_GOOD_AS_FULL_BYTES = 50e6;

const leavesFolder = (name: string) =>
  /^[/\\]|(^|[/\\])\.\.([/\\]|$)/.test(name);

export function createPhoneZip(
  library: Library,
  { disk, reach }: AppStorage,
): Zip {
  /** On iOS the library's errors never say that the disk is full. */
  const writing = (work: (locate: Locate) => Promise<void>) =>
    reach((locate) =>
      work(locate).catch(async (error) => {
        if ((await disk.freeBytes()) > AS_GOOD_AS_FULL_BYTES) throw error;
        throw new Error(`ENOSPC: ${messageOf(error)}`);
      }),
    );

  async function filesIn(zip: string): Promise<ZipEntry[]> {
    return (await library.listContents(zip))
      .filter(({ isDirectory }) => !isDirectory)
      .map(({ path, size }) => ({ name: path, size }));
  }

  return {
    pack: (folder, zip) =>
      writing(async (locate) => {
        const target = locate(zip);
        // Android would add to a ZIP that is already there.
        await disk.remove(target);
        await disk.makeFolder(folderOf(target));
        await library.zip(locate(folder), target, library.NO_COMPRESSION);
      }),

    list: (zip) => reach((locate) => filesIn(locate(zip))),

    async unpack(zip, folder, names) {
      if (names.some(leavesFolder)) throw new Error("Unsafe path in the ZIP");
      const wanted = new Set(names);
      const entries = await reach((locate) => filesIn(locate(zip)));
      const found = entries
        .map(({ name }) => name)
        .filter((name) => wanted.has(name));
      if (found.length === 0) return;
      // The library takes each name for a folder too, and would unpack all that lies under it.
      const unasked = entries
        .filter(({ name }) => !wanted.has(name))
        .map(({ name }) => name.replaceAll("\\", "/"));
      if (
        unasked.some((other) =>
          found.some((name) => `${other}/`.startsWith(`${name}/`)),
        )
      ) {
        throw new Error("Unsafe path in the ZIP");
      }
      await writing(async (locate) => {
        await library.unzip(locate(zip), locate(folder), { entries: found });
      });
    },
  };
}
