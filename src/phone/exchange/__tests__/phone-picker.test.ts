import { createMemoryDisk } from "../../../../test/memory-disk";
import {
  inputFileOn,
  outputFileOn,
} from "../../../../test/phone/native-files-double";
import { OPEN_GATE } from "../../storage/storage-gate";
import { createPhonePicker } from "../phone-picker";

const OLD = Uint8Array.of(1, 2, 3);
const NEW = Uint8Array.of(4, 5);

function phone() {
  const { files, contents } = createMemoryDisk({ "drive/Old.skx": OLD });
  const library = {
    errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED" },
    pick: jest.fn(async () => [
      { uri: "drive/Old.skx", name: "Old.skx", size: null },
    ]),
    pickDirectory: jest.fn(async () => ({ uri: "drive" })),
    releaseSecureAccess: jest.fn(async () => null),
  };
  const documents = {
    folderName: async () => "Drive",
    freeBytes: async () => undefined,
    list: async (uri) =>
      (await files.list(uri)).map((name) => ({ name, uri: `${uri}/${name}` })),
    createFile: async (uri, name) =>
      outputFileOn(await files.openWriter(`${uri}/${name}`)),
    openInput: async (uri) => inputFileOn(await files.openReader(uri)),
    rename: (uri, name) => files.move(uri, `drive/${name}`),
    remove: files.remove,
  };
  return {
    library,
    contents,
    picker: createPhonePicker(library, documents, OPEN_GATE),
  };
}

it("reads a picked file where it lies, each time from its start", async () => {
  const { picker, library } = phone();
  const file = await picker.pickFile();
  expect(library.pick).toHaveBeenCalledWith({ mode: "open" });
  expect(file).toMatchObject({ name: "Old.skx", size: null });
  await (await file.openReader()).read(2);
  expect(await (await file.openReader()).read(9)).toEqual(OLD);
  await file.release();
  expect(library.releaseSecureAccess).toHaveBeenCalledWith(["drive/Old.skx"]);
});

it("writes, renames and removes in a picked folder, never over another file", async () => {
  const { picker, contents } = phone();
  const folder = await picker.pickFolder();
  expect([folder.name, await folder.freeBytes()]).toEqual(["Drive", null]);

  await expect(folder.openWriter("old.SKX")).rejects.toThrow("EEXIST");
  const writer = await folder.openWriter("New.part");
  await writer.write(NEW);
  await writer.close();
  await expect(folder.rename("New.part", "Old.skx")).rejects.toThrow("EEXIST");
  await folder.rename("New.part", "New.skx");
  expect(await folder.list()).toEqual(["Old.skx", "New.skx"]);
  expect(await (await folder.openReader("New.skx")).read(9)).toEqual(NEW);

  await expect(folder.openReader("New.part")).rejects.toThrow("ENOENT");
  await folder.remove("New.part");
  await folder.remove("New.skx");
  expect(contents()).toEqual({ "drive/Old.skx": OLD });
});

it.each([
  ["pickFile", "pick"],
  ["pickFolder", "pickDirectory"],
])("%s tells a cancel from a failure", async (call, libraryCall) => {
  const { picker, library } = phone();
  library[libraryCall]
    .mockRejectedValueOnce({ code: "OPERATION_CANCELED" })
    .mockRejectedValueOnce(new Error("Busy"));
  expect(await picker[call]()).toBeNull();
  await expect(picker[call]()).rejects.toThrow("Busy");
});
