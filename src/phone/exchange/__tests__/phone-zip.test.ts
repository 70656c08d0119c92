import { unzipSync, zipSync } from "fflate";
import { createStorageDouble } from "../../../../test/phone/native-files-double";
import { createPhoneFiles } from "../../storage/phone-files";
import { createPhoneZip } from "../phone-zip";

const BYTES = Uint8Array.of(1, 2, 3);

function phone() {
  const { disk, storage } = createStorageDouble();
  const entriesOf = (zip) =>
    disk.contents()[zip] ? unzipSync(disk.contents()[zip]) : {};
  const library = {
    NO_COMPRESSION: 0,
    zip: jest.fn(async (folder, target, level) => {
      const entries = { ...entriesOf(target), "images/": new Uint8Array() };
      for (const [path, bytes] of Object.entries(disk.contents())) {
        if (path.startsWith(`${folder}/`))
          entries[path.slice(folder.length + 1)] = bytes;
      }
      await disk.files.write(target, [zipSync(entries, { level })]);
    }),
    listContents: async (zip) =>
      Object.entries(entriesOf(zip)).map(([path, bytes]) => ({
        path,
        size: bytes.length,
        isDirectory: path.endsWith("/"),
      })),
    async unzip(zip, folder, { entries }) {
      if (entries.length === 0)
        throw new Error("entries must be a non-empty array");
      for (const [path, bytes] of Object.entries(entriesOf(zip))) {
        if (entries.some((name) => `${path}/`.startsWith(`${name}/`))) {
          await disk.files.write(`${folder}/${path}`, [bytes]);
        }
      }
    },
  };
  return {
    disk,
    library,
    files: createPhoneFiles(storage),
    zip: createPhoneZip(library, storage),
  };
}

it("packs a folder and nothing that an earlier ZIP held, and unpacks what is asked for", async () => {
  const { files, zip } = phone();
  await files.write("scratch/a.zip", [zipSync({ "earlier.jpg": BYTES })]);
  await files.write("scratch/in/manifest.json", [BYTES]);
  await files.write("scratch/in/images/1.jpg", [BYTES, BYTES]);
  await zip.pack("scratch/in", "scratch/a.zip");
  expect(await zip.list("scratch/a.zip")).toEqual([
    { name: "manifest.json", size: 3 },
    { name: "images/1.jpg", size: 6 },
  ]);

  await zip.unpack("scratch/a.zip", "scratch/out", []);
  await zip.unpack("scratch/a.zip", "scratch/out", ["manifest.json", "absent"]);
  expect(await files.list("scratch/out")).toEqual(["manifest.json"]);
});

it.each([
  ["../data/a", []],
  ["/a", []],
  ["b\\..\\..\\a", []],
  ["manifest.json", ["manifest.json/unasked"]],
])("unpacks nothing for %s beside %j", async (name, others) => {
  const { files, disk, zip } = phone();
  await files.write("scratch/a.zip", [
    zipSync(Object.fromEntries([name, ...others].map((each) => [each, BYTES]))),
  ]);
  await expect(
    zip.unpack("scratch/a.zip", "scratch/out", [name]),
  ).rejects.toThrow("Unsafe path");
  expect(Object.keys(disk.contents())).toHaveLength(1);
});

it("blames a failure on the disk only when it is full", async () => {
  const { disk, library, zip } = phone();
  library.zip.mockRejectedValue(new Error("unable to zip"));
  await expect(zip.pack("scratch/in", "scratch/a.zip")).rejects.toThrow(
    /^unable to zip/,
  );
  disk.space.freeBytes = 4096;
  await expect(zip.pack("scratch/in", "scratch/a.zip")).rejects.toThrow(
    "ENOSPC",
  );
});
