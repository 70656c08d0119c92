import type * as DocumentPicker from "@react-native-documents/picker";
import type { MaculeDocuments } from "macule-native";
import type { PickedFolder, Picker } from "../../core/device/picker";
import { codeOf } from "../error-code";
import { readerOf, writerOf } from "../storage/byte-streams";
import type { StorageGate } from "../storage/storage-gate";

type Library = Pick<
  typeof DocumentPicker,
  "errorCodes" | "pick" | "pickDirectory" | "releaseSecureAccess"
>;

export function createPhonePicker(
  library: Library,
  documents: MaculeDocuments,
  gate: StorageGate,
): Picker {
  function nullIfCancelled(error: unknown): null {
    if (codeOf(error) === library.errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }

  const releasing = (uri: string) => async () => {
    await library.releaseSecureAccess([uri]);
  };

  const readerAt = async (uri: string) =>
    readerOf(await documents.openInput(uri), gate);

  function folderAt(uri: string, folderName: string): PickedFolder {
    async function uriOf(name: string) {
      const entry = (await documents.list(uri)).find(
        (each) => each.name === name,
      );
      if (!entry) throw new Error(`ENOENT: ${name}`);
      return entry.uri;
    }

    // Android would quietly pick another name. Most drives ignore case.
    async function requireFree(name: string) {
      const entries = await documents.list(uri);
      if (
        entries.some((each) => each.name.toLowerCase() === name.toLowerCase())
      ) {
        throw new Error(`EEXIST: ${name}`);
      }
    }

    return {
      name: folderName,
      release: releasing(uri),

      freeBytes: () =>
        gate.pass(async () => (await documents.freeBytes(uri)) ?? null),

      list: () =>
        gate.pass(async () =>
          (await documents.list(uri)).map(({ name }) => name),
        ),

      openReader: (name) => gate.pass(async () => readerAt(await uriOf(name))),

      openWriter: (name) =>
        gate.pass(async () => {
          await requireFree(name);
          return writerOf(await documents.createFile(uri, name), gate);
        }),

      rename: (from, to) =>
        gate.pass(async () => {
          await requireFree(to);
          await documents.rename(await uriOf(from), to);
        }),

      remove: (name) =>
        gate.pass(async () => {
          for (const entry of await documents.list(uri)) {
            if (entry.name === name) await documents.remove(entry.uri);
          }
        }),
    };
  }

  return {
    async pickFile() {
      // The default mode would copy the whole export into the app first.
      const picked = await library
        .pick({ mode: "open" })
        .catch(nullIfCancelled);
      if (!picked) return null;
      const [{ uri, name, size }] = picked;
      return {
        name: name ?? "Unnamed file",
        size,
        openReader: () => gate.pass(() => readerAt(uri)),
        release: releasing(uri),
      };
    },

    async pickFolder() {
      const picked = await library
        .pickDirectory({ requestLongTermAccess: false })
        .catch(nullIfCancelled);
      if (!picked) return null;
      const name = await documents
        .folderName(picked.uri)
        .catch(() => "Unnamed folder");
      return folderAt(picked.uri, name);
    },
  };
}
