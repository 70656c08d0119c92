import { createNodeDevice } from "../../../../test/node-device";
import {
  addPatientWithLesion,
  openTestLibrary,
} from "../../../../test/test-library";
import { currentLibraryName } from "../library-folders";
import { readLibraryKeys } from "../library-keys";
import { openLibrary } from "../open-library";
import { migrate, schemaVersion } from "../sql/migrations";
import { openDatabase } from "../sql/open-database";

it("makes no key and no file until the phone has a passcode", async () => {
  const device = createNodeDevice({
    authenticator: { hasPasscode: async () => false },
  });
  expect(await openLibrary(device)).toEqual({ status: "needs-passcode" });
  expect(device.keys.size).toBe(0);
  expect(device.disk.contents()).toEqual({});
});

it("loses nothing when the passcode is removed later", async () => {
  const { device, library } = await openTestLibrary();
  await addPatientWithLesion(library);
  await library.close();
  const again = await openTestLibrary({
    ...device,
    authenticator: { hasPasscode: async () => false },
  });
  expect(await again.library.records.countPatients({})).toBe(1);
});

it("can't open the database with another key", async () => {
  const { device, library } = await openTestLibrary();
  await library.close();
  for (const name of device.keys.keys()) device.keys.set(name, "ab".repeat(32));
  expect(await openLibrary(device)).toEqual({ status: "damaged" });
});

it("empties scratch, and leaves alone a file that no note names", async () => {
  const { device, library } = await openTestLibrary();
  await library.close();
  await device.files.write("scratch/share/photo.jpg", [Uint8Array.of(1)]);
  await device.files.write(library.paths.image("00/unknown"), [
    Uint8Array.of(1),
  ]);
  await (await openTestLibrary(device)).library.settled();
  expect(await device.files.list("scratch")).toEqual([]);
  expect(await device.files.size(library.paths.image("00/unknown"))).toBe(1);
});

it("refuses a database from a newer version, untouched", async () => {
  const { device, library } = await openTestLibrary();
  await library.close();
  const { databaseKeyHex } = await readLibraryKeys(
    device,
    await currentLibraryName(device.files),
  );
  const connection = await openDatabase(
    device.sql,
    library.paths.database,
    databaseKeyHex,
  );
  await connection.transaction([{ sql: "PRAGMA user_version = 999" }]);
  await connection.close();
  const before = Buffer.from(await device.files.read(library.paths.database));
  expect(await openLibrary(device)).toEqual({ status: "from-newer-version" });
  expect(before.equals(await device.files.read(library.paths.database))).toBe(
    true,
  );
});

it("runs each migration once, whole or not at all", async () => {
  const connection = await openDatabase(
    createNodeDevice().sql,
    "data/test.db",
    "ab".repeat(32),
  );
  const first = ["CREATE TABLE t (a)", "INSERT INTO t VALUES (1)"];
  await expect(
    migrate(connection, [first, ["DELETE FROM t", "NONSENSE"]]),
  ).rejects.toBeDefined();
  expect(await schemaVersion(connection)).toBe(1);
  await migrate(connection, [first, ["ALTER TABLE t ADD b DEFAULT 2"]]);
  expect(await connection.query("SELECT * FROM t")).toEqual([{ a: 1, b: 2 }]);
});
