import type { Library } from "../src/core/library/library";
import { JPEG_SIGNATURE } from "./builders";
import { createMemoryDisk } from "./memory-disk";
import { createNodeDevice, type NodeDevice } from "./node-device";
import { openTestLibrary } from "./test-library";

/** An "error" fails one call. The others stop the app there; a "power cut" also loses what wasn't synced. */
export const FAULTS = ["error", "force-quit", "power cut"] as const;
type Fault = (typeof FAULTS)[number];

const OPENS_MORE = ["open", "openReader", "openWriter"];

/** A copy of the phone, on which the fault strikes at one file, database or key store call. */
function faultyCopy(
  phone: NodeDevice,
  fault: Fault,
  ports: Partial<NodeDevice>,
) {
  const disk = createMemoryDisk(phone.disk.contents());
  const keys = new Map(phone.keys);
  const sound = createNodeDevice({ disk, keys });
  let countdown = Infinity;
  let struckAt: string | null = null;
  let remains: Record<string, Uint8Array> | null = null;

  function pass(call: string) {
    if (remains) throw new Error("The app has stopped");
    if (countdown-- !== 0) return;
    struckAt = call;
    if (fault === "force-quit") remains = disk.contents();
    if (fault === "power cut") remains = disk.contentsAfterPowerCut();
    throw new Error(`EIO at ${call}`);
  }

  const guard = (port) =>
    Object.fromEntries(
      Object.keys(port).map((name) => [
        name,
        async (...args) => {
          pass(
            typeof args[0] === "string"
              ? `${name} ${args[0].slice(0, 90)}`
              : name,
          );
          const result = await port[name](...args);
          return OPENS_MORE.includes(name) ? guard(result) : result;
        },
      ]),
    );

  return {
    device: createNodeDevice({
      disk,
      keys,
      files: guard(sound.files),
      sql: guard(sound.sql),
      keyStore: guard(sound.keyStore),
      ...ports,
    }),
    strikeAfter(calls: number) {
      countdown = calls;
    },
    struckAt: () => struckAt,
    restart: () =>
      createNodeDevice({
        disk: createMemoryDisk(remains ?? disk.contents()),
        keys,
      }),
  };
}

/** The library as its user sees it, without the ids and stamps that differ from run to run. */
export async function outline({ records }: Library) {
  const { patients, lesions } = await records.readRecords();
  const labelOf = (patientId) =>
    patients.find(({ id }) => id === patientId).label;
  return {
    patients: patients
      .map(({ label, lastLesionNumber }) => `${label} ${lastLesionNumber}`)
      .sort(),
    lesions: lesions
      .map(
        (lesion) =>
          `${labelOf(lesion.patientId)} ${lesion.number} ${lesion.label}`,
      )
      .sort(),
    images: (await records.listImages({}))
      .map(
        (image) =>
          `${image.patientLabel} ${image.lesionNumber} ${image.sha256} ${image.exported}`,
      )
      .sort(),
    everExported: (await records.getSettings()).lastExportAt !== null,
  };
}

/** Launches, and checks that every image opens and that nothing else is on disk. */
async function inspect(device: NodeDevice) {
  const { library } = await openTestLibrary(device);
  await library.settled();
  const { database, image, thumbnail } = library.paths;
  const expected = [database, `${database}-journal`];
  for (const row of await library.records.listImages({})) {
    const hash = await device.crypto.sha256(await library.readPhoto(row));
    expect(device.encoding.toHex(hash)).toBe(row.sha256);
    expected.push(image(row.filePath), thumbnail(row.filePath));
  }
  for (const [path, bytes] of Object.entries(device.disk.contents())) {
    expect(expected).toContain(path);
    expect(Buffer.from(bytes).includes(JPEG_SIGNATURE)).toBe(false);
  }
  const seen = await outline(library);
  await library.close();
  return seen;
}

/**
 * Runs the work again and again, with the fault one call later each time, until
 * it gets through untouched. `work` calls `arm` where counting should start.
 */
export async function* atEveryCall(
  fault: Fault,
  phone: NodeDevice,
  work: (device: NodeDevice, arm: () => void) => Promise<unknown>,
  ports: Partial<NodeDevice> = {},
) {
  for (let calls = 0; ; calls++) {
    const { device, strikeAfter, struckAt, restart } = faultyCopy(
      phone,
      fault,
      ports,
    );
    const error = await work(device, () => strikeAfter(calls)).then(
      () => null,
      (thrown) => thrown,
    );
    const struck = struckAt();
    if (struck === null && error) throw error;
    yield { restarted: restart(), struckAt: struck, succeeded: error === null };
    if (struck === null) return expect(calls).toBeGreaterThan(1);
  }
}

interface Scenario<T> {
  /** The phone as it is beforehand. It is copied, never changed. */
  readonly phone: NodeDevice;
  readonly ports?: Partial<NodeDevice>;
  /** Runs before the fault is armed. */
  readonly arrange?: (library: Library) => Promise<T>;
  /** Must reject when the user would be told that it failed. */
  readonly act: (library: Library, arranged: T) => Promise<unknown>;
}

/** Checks that, wherever the fault strikes, the next launch finds the library wholly as before or wholly as after. */
export async function expectAllOrNothing<T>(
  fault: Fault,
  { phone, ports, arrange, act }: Scenario<T>,
) {
  async function work(device: NodeDevice, arm: () => void) {
    const { library } = await openTestLibrary(device);
    const arranged = await arrange?.(library);
    await library.settled();
    arm();
    await act(library, arranged as T).finally(library.settled);
  }

  const before = await inspect(faultyCopy(phone, fault, {}).restart());
  const runs = [];
  for await (const { restarted, ...run } of atEveryCall(
    fault,
    phone,
    work,
    ports,
  )) {
    runs.push({ ...run, found: await inspect(restarted) });
  }
  const after = runs.at(-1).found;
  expect(after).not.toEqual(before);
  for (const { struckAt, succeeded, found } of runs) {
    // What the user was told is what happened. A stopped app tells nothing.
    const allowed = succeeded
      ? [after]
      : fault === "error"
        ? [before]
        : [before, after];
    expect(allowed.map((state) => ({ struckAt, ...state }))).toContainEqual({
      struckAt,
      ...found,
    });
  }
}
