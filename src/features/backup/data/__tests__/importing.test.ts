import {
  aLesion,
  anImage,
  aPatient,
  LEFT_FOREARM,
} from "../../../../../test/builders";
import {
  contentsOf,
  exportBytes,
  footprintOf,
  importBytes,
  libraryWith,
  putRecords,
} from "../../../../../test/exports";
import { draftExport, forge } from "../../../../../test/forged-exports";
import {
  eraseImages,
  moveImages,
} from "../../../../core/library/edits/image-edits";
import {
  addLesion,
  editLesion,
  eraseLesion,
  moveLesion,
} from "../../../../core/library/edits/lesion-edits";
import { CancelledError } from "../job";

const patients = ["P-01", "P-02"].map((label) =>
  aPatient({ label, lastLesionNumber: 1 }),
);
const lesions = patients.map((patient) => aLesion(patient));
const images = lesions.map((lesion) => anImage(lesion));

/** Two phones with the same library, and its export. */
let here, there, file;

beforeEach(async () => {
  there = await libraryWith({ patients, lesions, images });
  file = await exportBytes(there);
  here = await libraryWith();
  await importBytes(here, file);
});

async function loseFile(library, { id }) {
  const [{ filePath }] = await library.records.listImages({ ids: [id] });
  await library.device.files.remove(library.paths.image(filePath));
}

const addMole = (library, label) =>
  addLesion(library, patients[0].id, { ...LEFT_FOREARM, label });

describe("Merge", () => {
  it("fills an empty library, and counts its images as exported", async () => {
    expect(await contentsOf(here)).toEqual(await contentsOf(there));
    expect((await here.records.getTotals()).unexportedImages).toBe(0);
  });

  it("keeps a move that is newer than the export, and passes it on", async () => {
    await moveImages(here, [images[1].id], lesions[0].id);
    await moveLesion(here, lesions[0].id, patients[1].id);
    const moved = await contentsOf(here);
    await importBytes(here, file);
    expect(await contentsOf(here)).toEqual(moved);
    await importBytes(there, await exportBytes(here));
    expect(await contentsOf(there)).toEqual(moved);
  });

  it("gives a lesion the next number when its own is taken, once", async () => {
    await addMole(here, "Ours");
    const id = await addMole(there, "Theirs");
    const { findings } = await importBytes(here, await exportBytes(there));
    expect(findings[0].lines).toEqual([
      "P-01 · Theirs is number 3, as 2 was taken",
    ]);

    await editLesion(there, id, { note: "Itches" });
    const again = await importBytes(here, await exportBytes(there));
    expect(again).toMatchObject({ summary: "Updated 1 lesion.", findings: [] });
    expect(await here.records.getLesion(id)).toMatchObject({
      number: 3,
      note: "Itches",
    });
  });

  it("brings a deleted lesion back under its old number", async () => {
    await eraseLesion(here, lesions[0].id);
    await addMole(here, "Later");
    expect((await importBytes(here, file)).findings).toEqual([]);
    expect(await here.records.listLesions(patients[0].id)).toMatchObject([
      { number: 1, label: "Forearm 1", imageCount: 1 },
      { number: 2, label: "Later" },
    ]);
  });

  it("numbers a lesion that has no number, and takes one with no stamp as never edited", async () => {
    const draft = draftExport();
    const [lesion] = draft.manifest.lesions;
    delete draft.manifest.patients[0].lastLesionNumber;
    delete lesion.number;
    delete lesion.updatedAt;
    const { findings } = await importBytes(here, forge(draft));
    expect(findings[0].lines).toEqual(["P-01 · Forearm 1 is number 1"]);
    await editLesion(here, lesion.id, { label: "Edited" });
    await importBytes(here, forge(draft));
    expect(await here.records.getLesion(lesion.id)).toMatchObject({
      number: 1,
      label: "Edited",
    });
  });

  it("restores a missing or damaged file, and leaves its newer record", async () => {
    await moveImages(here, [images[1].id], lesions[0].id);
    const whole = await contentsOf(here);
    const [{ filePath }] = await here.records.listImages({
      ids: [images[1].id],
    });
    await here.device.files.write(here.paths.image(filePath), [
      new Uint8Array(99),
    ]);
    await loseFile(here, images[0]);
    expect((await importBytes(here, file)).summary).toBe(
      "Restored 2 damaged images.",
    );
    expect(await contentsOf(here)).toEqual(whole);
  });

  it("never gives up a photo for another with the same id", async () => {
    await putRecords(there, {
      images: [
        {
          ...images[0],
          lesionId: lesions[1].id,
          updatedAt: "2099-01-01T00:00:00Z",
        },
      ],
    });
    const before = await footprintOf(here);
    const { findings } = await importBytes(here, await exportBytes(there));
    expect(findings[0].lines[0]).toMatch("not the photo that this phone has");
    expect(await footprintOf(here)).toEqual(before);
  });
});

describe("Replace", () => {
  const replace = (bytes, order) =>
    importBytes(here, bytes, { mode: "replace", ...order });

  it("is refused for an export of chosen patients", async () => {
    const partial = await exportBytes(there, { patientIds: [patients[0].id] });
    await expect(replace(partial)).rejects.toThrow("can only be merged");
  });

  it("asks before going on without an image, and keeps this phone's copy", async () => {
    const whole = await contentsOf(here);
    await loseFile(there, images[0]);
    const lacking = await exportBytes(there);
    await addMole(here, "Doomed");
    const before = await footprintOf(here);

    await expect(
      replace(lacking, { acceptSkips: async () => false }),
    ).rejects.toThrow(CancelledError);
    expect(await footprintOf(here)).toEqual(before);

    const { findings } = await replace(lacking, {
      acceptSkips: async (count) => count === 1,
    });
    expect(findings[0].lines[0]).toMatch(
      "missing from the file; this phone's copy was kept",
    );
    await here.settled();
    expect(await contentsOf(here)).toEqual(whole);
  });

  it("stops if a photo that it counted on was deleted meanwhile", async () => {
    const job = {
      report: ({ step }) =>
        step === "saving" && eraseImages(here, [images[0].id]),
      stopIfCancelled() {},
    };
    await expect(replace(file, { job })).rejects.toThrow("The library changed");
    await replace(file);
    expect(await contentsOf(here)).toEqual(await contentsOf(there));
  });

  it("leaves all as it was when cancelled at any point, or short of room", async () => {
    const other = forge(draftExport());
    const before = await footprintOf(here);
    here.device.disk.space.freeBytes = 200e6;
    await expect(replace(other)).rejects.toThrow("almost full");
    here.device.disk.space.freeBytes = 1e9;

    let cancels = 0;
    for (let done = false; !done; cancels += 1) {
      expect(await footprintOf(here)).toEqual(before);
      let countdown = cancels;
      const stopIfCancelled = () => {
        if (countdown-- <= 0) throw new CancelledError();
      };
      done = await replace(other, {
        job: { report() {}, stopIfCancelled },
      }).catch((error) => expect(error).toBeInstanceOf(CancelledError));
    }
    expect(cancels).toBeGreaterThan(5);
  });
});
