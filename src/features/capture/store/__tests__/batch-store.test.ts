import fc from "fast-check";
import { somePhotoBytes } from "../../../../../test/builders";
import {
  addPatientWithLesion,
  openTestLibrary,
} from "../../../../../test/test-library";
import { Refusal } from "../../../../core/errors";
import { TEMP_FOLDER } from "../../../../core/library/library-paths";
import { AUTO_SETTINGS } from "../../domain/camera-settings";
import { createBatchStore } from "../batch-store";

const VALUES = {
  focusPosition: 0.4,
  exposureBias: 0,
  whiteBalanceKelvin: null,
  tint: null,
};
const aPhoto = (width = 4032, height = 3024) => ({
  jpeg: somePhotoBytes(),
  width,
  height,
  values: VALUES,
});

function slowPhoto() {
  let deliver;
  const delivery = new Promise(
    (resolve) => (deliver = () => resolve(aPhoto())),
  );
  return { delivery, deliver };
}

async function visit() {
  const { library, device } = await openTestLibrary();
  const owner = await addPatientWithLesion(library);
  const store = createBatchStore(library);
  return {
    ...store,
    library,
    device,
    now: store.state.getState,
    saved: () => library.records.listImages({}),
    tempFiles: () => device.files.list(TEMP_FOLDER),
    press: (delivery = aPhoto(), fields = {}) =>
      store.take(
        { takePhoto: async () => delivery },
        {
          ...owner,
          lesionLabel: "Forearm 1",
          round: null,
          kind: { dermatoscope: true, polarized: null, isUV: false },
          settings: AUTO_SETTINGS,
          ...fields,
        },
      ),
  };
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test("shots keep their order, lesion and photo, however the camera's answers interleave", async () => {
  const { press, now, discard, library } = await visit();
  const lesionIds = fc.array(fc.constantFrom("a", "b", null), {
    minLength: 1,
    maxLength: 5,
  });
  await fc.assert(
    fc.asyncProperty(fc.scheduler(), lesionIds, async (scheduler, ids) => {
      const photos = ids.map(() => aPhoto());
      const presses = ids.map((lesionId, at) =>
        press(scheduler.schedule(Promise.resolve(photos[at])), { lesionId }),
      );
      await scheduler.waitFor(Promise.all(presses));
      const { shots } = now().batch;
      expect(shots.map(({ lesionId }) => lesionId)).toEqual(ids);
      for (const [at, shot] of shots.entries()) {
        expect([...(await library.readPhoto(shot))]).toEqual([
          ...photos[at].jpeg,
        ]);
      }
      await discard();
    }),
    { numRuns: 20 },
  );
});

test("an image records the values that the camera reports, not those asked for", async () => {
  const { press } = await visit();
  const settings = {
    ...AUTO_SETTINGS,
    exposureBias: 0.7,
    whiteBalanceKelvin: 5200,
  };
  expect(await press(aPhoto(), { settings })).toMatchObject({
    ...VALUES,
    focusByHand: false,
  });
});

describe("2×", () => {
  const at2x = { settings: { ...AUTO_SETTINGS, zoom: "2x" } };

  test("is the centre half of a 48 MP frame, encoded once", async () => {
    const { press, device, library } = await visit();
    const cropped = { bytes: somePhotoBytes(), width: 4032, height: 3024 };
    const render = jest
      .spyOn(device.imageRenderer, "render")
      .mockResolvedValueOnce(cropped);
    const photo = aPhoto(8064, 6048);
    const shot = await press(photo, at2x);
    expect(render.mock.calls[0]).toEqual([
      photo.jpeg,
      { format: "jpeg", quality: 0.95, centreCrop: 0.5 },
    ]);
    expect(shot).toMatchObject({ zoom: "2x", width: 4032, height: 3024 });
    expect([...(await library.readPhoto(shot))]).toEqual([...cropped.bytes]);
  });

  test("is kept whole, as 1×, when 24 MP comes back", async () => {
    const { press, library } = await visit();
    const photo = aPhoto(5712, 4284);
    const shot = await press(photo, at2x);
    expect(shot).toMatchObject({ zoom: "1x", width: 5712, height: 4284 });
    expect([...(await library.readPhoto(shot))]).toEqual([...photo.jpeg]);
  });

  test("is kept whole, as 1×, when the crop fails", async () => {
    const { press, device } = await visit();
    jest
      .spyOn(device.imageRenderer, "render")
      .mockRejectedValueOnce(new Error("Out of memory"));
    expect(await press(aPhoto(8064, 6048), at2x)).toMatchObject({
      zoom: "1x",
      width: 8064,
    });
  });
});

test("a double save stores the kept shots once, and deletes the discarded", async () => {
  const { press, change, save, saved, tempFiles, now } = await visit();
  const [kept, dropped] = await Promise.all([press(), press()]);
  change([dropped.id], { discarded: true });
  await Promise.all([save(), save()]);
  expect(await saved()).toMatchObject([{ id: kept.id }]);
  expect(await tempFiles()).toEqual([]);
  expect(now().batch).toBeNull();
});

test("nothing is saved while a shot is on its way or has no lesion", async () => {
  const { press, save, saved, now } = await visit();
  const { delivery, deliver } = slowPhoto();
  await press();
  const slow = press(delivery, { lesionId: null });
  await expect(save()).rejects.toThrow("on its way");
  deliver();
  await slow;
  await expect(save()).rejects.toThrow("needs a lesion");
  expect(await saved()).toEqual([]);
  expect(now().batch.shots).toHaveLength(2);
});

test("a shot taken during a save stays in the batch", async () => {
  const { press, save, saved, now, device } = await visit();
  await press();
  jest.spyOn(device.files, "sync").mockImplementationOnce(() => press());
  await save();
  expect(await saved()).toHaveLength(1);
  expect(now().batch.shots).toHaveLength(1);
});

test("a discard during a save takes no file from under its row", async () => {
  const { press, save, discard, library } = await visit();
  const shot = await press();
  await Promise.all([save(), discard()]);
  await library.settled();
  expect(await library.readPhoto(shot)).toHaveLength(shot.byteSize);
});

test("a shot that arrives after its batch was discarded joins no later batch", async () => {
  const { press, discard, now, tempFiles } = await visit();
  const { delivery, deliver } = slowPhoto();
  const late = press(delivery);
  await discard();
  const next = press(aPhoto(), { patientId: "other" });
  deliver();
  expect(await late).toBeNull();
  const shot = await next;
  expect(now().batch).toMatchObject({ patientId: "other", shots: [shot] });
  expect(await tempFiles()).toHaveLength(1);
});

test("a batch takes no shot of another patient", async () => {
  const { press, now } = await visit();
  await press();
  const before = now().batch;
  expect(await press(aPhoto(), { patientId: "other" })).toBeNull();
  expect(now().batch).toBe(before);
  expect(now().failed[0].reason).toMatch("Another patient");
});

test("the camera's own reason for refusing a photo reaches the user", async () => {
  const { press, now } = await visit();
  await press(Promise.reject(new Refusal("Move back a little.")));
  expect(now()).toMatchObject({
    batch: null,
    failed: [{ reason: "Move back a little." }],
  });
});

test("a camera that fails or hangs is reported, and the rest can still be saved", async () => {
  const { press, now, save, saved } = await visit();
  await press();
  jest.useFakeTimers();
  const lost = [
    press(Promise.reject(new Error("Interrupted"))),
    press(slowPhoto().delivery),
  ];
  await jest.advanceTimersByTimeAsync(30_000);
  jest.useRealTimers();
  expect(await Promise.all(lost)).toEqual([null, null]);
  const failure = {
    subject: "Forearm 1",
    reason: "The camera didn't deliver the photo.",
  };
  expect(now().failed).toEqual([failure, failure]);
  await save();
  expect(await saved()).toHaveLength(1);
});
