import { createPresenceDouble } from "../../../../test/phone/app-state-double";
import { createStorageDouble } from "../../../../test/phone/native-files-double";
import { createOpSqliteDouble } from "../../../../test/phone/op-sqlite-double";
import { isDatabaseDamage } from "../../../core/library/sql/open-database";
import { createPhoneFiles } from "../phone-files";
import { createPhoneSql } from "../phone-sql";
import { createProtectedGate, FINISHING_MS } from "../storage-gate";

const OPTIONS = {
  path: "data/one/library.db",
  keyHex: "ab".repeat(32),
  pragmas: ["PRAGMA foreign_keys = ON"],
};

const inserting = (...values) => [
  { sql: "INSERT INTO notes VALUES (?)", runs: values.map((value) => [value]) },
];

function phone(build?, gate?) {
  const { disk, storage } = createStorageDouble(gate);
  const sqlite = createOpSqliteDouble(disk, build);
  return {
    sqlite,
    sql: createPhoneSql(sqlite, storage),
    files: createPhoneFiles(storage),
  };
}

async function withNotes({ sql }) {
  const connection = await sql.open(OPTIONS);
  await connection.transaction([{ sql: "CREATE TABLE notes (note UNIQUE)" }]);
  const notes = async () =>
    (await connection.query("SELECT note FROM notes ORDER BY rowid")).map(
      ({ note }) => note,
    );
  return { ...connection, notes };
}

it.each([
  ["it is built without SQLCipher", { isSQLCipher: false }, OPTIONS],
  ["the cipher is off", { cipherStatus: "0" }, OPTIONS],
  ["the key is empty", {}, { ...OPTIONS, keyHex: "" }],
])("refuses to run when %s", async (_, build, options) => {
  const { sql, sqlite } = phone(build);
  await expect(sql.open(options)).rejects.toThrow("would not be encrypted");
  expect(sqlite.openCount).toBe(0);
});

it("keeps its file where the Files port finds it", async () => {
  const device = phone();
  const { transaction, close, notes } = await withNotes(device);
  await transaction(inserting("kept"));
  await close();
  await expect(notes()).rejects.toThrow("closed");

  await device.files.move(OPTIONS.path, "data/copy.db");
  const copy = await device.sql.open({ ...OPTIONS, path: "data/copy.db" });
  expect(await copy.query("SELECT note FROM notes LIMIT ?", [1])).toEqual([
    { note: "kept" },
  ]);
});

it("commits all or nothing, and lets no query into a transaction", async () => {
  const { transaction, notes } = await withNotes(phone());
  const [, failed, seen] = await Promise.allSettled([
    transaction([...inserting(), ...inserting("a")]),
    transaction(inserting("b", "c", "a")),
    notes(),
  ]);
  expect(failed.reason.message).toMatch("UNIQUE");
  expect(seen.value).toEqual(["a"]);
});

it("reports a full disk as that, though SQLite has already rolled back", async () => {
  const { query, transaction, notes } = await withNotes(phone());
  await query("PRAGMA max_page_count = 5");
  await expect(
    transaction(inserting("first", "x".repeat(99_999), "last")),
  ).rejects.toThrow("disk is full");
  await transaction(inserting("later"));
  expect(await notes()).toEqual(["later"]);
});

it("neither returns nor commits anything once a page has failed its authentication", async () => {
  const device = phone();
  const { transaction, notes } = await withNotes(device);
  device.sqlite.cipherStatus = "0";
  const calls = await Promise.allSettled([
    notes(),
    transaction(inserting("a")),
    transaction(inserting("b", "b")),
  ]);
  expect(calls.map(({ reason }) => isDatabaseDamage(reason))).toEqual([
    true,
    true,
    true,
  ]);
  device.sqlite.cipherStatus = "1";
  expect(await notes()).toEqual([]);
});

describe("on an iPhone that leaves the screen", () => {
  beforeEach(() => jest.useFakeTimers());

  function iphone(state?) {
    const { presence, move } = createPresenceDouble(state);
    const setFinishingWork = jest.fn();
    const gate = createProtectedGate(presence, { setFinishingWork });
    return { ...phone({}, gate), gate, move, setFinishingWork };
  }

  it("finishes the save in hand, closes, and holds further calls until it is back", async () => {
    const device = iphone();
    const { transaction, query, notes } = await withNotes(device);
    device.move("inactive", "background");
    await transaction(inserting("in hand"));
    void device.gate.pass(
      () => new Promise((done) => setTimeout(done, FINISHING_MS + 500)),
    );

    await jest.advanceTimersByTimeAsync(FINISHING_MS);
    expect(device.sqlite.openCount).toBe(1);
    expect(device.setFinishingWork).toHaveBeenLastCalledWith(true);
    await jest.advanceTimersByTimeAsync(500);
    expect(device.sqlite.openCount).toBe(0);
    expect(device.setFinishingWork).toHaveBeenLastCalledWith(false);

    const finished = jest.fn();
    void transaction(inserting("held")).then(finished);
    void device.files.write("data/held", []).then(finished);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(finished).not.toHaveBeenCalled();

    device.move("active");
    expect(await notes()).toEqual(["in hand", "held"]);
    expect(finished).toHaveBeenCalledTimes(2);
    expect(await query("PRAGMA foreign_keys")).toEqual([{ foreign_keys: 1 }]);
  });

  it("stays open through a short absence", async () => {
    const device = iphone();
    await withNotes(device);
    device.move("inactive", "background", "active");
    await jest.runAllTimersAsync();
    expect(device.sqlite.openCount).toBe(1);
    expect(device.setFinishingWork).toHaveBeenLastCalledWith(false);
  });

  it("touches nothing when it is started behind the lock screen", async () => {
    const device = iphone("background");
    const opening = device.sql.open(OPTIONS);
    await jest.runAllTimersAsync();
    expect(device.sqlite.openCount).toBe(0);
    device.move("active");
    await opening;
    expect(device.sqlite.openCount).toBe(1);
  });
});
