import { exportBytes, importBytes } from "../../../../../test/exports";
import { atEveryCall, FAULTS, outline } from "../../../../../test/faults";
import {
  afterPowerCut,
  createNodeDevice,
} from "../../../../../test/node-device";
import {
  addPatientWithLesion,
  openTestLibrary,
  savePhoto,
  takeShot,
} from "../../../../../test/test-library";
import {
  eraseImages,
  fileFoundPhotos,
  moveImages,
  saveShots,
} from "../../../../core/library/edits/image-edits";
import {
  eraseLesion,
  moveLesion,
} from "../../../../core/library/edits/lesion-edits";
import { erasePatient } from "../../../../core/library/edits/patient-edits";
import { listStoredPhotos } from "../../../../core/library/files/stored-photos";
import { markSuccessorReady } from "../../../../core/library/library-folders";
import {
  openLibrary,
  openSuccessor,
} from "../../../../core/library/open-library";
import { refreshSnapshot } from "../daily-snapshot";
import { describeSnapshot, restoreSnapshot } from "../snapshot-restore";

async function withSnapshot() {
  const { device, library } = await openTestLibrary();
  const owner = await addPatientWithLesion(library);
  const old = await savePhoto(library, owner);
  await refreshSnapshot(library);
  return { device, library, owner, old };
}

async function scribble(device, path, at = 100) {
  const file = await device.disk.openFile(path);
  file.write(new Uint8Array(64), { at });
  file.flush();
}

async function damage({ device, library }) {
  await library.close();
  await scribble(device, library.paths.database);
  expect(await openLibrary(device)).toEqual({ status: "damaged" });
}

const ids = (photos) => photos.map(({ id }) => id).sort();

describe("a damaged database", () => {
  it("is set aside for the snapshot, and newer photos are offered with their origin", async () => {
    const clinic = await withSnapshot();
    const { device, owner, old } = clinic;
    const newer = await savePhoto(clinic.library, owner, undefined, {
      exposureBias: 0.7,
    });
    const unsaved = await takeShot(clinic.library, owner);
    await damage(clinic);
    const damaged = await device.files.read(clinic.library.paths.database);

    expect(await describeSnapshot(device)).toMatchObject({
      patients: 1,
      images: 1,
      latestImageOn: "2026-11-03",
    });
    await restoreSnapshot(device);
    expect(
      Object.values(device.disk.contents()).some((bytes) =>
        Buffer.from(bytes).equals(damaged),
      ),
    ).toBe(true);

    const { library } = await openTestLibrary(afterPowerCut(device));
    expect(library.state.getState().settings.hasFoundPhotos).toBe(true);
    const found = await library.found.list(10);
    expect(ids(found)).toEqual(ids([newer, unsaved]));
    expect(found[0].origin).toMatchObject(owner);

    await fileFoundPhotos(
      library,
      found.filter(({ id }) => id === newer.id),
      owner.lesionId,
    );
    await library.found.erase([unsaved]);
    expect(await library.found.list(10)).toEqual([]);
    expect(await library.records.listImages({ ids: [newer.id] })).toMatchObject(
      [{ exposureBias: 0.7, sha256: newer.sha256 }],
    );
    for (const photo of [old, newer])
      expect(await library.readPhoto(photo)).toEqual(photo.jpeg);
  });

  it("loses no photo that was still being saved when the snapshot was taken", async () => {
    const clinic = await withSnapshot();
    const shot = await takeShot(clinic.library, clinic.owner);
    await expect(saveShots(clinic.library, "nobody", [shot])).rejects.toThrow();
    await refreshSnapshot(clinic.library);
    await saveShots(clinic.library, clinic.owner.patientId, [shot]);
    await damage(clinic);
    await restoreSnapshot(clinic.device);
    const { library } = await openTestLibrary(clinic.device);
    await library.settled();
    expect(ids(await library.found.list(10))).toEqual([shot.id]);
  });

  it("leaves every photo to be filed again when the snapshot is damaged too", async () => {
    const clinic = await withSnapshot();
    await damage(clinic);
    await scribble(clinic.device, clinic.library.paths.snapshot, 9000);
    expect(await describeSnapshot(clinic.device)).toBeNull();
    await restoreSnapshot(clinic.device);
    const { library } = await openTestLibrary(clinic.device);
    expect(ids(await library.found.list(10))).toEqual([clinic.old.id]);
  });

  it("is noticed by the snapshot, which it never replaces", async () => {
    const { device, library } = await withSnapshot();
    await library.close();
    await scribble(device, library.paths.database, 9000);
    const again = (await openTestLibrary(device)).library;
    await expect(refreshSnapshot(again)).rejects.toBeDefined();
    await again.database.whenDamaged;
    expect(await describeSnapshot(device)).toMatchObject({ images: 1 });
  });

  it("keeps the batch whose Save it stopped, on whichever page the damage lies", async () => {
    let stoppedSaves = 0;
    for (let page = 2; page < 16; page++) {
      const { device, owner, ...first } = await withSnapshot();
      await first.library.close();
      await scribble(device, first.library.paths.database, page * 4096 + 100);
      const { library } = await openLibrary(device);
      if (!library) continue;
      const shot = await takeShot(library, owner);
      const saved = await saveShots(library, owner.patientId, [shot]).then(
        () => true,
        () => false,
      );
      await library.close();
      if (saved) continue;

      stoppedSaves += 1;
      expect(await openLibrary(device)).toEqual({ status: "damaged" });
      await restoreSnapshot(device);
      const restored = await openTestLibrary(device);
      expect(ids(await restored.library.found.list(10))).toEqual([shot.id]);
    }
    expect(stoppedSaves).toBeGreaterThan(2);
  });

  it("leaves no second copy of a photo that an import has brought back", async () => {
    const clinic = await withSnapshot();
    await savePhoto(clinic.library, clinic.owner);
    const exported = await exportBytes(clinic.library);
    await damage(clinic);
    await restoreSnapshot(clinic.device);
    const { library } = await openTestLibrary(clinic.device);
    await importBytes(library, exported);
    expect(await library.found.list(10)).toEqual([]);
    expect(
      await listStoredPhotos(clinic.device.files, library.paths),
    ).toHaveLength(2);
  });

  it("includes one that has gone missing", async () => {
    const { device, library } = await withSnapshot();
    await library.close();
    await device.files.remove(library.paths.database);
    expect(await openLibrary(device)).toEqual({ status: "damaged" });
  });

  it.each(FAULTS)(
    "can still be restored after a fault (%s) at any call of the restore",
    async (fault) => {
      const clinic = await withSnapshot();
      const expected = await outline(clinic.library);
      const newer = await savePhoto(clinic.library, clinic.owner);
      await damage(clinic);
      const restores = atEveryCall(fault, clinic.device, (device, arm) => {
        arm();
        return restoreSnapshot(device);
      });
      for await (const { restarted } of restores) {
        if ((await openLibrary(afterPowerCut(restarted))).status === "damaged")
          await restoreSnapshot(restarted);
        const { library } = await openTestLibrary(restarted);
        expect(await outline(library)).toEqual(expected);
        expect(ids(await library.found.list(10))).toEqual([newer.id]);
      }
    },
  );
});

describe("the snapshot", () => {
  it.each(FAULTS)(
    "stays sound through a fault (%s) at any call of the next",
    async (fault) => {
      const clinic = await withSnapshot();
      await clinic.library.close();
      const snapshots = atEveryCall(
        fault,
        clinic.device,
        async (device, arm) => {
          const { library } = await openTestLibrary(device);
          arm();
          await refreshSnapshot(library);
        },
      );
      for await (const { restarted } of snapshots) {
        expect(await describeSnapshot(restarted)).toMatchObject({ images: 1 });
      }
    },
  );

  it.each([
    [
      "moving a lesion",
      ({ library, owner }, other) =>
        moveLesion(library, owner.lesionId, other.patientId),
    ],
    [
      "moving an image",
      ({ library, old }, other) =>
        moveImages(library, [old.id], other.lesionId),
    ],
    [
      "deleting a patient",
      ({ library, owner }) => erasePatient(library, owner.patientId),
    ],
    [
      "deleting a lesion",
      ({ library, owner }) => eraseLesion(library, owner.lesionId),
    ],
    ["deleting an image", ({ library, old }) => eraseImages(library, [old.id])],
    ["an import", ({ library }) => library.beginIntake().commit(() => ({}))],
  ])(
    "is due again after %s, which restoring it would undo",
    async (_, edit) => {
      const clinic = await withSnapshot();
      const other = await addPatientWithLesion(clinic.library, "P-02");
      expect(
        (await clinic.library.records.getSettings()).lastSnapshotAt,
      ).not.toBeNull();
      await edit(clinic, other);
      expect(
        (await clinic.library.records.getSettings()).lastSnapshotAt,
      ).toBeNull();
    },
  );
});

describe("a successor to a library whose key is lost", () => {
  it.each([
    [false, "key-unreadable"],
    [true, "open"],
  ])(
    "takes over only once it is ready (%s), and leaves the old folder untouched",
    async (ready, status) => {
      const clinic = await withSnapshot();
      await clinic.library.close();
      const before = clinic.device.disk.contents();
      const device = createNodeDevice({ disk: clinic.device.disk });

      const successor = await openSuccessor(device);
      await addPatientWithLesion(successor, "Restored");
      if (ready) await markSuccessorReady(device.files, successor.paths.folder);
      await successor.close();

      const opening = await openLibrary(device);
      expect(opening.status).toBe(status);
      if (ready)
        expect(await opening.library.records.listPatients({})).toMatchObject([
          { label: "Restored" },
        ]);
      expect(await device.files.list("data/successors")).toEqual([]);
      const after = device.disk.contents();
      for (const [path, bytes] of Object.entries(before))
        expect(Buffer.from(bytes).equals(after[path])).toBe(true);
    },
  );
});
