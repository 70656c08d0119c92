import { Mutex } from "async-mutex";
import { outdatingSnapshot, type Edit, type Plan } from "../edit";
import { newFilePath, type FileArea } from "./file-area";
import type { Origin } from "./sealing";

/** Each commit notes twice as many names as the last, up to this many. */
const NAMES_PER_NOTE = 64;

/** Photos staged in the library's folder, which no row names until `commit`. */
export interface Intake {
  /** Gives the staged photo's `filePath`. */
  add(id: string, jpeg: Uint8Array, origin: Origin): Promise<string>;
  commit(plan: Plan): Promise<void>;
  /** Removes whatever no row took. Call it last, once every `add` has finished. */
  close(): Promise<void>;
}

export function beginIntake(
  { device, paths, sealer, loose }: FileArea,
  edit: Edit,
): Intake {
  const noted: string[] = [];
  const naming = new Mutex();
  let used = 0;

  async function nextName(): Promise<string> {
    const spare = noted[used];
    if (spare !== undefined) {
      used += 1;
      return spare;
    }
    const length = Math.min(noted.length + 1, NAMES_PER_NOTE);
    const fresh = Array.from({ length }, () => newFilePath(device));
    await loose.hold(fresh, "import");
    noted.push(...fresh);
    return nextName();
  }

  return {
    async add(id, jpeg, origin) {
      const filePath = await naming.runExclusive(nextName);
      const file = await sealer.seal("original", { id, origin, jpeg });
      await device.files.write(paths.image(filePath), file);
      return filePath;
    },
    async commit(plan) {
      await device.files.sync(noted.slice(0, used).map(paths.image));
      await edit(async (records) => outdatingSnapshot(await plan(records)));
    },
    close() {
      loose.release(noted);
      return loose.sweep();
    },
  };
}
