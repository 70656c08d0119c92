import {
  AUTO,
  BY_HAND,
  closeCamera,
  finished,
  start,
} from "../../../../test/phone/driven-camera";
import { createCameraDouble } from "../../../../test/phone/vision-camera-double";
import { Refusal } from "../../../core/errors";

beforeEach(() => jest.useFakeTimers());
afterEach(closeCamera);

it("on iOS, focuses at a tap only after unlocking, and leaves the white balance set", async () => {
  const settings = { ...AUTO, ...BY_HAND };
  const { driver, camera, controller } = await start(
    createCameraDouble("ios"),
    settings,
  );
  driver.want({ active: true, settings: { ...settings, focusPosition: null } });
  await finished(camera.focusAt({ x: 0.2, y: 0.7 }));
  expect(controller.focusTo).toHaveBeenCalledWith(
    { x: 0.2, y: 0.7 },
    expect.objectContaining({ modes: ["AF"] }),
  );
  expect(controller.focusTo.mock.invocationCallOrder[0]).toBeGreaterThan(
    controller.resetFocus.mock.invocationCallOrder[0],
  );
  expect(controller.whiteBalanceMode).toBe("locked");
});

it("on iOS, keeps a focus set by hand while a tap is still focusing", async () => {
  const { driver, camera, controller } = await start(createCameraDouble("ios"));
  void camera.focusAt({ x: 0.2, y: 0.7 });
  await jest.advanceTimersByTimeAsync(500);
  driver.want({ active: true, settings: { ...AUTO, focusPosition: 0.25 } });
  await finished();
  expect(controller).toMatchObject({ focusMode: "locked", lensPosition: 0.25 });
});

describe("on Android", () => {
  it("sends +0.7 EV as four steps of a sixth, and records what they make", async () => {
    const { camera, shoot, controller } = await start(
      createCameraDouble("android"),
    );
    expect(camera.capabilities.exposureBias).toEqual({ min: -2, max: 2 });
    expect((await shoot({ exposureBias: 0.7 })).values.exposureBias).toBe(
      0.667,
    );
    expect(controller.setExposureBias).toHaveBeenCalledWith(4);
  });

  it("invents no value that the camera doesn't report", async () => {
    const { shoot, automatic } = await start(createCameraDouble("android"));
    Object.assign(automatic, { dioptres: undefined, gains: undefined });
    expect((await shoot()).values).toEqual({
      focusPosition: null,
      exposureBias: 0,
      whiteBalanceKelvin: null,
      tint: null,
    });
  });

  it("records what the camera reports now, also after it has been stopped", async () => {
    const { driver, shoot, automatic } = await start(
      createCameraDouble("android"),
    );
    expect((await shoot()).values.focusPosition).toBe(0.6);
    for (const active of [false, true]) {
      driver.want({ active, settings: AUTO });
      await finished();
    }
    automatic.dioptres = 9;
    expect((await shoot()).values.focusPosition).toBe(0.1);
  });

  it("brings the preview back from the ultra-wide lens, with its settings, and shoots close up", async () => {
    const settings = { ...AUTO, exposureBias: 0.5 };
    const { driver, shoot, controller, manualLens, world } = await start(
      createCameraDouble("android"),
      settings,
    );
    driver.keepMainLens();
    await finished();
    expect(world.hasRawStream).toBe(false);

    world.isCloseUp = true;
    driver.keepMainLens();
    await finished();
    expect(manualLens.reading.focalLength).toBe(6.8);
    expect(controller.exposureBias).toBe(3);
    await shoot(settings);
    const used = world.outputs.filter(
      ({ capturePhoto }) => capturePhoto.mock.calls.length > 0,
    );
    expect(used).toMatchObject([{ containerFormat: "jpeg" }]);
  });

  it.each(["is refused", "fails"])(
    "keeps running when the hold on the main lens %s, and takes no ultra-wide photo",
    async (rawStream) => {
      const { driver, shoot, session, onError, world } = await start(
        createCameraDouble("android"),
      );
      Object.assign(world, { rawStream, isCloseUp: true });
      await expect(shoot()).rejects.toThrow(Refusal);
      expect(world.photosTaken).toBe(0);

      session.configure.mockClear();
      driver.keepMainLens();
      await finished();
      world.isCloseUp = false;
      expect((await shoot()).jpeg).toHaveLength(3);
      expect(session.configure).not.toHaveBeenCalled();
      expect(onError).not.toHaveBeenCalled();
    },
  );

  it("holds the main lens at 1× after the camera has refused to at 2×", async () => {
    const doubled = { ...AUTO, zoom: "2x" };
    const { shoot, world } = await start(
      createCameraDouble("android"),
      doubled,
    );
    Object.assign(world, { rawStream: "is refused", isCloseUp: true });
    await expect(shoot(doubled)).rejects.toThrow(Refusal);
    world.rawStream = "works";
    expect((await shoot()).jpeg).toHaveLength(3);
  });
});
