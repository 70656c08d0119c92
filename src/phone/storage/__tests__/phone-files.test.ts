import {
  createStorageDouble,
  FOLDERS,
} from "../../../../test/phone/native-files-double";
import { createPhoneFiles } from "../phone-files";

const DIGITS = Uint8Array.of(0, 1, 2, 3, 4, 5, 6, 7, 8, 9);

function phone() {
  const double = createStorageDouble();
  return { ...double, files: createPhoneFiles(double.storage) };
}

it("writes only the bytes that a view shows", async () => {
  const { files, disk } = phone();
  await files.write("data/a/b", [DIGITS.subarray(1, 3), DIGITS.subarray(8)]);
  const writer = await files.openWriter("scratch/c");
  await Promise.all([
    writer.write(DIGITS.subarray(4, 6)),
    writer.write(DIGITS.subarray(0, 1)),
    writer.close(),
  ]);

  expect(disk.contents()).toEqual({
    [`${FOLDERS.data}/a/b`]: Uint8Array.of(1, 2, 8, 9),
    [`${FOLDERS.scratch}/c`]: Uint8Array.of(4, 5, 0),
  });
  const reader = await files.openReader("data/a/b");
  expect([await reader.read(3), await reader.read(3)]).toEqual([
    Uint8Array.of(1, 2, 8),
    Uint8Array.of(9),
  ]);
});

it("tells a missing file from an empty one, and from a failure", async () => {
  const { files, native } = phone();
  await files.write("data/empty", []);
  expect([
    await files.read("data/empty"),
    await files.size("data/empty"),
  ]).toEqual([new Uint8Array(), 0]);
  expect([
    await files.read("data/none"),
    await files.size("data/none"),
  ]).toEqual([null, null]);
  native.list.mockRejectedValueOnce(new Error("EIO"));
  await expect(files.list("data/libraries")).rejects.toThrow("EIO");
});

it("syncs the files, then each folder above them once, in one call", async () => {
  const { files, native } = phone();
  await files.sync([]);
  await files.sync([
    "data/images/aa/1",
    "data/images/aa/2",
    "data/images/bb/3",
  ]);
  const inData = [
    "/images/aa/1",
    "/images/aa/2",
    "/images/bb/3",
    "/images/aa",
    "/images",
    "",
  ];
  expect(native.sync.mock.calls).toEqual([
    [
      [
        ...inData.map((path) => FOLDERS.data + path),
        "/app/no_backup",
        `${FOLDERS.data}/images/bb`,
      ],
    ],
  ]);
});

it.each(["data/", "data//a", "scratch/../data", "scratch/a/.."])(
  "refuses the path %s",
  async (path) => {
    await expect(phone().files.remove(path)).rejects.toThrow(
      "empty or a relative part",
    );
  },
);

it("writes nothing until the folders are protected, and tries again", async () => {
  const { files, native, disk } = phone();
  native.prepareFolders.mockRejectedValueOnce(new Error("EPERM"));
  await expect(files.write("data/a", [DIGITS])).rejects.toThrow("EPERM");
  expect(disk.contents()).toEqual({});
  await files.write("data/a", [DIGITS]);
  expect(await files.read("data/a")).toEqual(DIGITS);
  expect(native.prepareFolders).toHaveBeenCalledTimes(2);
});
