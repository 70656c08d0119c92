import { somePhotoBytes } from "../../../../test/builders";
import {
  atEveryCall,
  expectAllOrNothing,
  FAULTS,
} from "../../../../test/faults";
import { afterPowerCut, createNodeDevice } from "../../../../test/node-device";
import {
  addPatientWithLesion,
  openTestLibrary,
  savePhoto,
  takeShot,
} from "../../../../test/test-library";
import { saveShots } from "../edits/image-edits";
import { moveLesion } from "../edits/lesion-edits";
import { erasePatient } from "../edits/patient-edits";

let phone, first, second;

beforeAll(async () => {
  const { device, library } = await openTestLibrary();
  first = await addPatientWithLesion(library, "P-01");
  second = await addPatientWithLesion(library, "P-02");
  for (const owner of [first, first, second]) await savePhoto(library, owner);
  await library.close();
  phone = device;
});

describe.each(FAULTS)("with a fault (%s) at each call", (fault) => {
  it("a first launch is followed by one that works", async () => {
    const launches = atEveryCall(fault, createNodeDevice(), (device, arm) => {
      arm();
      return openTestLibrary(device);
    });
    for await (const { restarted } of launches) {
      const { library } = await openTestLibrary(restarted);
      const shot = await savePhoto(
        library,
        await addPatientWithLesion(library),
      );
      const later = await openTestLibrary(afterPowerCut(restarted));
      expect(await later.library.readPhoto(shot)).toEqual(shot.jpeg);
      expect(await restarted.files.list("data/libraries")).toHaveLength(1);
    }
  });

  it("a batch is saved whole or not at all", () => {
    const photos = [somePhotoBytes(), somePhotoBytes(), somePhotoBytes()];
    return expectAllOrNothing(fault, {
      phone,
      arrange: (library) =>
        Promise.all(photos.map((jpeg) => takeShot(library, first, jpeg))),
      act: (library, shots) => saveShots(library, first.patientId, shots),
    });
  });

  it("a patient is deleted whole or not at all", () =>
    expectAllOrNothing(fault, {
      phone,
      act: (library) => erasePatient(library, first.patientId),
    }));

  it("a lesion is moved whole or not at all", () =>
    expectAllOrNothing(fault, {
      phone,
      act: (library) => moveLesion(library, first.lesionId, second.patientId),
    }));
});

it("keeps the batch through an error at any call of Save, so that trying again saves it", async () => {
  let shots;
  const saves = atEveryCall("error", phone, async (device, arm) => {
    const { library } = await openTestLibrary(device);
    shots = [await takeShot(library, first), await takeShot(library, first)];
    const save = () => saveShots(library, first.patientId, shots);
    arm();
    await save().catch(save);
  });
  for await (const { restarted } of saves) {
    const { library, discardedShots } = await openTestLibrary(restarted);
    expect(discardedShots).toBe(0);
    expect(await library.records.listImageIds({})).toHaveLength(5);
    for (const shot of shots)
      expect(await library.readPhoto(shot)).toEqual(shot.jpeg);
  }
});

it("counts every shot as either saved or discarded after a force-quit during Save", async () => {
  const saves = atEveryCall("force-quit", phone, async (device, arm) => {
    const { library } = await openTestLibrary(device);
    const shots = [
      await takeShot(library, first),
      await takeShot(library, first),
    ];
    arm();
    await saveShots(library, first.patientId, shots);
  });
  for await (const { restarted } of saves) {
    const { library, discardedShots } = await openTestLibrary(restarted);
    expect((await library.records.getTotals()).images + discardedShots).toBe(5);
  }
});
