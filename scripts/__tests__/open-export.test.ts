import { spawnSync } from "node:child_process";
import fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createFflateZip } from "../../dev/device/fflate-zip";
import { webCrypto } from "../../dev/device/web-crypto";
import {
  aLesion,
  anImage,
  aPatient,
  somePhotoBytes,
} from "../../test/builders";
import { exportBytes, libraryWith, PASSWORD } from "../../test/exports";
import {
  declaringSize,
  draftExport,
  sealZips,
  zipOf,
} from "../../test/forged-exports";
import { createNodePorts } from "../node/node-ports";
import { unpackExport } from "../node/unpack-export";

let home;

beforeEach(() => {
  home = fs.mkdtempSync(join(tmpdir(), "macule-test-"));
});
afterEach(() => fs.rmSync(home, { recursive: true }));

const filesIn = (folder) =>
  fs
    .readdirSync(join(home, folder), { recursive: true })
    .filter((name) => fs.statSync(join(home, folder, name)).isFile())
    .sort();

function unpack(zips, password = PASSWORD) {
  fs.writeFileSync(
    join(home, "a.skx"),
    sealZips(zips, { iterations: 310_000 }).file,
  );
  return unpackExport(
    join(home, "a.skx"),
    join(home, "out"),
    async () => password,
  );
}

it("unpacks the app's export by patient and lesion, from where it was called", async () => {
  const patients = ["1", "2"].map((digit) =>
    aPatient({
      label: "../P-01",
      id: `${digit.repeat(8)}-0000-4000-8000-000000000000`,
    }),
  );
  const lesions = patients.map((patient) =>
    aLesion(patient, { label: "Arm/é" }),
  );
  const jpeg = somePhotoBytes();
  const images = [0, 0, 1].map((at) => ({ ...anImage(lesions[at]), jpeg }));
  const library = await libraryWith(
    { patients, lesions, images },
    { crypto: webCrypto },
  );
  fs.writeFileSync(
    join(home, "a.skx"),
    await exportBytes(library, { password: " crème 123 " }),
  );

  const run = spawnSync(
    process.execPath,
    ["--import", "tsx", "scripts/open-export.ts", "a.skx", "out"],
    {
      input: " crème 123 \r\n",
      env: { ...process.env, INIT_CWD: home },
      encoding: "utf8",
    },
  );
  expect(run).toMatchObject({ status: 0, stderr: "" });
  const photos = [
    "P-01 (11111111)/1 Arm-é/Arm-é_20261103-091502-2.jpg",
    "P-01 (11111111)/1 Arm-é/Arm-é_20261103-091502.jpg",
    "P-01 (22222222)/1 Arm-é/Arm-é_20261103-091502.jpg",
  ];
  expect(filesIn("out")).toEqual([...photos, "manifest.json"]);
  const read = (name) => fs.readFileSync(join(home, "out", name));
  for (const name of photos) expect(read(name).equals(jpeg)).toBe(true);
  expect(JSON.parse(read("manifest.json")).patients).toEqual(patients);
});

it("leaves nothing after a wrong password, names what it skips, and never overwrites", async () => {
  const draft = draftExport();
  delete draft.photos[draft.manifest.images[0].fileName];
  await expect(unpack([zipOf(draft)], "wrong")).rejects.toThrow(
    "Password incorrect",
  );
  expect(fs.readdirSync(join(home, "out"))).toHaveLength(0);
  expect(await unpack([zipOf(draft)])).toEqual({
    saved: 1,
    skipped: [expect.stringMatching(/^P-01 · Forearm 1 · .*missing/)],
  });
  await expect(unpack([zipOf(draft)])).rejects.toThrow("isn't empty");
});

it("stops at an entry that inflates past its declared size", async () => {
  const draft = draftExport(1);
  const [{ fileName }] = draft.manifest.images;
  draft.photos[fileName] = new Uint8Array(1e6);
  await expect(
    unpack([declaringSize(zipOf(draft), fileName, 10)]),
  ).rejects.toThrow("file damaged");
  expect(filesIn("out")).toEqual(["manifest.json"]);
});

it("the computer's ZIP port packs what another library reads", async () => {
  const { files, zip } = createNodePorts(home);
  const jpeg = somePhotoBytes();
  await files.write("scratch/in/images/a.jpg", [jpeg]);
  await zip.pack("scratch/in", "scratch/a.zip");
  await createFflateZip(files).unpack("scratch/a.zip", "scratch/out", [
    "images/a.jpg",
  ]);
  expect((await files.read("scratch/out/images/a.jpg")).equals(jpeg)).toBe(
    true,
  );
});
