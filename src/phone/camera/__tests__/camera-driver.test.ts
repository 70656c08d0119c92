import {
  AUTO,
  BY_HAND,
  closeCamera,
  finished,
  start,
} from "../../../../test/phone/driven-camera";
import { createCameraDouble } from "../../../../test/phone/vision-camera-double";

beforeEach(() => jest.useFakeTimers());
afterEach(closeCamera);

describe.each(["ios", "android"])("the camera on %s", (platform) => {
  const started = (options?, settings?) =>
    start(createCameraDouble(platform, options), settings);

  it("takes values set by hand, and goes back to automatic one at a time", async () => {
    const { driver, shoot } = await started();
    const automatic = (await shoot()).values;
    expect((await shoot(BY_HAND)).values).toEqual(BY_HAND);
    driver.want({ active: true, settings: { ...AUTO, ...BY_HAND } });
    await finished();
    expect((await shoot({ ...BY_HAND, focusPosition: null })).values).toEqual({
      ...BY_HAND,
      focusPosition: automatic.focusPosition,
    });
    expect((await shoot()).values).toEqual(automatic);
  });

  it("records automatic values that give the same gains when applied", async () => {
    const { driver, shoot, controller, manualLens } = await started();
    const gains = () =>
      manualLens?.reading.gains ?? controller.whiteBalanceGains;
    const { values } = await shoot();
    const before = gains();
    driver.want({ active: true, settings: { ...AUTO, ...values } });
    await finished();
    expect(gains()).not.toBe(before);
    expect(gains().redGain).toBeCloseTo(before.redGain, 2);
    expect(gains().blueGain).toBeCloseTo(before.blueGain, 2);
  });

  it("clamps what is out of range", async () => {
    const { shoot, camera } = await started();
    const { values } = await shoot({
      focusPosition: 4,
      exposureBias: -20,
      whiteBalanceKelvin: 900,
      tint: 500,
    });
    expect(values).toEqual({
      focusPosition: 1,
      exposureBias: camera.capabilities.exposureBias.min,
      whiteBalanceKelvin: 2500,
      tint: 100,
    });
  });

  it.each([
    ["fails", () => Promise.reject(new Error("Refused"))],
    ["hangs", () => new Promise(() => {})],
    [
      "throws",
      () => {
        throw new Error("Refused");
      },
    ],
  ])("records what was in force when a control %s", async (_, fault) => {
    const { shoot, controller, onError } = await started();
    controller.setExposureBias.mockImplementation(fault);
    expect((await shoot(BY_HAND)).values).toEqual({
      ...BY_HAND,
      exposureBias: 0,
    });
    expect(onError).not.toHaveBeenCalled();
  });

  it("offers no control that the hardware lacks", async () => {
    const { camera, shoot } = await started({ manual: false });
    expect(camera.capabilities).toMatchObject({
      manualFocus: false,
      whiteBalance: null,
    });
    expect((await shoot({ ...BY_HAND, exposureBias: null })).values).toEqual(
      (await shoot()).values,
    );
  });

  it("delivers ten quick photos whole, in order and each under its own settings, before it stops", async () => {
    const { driver, camera, session, world } = await started();
    const biases = [1, -1, 0, 0.5, 0.5, 2, -2, 1.5, 0, 1];
    const photos = biases.map((exposureBias) =>
      camera.takePhoto({ ...AUTO, exposureBias }),
    );
    driver.want({ active: false, settings: AUTO });

    const delivered = await finished(Promise.all(photos));
    expect(delivered.map(({ values }) => values.exposureBias)).toEqual(biases);
    expect(delivered.map(({ jpeg }) => [...jpeg])).toEqual(
      biases.map((_, index) => [0xff, 0xd8, index + 1]),
    );
    expect(world.photosHeld).toBe(0);
    expect(session.isRunning).toBe(false);
    await expect(camera.takePhoto(AUTO)).rejects.toThrow("isn't running");
  });

  it("delivers a photo in hand when its screen closes", async () => {
    const { driver, camera, session } = await started();
    const photo = camera.takePhoto(AUTO);
    await finished(driver.close());
    expect((await photo).jpeg).toHaveLength(3);
    expect(session.configure).toHaveBeenLastCalledWith([]);
    expect(session.isRunning).toBe(false);
  });

  it("comes back with its settings, whoever stopped it", async () => {
    const settings = { ...AUTO, ...BY_HAND };
    const { driver, controller, forget, onReady, world } = await started(
      {},
      settings,
    );
    const bias = controller.exposureBias;
    driver.want({ active: false, settings });
    await finished();
    expect(controller.exposureBias).toBe(0);
    driver.want({ active: true, settings });
    await finished();
    expect(controller.exposureBias).toBe(bias);
    expect(onReady).toHaveBeenCalledTimes(2);

    forget();
    world.started();
    await finished();
    expect(controller.exposureBias).toBe(bias);
  });

  it("skips the values that a slider has already left", async () => {
    const { driver, controller } = await started();
    for (let step = 1; step <= 20; step++) {
      driver.want({
        active: true,
        settings: { ...AUTO, exposureBias: step / 10 },
      });
    }
    await finished();
    expect(controller.setExposureBias.mock.calls).toEqual([
      [platform === "ios" ? 2 : 12],
    ]);
  });

  it("asks for the whole sensor at 2×, and reports the size that came", async () => {
    const { camera, shoot, world } = await started();
    expect(camera.capabilities.sensorPixels).toBe(8064 * 6048);
    expect(await shoot({ zoom: "2x" })).toMatchObject({
      width: 8064,
      height: 6048,
    });
    world.isDim = true;
    expect(await shoot({ zoom: "2x" })).toMatchObject({
      width: 5712,
      height: 4284,
    });
    world.photoOrientation = "right";
    expect(await shoot()).toMatchObject({ width: 3024, height: 4032 });
  });

  it("turns photos with the screen, and never mirrors them", async () => {
    const { shoot, session, world } = await started();
    await shoot();
    expect(world.outputs.at(-1).outputOrientation).toBe("left");
    world.turnScreen("right");
    await shoot();
    expect(world.outputs.at(-1).outputOrientation).toBe("right");
    const [[{ outputs }]] = session.configure.mock.lastCall;
    expect(outputs.map(({ mirrorMode }) => mirrorMode)).toEqual(["off", "off"]);
  });

  it("notices a turn of the screen that was never announced", async () => {
    const { shoot, world } = await started();
    world.screen = "right";
    await shoot();
    expect(world.outputs.at(-1).outputOrientation).toBe("right");
  });

  it("goes on after a photo that never comes", async () => {
    const { shoot, world } = await started();
    world.outputs[0].capturePhoto.mockReturnValueOnce(new Promise(() => {}));
    await expect(shoot()).rejects.toThrow("didn't respond");
    expect((await shoot()).jpeg).toHaveLength(3);
  });

  it("says when it can't start", async () => {
    const double = createCameraDouble(platform);
    double.session.start.mockResolvedValue();
    const { onReady, onError } = await start(double);
    expect(onReady).not.toHaveBeenCalled();
    expect(onError.mock.calls).toEqual([
      [new Error("The camera didn't start")],
    ]);
  });
});
