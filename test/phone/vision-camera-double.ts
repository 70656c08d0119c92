import { pause } from "../../src/phone/camera/waiting";
import { androidControls, iosControls } from "./lens-doubles";

const MP12 = { width: 4032, height: 3024 };
const MP24 = { width: 5712, height: 4284 };
const MP48 = { width: 8064, height: 6048 };

/** react-native-vision-camera with its habits on each platform. It runs on timers. */
export function createCameraDouble(platform: "ios" | "android", options = {}) {
  const world = {
    photosTaken: 0,
    photosHeld: 0,
    /** In dim light an iPhone gives 24 MP for 48, prepared or not. */
    isDim: false,
    /** An Android phone then changes to its ultra-wide lens, unless it has a RAW stream. */
    isCloseUp: false,
    hasRawStream: false,
    /** "works", "is refused" when it is set up, or "fails" when it starts. */
    rawStream: "works",
    photoOrientation: "up",
    screen: "left",
    outputs: [],
    started: () => {},
    failed: (_: Error) => {},
    turnScreen: (_: string) => {},
  };

  const setter = (set) =>
    jest.fn(async (...args) => {
      if (!session.isRunning) throw new Error("Camera is not active");
      await pause(30);
      set(...args);
    });
  const controls = (platform === "ios" ? iosControls : androidControls)(
    setter,
    options,
    world,
  );
  const { controller } = controls;
  controller.device.getSupportedResolutions = () => [MP12, MP48, MP24];

  async function become(isRunning: boolean) {
    if (session.isRunning === isRunning) return;
    const change = pause(100).then(() => {
      if (isRunning && world.hasRawStream && world.rawStream === "fails")
        return world.failed(new Error("Failed to apply the streams"));
      session.isRunning = isRunning;
      if (isRunning) world.started();
      else controls.forget();
    });
    // Android answers at once, before its camera has changed.
    if (platform === "ios") await change;
  }

  const subscription = { remove() {} };
  const session = {
    isRunning: false,
    start: jest.fn(() => become(true)),
    stop: () => become(false),
    configure: jest.fn(async (connections) => {
      world.hasRawStream = connections.some(({ outputs }) =>
        outputs.some(({ output }) => output.containerFormat === "dng"),
      );
      if (world.hasRawStream && world.rawStream === "is refused")
        throw new Error("No supported surface combination");
      return connections.map(() => controller);
    }),
    addOnErrorListener(listener) {
      world.failed = listener;
      return subscription;
    },
    addOnInterruptionEndedListener: () => subscription,
    addOnStartedListener(listener) {
      world.started = listener;
      return subscription;
    },
  };

  function createPhotoOutput({
    containerFormat,
    targetResolution,
    qualityPrioritization,
  }) {
    let isPrepared = platform === "android";
    const output = {
      containerFormat,
      outputOrientation: "up",
      prepareSettings: setter(() => (isPrepared = true)),
      capturePhoto: jest.fn(async (settings) => {
        if ("enableDistortionCorrection" in settings)
          throw new Error("Not supported");
        await pause(200);
        if (!session.isRunning) throw new Error("Camera is closed");
        if (world.photosHeld++ >= 4) await new Promise(() => {});
        const givesAll =
          isPrepared && qualityPrioritization === "quality" && !world.isDim;
        const bytes = Uint8Array.of(0xff, 0xd8, ++world.photosTaken);
        return {
          ...(targetResolution === MP48 && !givesAll ? MP24 : targetResolution),
          orientation: world.photoOrientation,
          getFileDataAsync: async () => bytes.buffer,
          dispose() {
            world.photosHeld--;
            bytes.fill(0);
          },
        };
      }),
    };
    world.outputs.push(output);
    return output;
  }

  const library = {
    createPhotoOutput,
    createPreviewOutput: () => ({}),
    createCameraSession: async () => session,
    createDeviceFactory: async () => ({
      getDefaultCamera: (position) =>
        position === "back" ? controller.device : undefined,
    }),
    createOrientationManager: (source) => ({
      stopOrientationUpdates() {},
      startOrientationUpdates(listener) {
        world.turnScreen = (turned) => listener((world.screen = turned));
        // Flat over skin, gravity says portrait.
        listener(source === "interface" ? world.screen : "up");
      },
    }),
  };

  return { ...controls, library, session, world };
}
