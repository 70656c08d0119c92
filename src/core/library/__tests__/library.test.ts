import fc from "fast-check";
import {
  aPatient,
  JPEG_SIGNATURE,
  LEFT_FOREARM,
} from "../../../../test/builders";
import { afterPowerCut, createNodeDevice } from "../../../../test/node-device";
import {
  addPatientWithLesion,
  loadThumbnail,
  openTestLibrary,
  savePhoto,
  takeShot,
} from "../../../../test/test-library";
import { readDrawable } from "../drawable-photo";
import { moveImages, saveShots, setRing } from "../edits/image-edits";
import { addLesion, eraseLesion, moveLesion } from "../edits/lesion-edits";
import { editPatient, erasePatient } from "../edits/patient-edits";
import { DamagedImageError } from "../files/originals";

async function clinic(device = createNodeDevice()) {
  const { library } = await openTestLibrary(device);
  return {
    device,
    library,
    owner: await addPatientWithLesion(library, "Marchand"),
  };
}

const photoFiles = (device) =>
  Object.keys(device.disk.contents()).filter((path) => !path.includes(".db"));

describe("photos", () => {
  it("come back byte for byte after a power cut, and lie on disk sealed", async () => {
    const { device, library, owner } = await clinic();
    const shot = await savePhoto(library, owner);
    await library.settled();

    expect(photoFiles(device)).toHaveLength(2);
    for (const bytes of Object.values(device.disk.contents())) {
      for (const secret of [JPEG_SIGNATURE, "Marchand", "SQLite format"]) {
        expect(Buffer.from(bytes).includes(secret)).toBe(false);
      }
    }
    const again = await openTestLibrary(afterPowerCut(device));
    expect(await again.library.readPhoto(shot)).toEqual(shot.jpeg);
    expect(again.discardedShots).toBe(0);
  });

  it("are damaged by any flipped bit or cut", async () => {
    const { device, library, owner } = await clinic();
    const shot = await savePhoto(library, owner);
    const path = library.paths.image(shot.filePath);
    const sealed = await device.files.read(path);
    await fc.assert(
      fc.asyncProperty(
        fc.nat(sealed.length - 1),
        fc.option(fc.nat(7)),
        async (at, bit) => {
          const changed =
            bit === null
              ? sealed.slice(0, at)
              : sealed.with(at, sealed[at] ^ (1 << bit));
          await device.files.write(path, [changed]);
          await expect(library.readPhoto(shot)).rejects.toThrow(
            DamagedImageError,
          );
        },
      ),
    );
  });

  it("can't pass for one another, nor a thumbnail for its original", async () => {
    const { device, library, owner } = await clinic();
    const [one, other] = [
      await savePhoto(library, owner),
      await savePhoto(library, owner),
    ];
    await library.settled();
    const { image, thumbnail } = library.paths;
    await device.files.move(image(other.filePath), image(one.filePath));
    await device.files.move(thumbnail(other.filePath), image(other.filePath));
    await expect(library.readPhoto(one)).rejects.toThrow(DamagedImageError);
    await expect(library.readPhoto(other)).rejects.toThrow(DamagedImageError);
  });

  it("get a new thumbnail when theirs is damaged", async () => {
    const { device, library, owner } = await clinic();
    const shot = await savePhoto(library, owner);
    await library.settled();
    const path = library.paths.thumbnail(shot.filePath);
    await device.files.write(path, [Uint8Array.of(1, 2, 3)]);
    expect(await loadThumbnail(library, shot)).toMatchObject({
      status: "ready",
    });
    await library.settled();
    expect(await device.files.size(path)).toBeGreaterThan(3);
  });

  it("are drawn whole, unless that would be more than a phone can draw", async () => {
    const render = async (_, { maxEdge }) => ({
      bytes: Uint16Array.of(maxEdge),
    });
    const { library, owner } = await clinic(
      createNodeDevice({ imageRenderer: { render } }),
    );
    const usual = await takeShot(library, owner);
    const huge = await takeShot(library, owner, undefined, {
      width: 8064,
      height: 6048,
    });
    expect(await readDrawable(library, usual)).toEqual(usual.jpeg);
    const [width] = await readDrawable(library, huge);
    expect(width).toBeGreaterThan(usual.width);
    expect(width * width * 0.75 * 4).toBeLessThanOrEqual(100e6);
  });

  it("go from the disk with their patient", async () => {
    const { device, library, owner } = await clinic();
    await savePhoto(library, owner);
    await erasePatient(library, owner.patientId);
    await library.settled();
    expect(photoFiles(device)).toEqual([]);
  });
});

describe("unsaved shots", () => {
  it("are counted and removed at the next launch", async () => {
    const { device, library, owner } = await clinic();
    await takeShot(library, owner);
    await takeShot(library, owner);
    await library.close();
    expect((await openTestLibrary(device)).discardedShots).toBe(2);
    expect(photoFiles(device)).toEqual([]);
  });

  it("are refused under another patient's lesion, and can then be saved properly", async () => {
    const { library, owner } = await clinic();
    const stranger = await addPatientWithLesion(library, "Stranger");
    const shot = await takeShot(library, owner);
    await expect(
      saveShots(library, owner.patientId, [
        { ...shot, lesionId: stranger.lesionId },
      ]),
    ).rejects.toThrow("no longer this patient's");
    await erasePatient(library, stranger.patientId);
    await library.settled();
    await saveShots(library, owner.patientId, [shot]);
    expect(await library.records.listImageIds({})).toEqual([shot.id]);
    expect(await library.readPhoto(shot)).toEqual(shot.jpeg);
  });

  it("are refused while 200 MB is still free", async () => {
    const { device, library, owner } = await clinic();
    device.disk.space.freeBytes = 200e6;
    await expect(takeShot(library, owner)).rejects.toThrow("almost full");
    expect(photoFiles(device)).toEqual([]);
  });
});

describe("edits", () => {
  it("are stamped after the version that they replace, whatever the clock says", async () => {
    const clock = {
      now: () => new Date("2027-01-07T10:00:00Z"),
      uptimeMs: () => 0,
    };
    const { library, owner } = await clinic(createNodeDevice({ clock }));
    clock.now = () => new Date("2001-01-01T00:00:00Z");
    await editPatient(
      library,
      owner.patientId,
      aPatient({ id: owner.patientId, label: "Renamed" }),
    );
    expect(await library.records.getPatient(owner.patientId)).toMatchObject({
      label: "Renamed",
      updatedAt: "2027-01-07T10:00:00.001Z",
    });
  });

  it("never give a lesion's number twice", async () => {
    const { library, owner } = await clinic();
    const other = await addPatientWithLesion(library, "Other");
    await eraseLesion(library, owner.lesionId);
    const add = () =>
      addLesion(library, owner.patientId, { ...LEFT_FOREARM, label: "Mole" });
    await Promise.all([add(), add()]);
    expect(await moveLesion(library, other.lesionId, owner.patientId)).toBe(4);
    expect(
      (await library.records.listLesions(owner.patientId)).map(
        ({ number }) => number,
      ),
    ).toEqual([2, 3, 4]);
  });

  it("leave a lesion one locator, which doesn't follow its image elsewhere", async () => {
    const { library, owner } = await clinic();
    const other = await addPatientWithLesion(library, "Other");
    const [old, recent] = [
      await savePhoto(library, owner),
      await savePhoto(library, owner),
    ];
    const ringed = async () =>
      (await library.records.listImages({})).filter(
        ({ ringX }) => ringX !== null,
      );
    await setRing(library, old.id, { x: 0.1, y: 0.2 });
    await setRing(library, recent.id, { x: 0.3, y: 0.4 });
    expect(await ringed()).toMatchObject([
      { id: recent.id, ringX: 0.3, ringY: 0.4 },
    ]);
    await moveImages(library, [recent.id], other.lesionId);
    expect(await ringed()).toEqual([]);
  });
});
