import type {
  CameraOrientation,
  CameraPreviewOutput,
  MeteringPoint,
  VisionCamera,
} from "react-native-vision-camera";
import type {
  CameraCapabilities,
  CameraPhoto,
  CameraSettings,
  Zoom,
} from "../../core/device/camera";
import type { LensOf } from "./lens";
import {
  CAPTURE_SETTINGS,
  captureJpeg,
  largestPhoto,
  photoOutputFor,
  pixelsIn,
} from "./photo-output";
import { becomesTrue, pause, within } from "./waiting";

export interface CameraHardware {
  readonly library: Pick<
    typeof VisionCamera,
    | "createCameraSession"
    | "createDeviceFactory"
    | "createOrientationManager"
    | "createPhotoOutput"
  >;
  readonly lensOf: LensOf;
  readonly preview: CameraPreviewOutput;
}

interface Listeners {
  /** The system has started the camera again, perhaps without its settings. */
  readonly onResumed: () => void;
  readonly onError: (error: Error) => void;
}

/** Apart from `focusAt`, make one call at a time. */
export interface CameraSession {
  /** Starts the camera, or moves it on to these settings. */
  run(settings: CameraSettings): Promise<CameraCapabilities>;
  takePhoto(settings: CameraSettings): Promise<CameraPhoto>;
  focusAt(point: MeteringPoint): Promise<void>;
  stop(): Promise<void>;
  close(): Promise<void>;
}

const START_MS = 8000;
const ADJUST_MS = 1500;
const CAPTURE_MS = 15_000;
/** A control answers when it takes effect; the lens and the exposure arrive after that. */
const SETTLE_MS = 300;

const ignore = () => {};

export async function openCameraSession(
  { library, lensOf, preview }: CameraHardware,
  { onResumed, onError }: Listeners,
): Promise<CameraSession> {
  // A filter for "wide-angle" could pick the ultra-wide lens.
  const device = (await library.createDeviceFactory()).getDefaultCamera("back");
  if (!device) throw new Error("There is no rear camera");
  const sensorPixels = pixelsIn(largestPhoto(device));
  const session = await library.createCameraSession(false);
  const subscriptions = [
    session.addOnStartedListener(onResumed),
    session.addOnInterruptionEndedListener(onResumed),
    session.addOnErrorListener(onError),
  ];

  // Gravity says nothing while the phone lies flat over skin.
  const screen = library.createOrientationManager("interface");
  let orientation: CameraOrientation | undefined;
  screen.startOrientationUpdates((turned) => {
    orientation = turned;
    preview.outputOrientation = turned;
  });

  const connect = async (zoom: Zoom) => {
    const photos = library.createPhotoOutput(photoOutputFor(zoom, device));
    const outputs = [photos, preview];
    const [controller] = await session.configure([
      {
        input: device,
        outputs: outputs.map((output) => ({ output, mirrorMode: "off" })),
        constraints: outputs.map((output) => ({ resolutionBias: output })),
      },
    ]);
    if (!controller) throw new Error("The camera can't be set up");
    return { zoom, photos, controller, lens: lensOf(controller) };
  };

  let connection: Awaited<ReturnType<typeof connect>> | null = null;
  let settled = Promise.resolve();

  async function stop() {
    await session.stop();
    // Android answers before its camera has closed, and before it has opened.
    await becomesTrue(ADJUST_MS, () => !session.isRunning);
  }

  async function ready(settings: CameraSettings) {
    if (connection?.zoom !== settings.zoom) {
      connection = null;
      await stop();
      connection = await connect(settings.zoom);
    }
    const { photos, lens } = connection;
    const wasRunning = session.isRunning;
    await session.start();
    if (!wasRunning) {
      if (!(await becomesTrue(START_MS, () => session.isRunning))) {
        throw new Error("The camera didn't start");
      }
      // Unprepared, an iPhone gives 24 MP for 48.
      await within(ADJUST_MS, photos.prepareSettings([CAPTURE_SETTINGS])).catch(
        ignore,
      );
      settled = pause(SETTLE_MS);
    }
    if (!lens.holds(settings)) {
      // A control that fails or hangs must not cost the photo, which records what is in force.
      await within(ADJUST_MS, lens.adjust(settings)).catch(ignore);
      settled = pause(SETTLE_MS);
    }
    return connection;
  }

  return {
    stop,

    async run(settings) {
      const { lens } = await ready(settings);
      return { sensorPixels, ...lens.capabilities };
    },

    async takePhoto(settings) {
      const { photos, lens } = await ready(settings);
      await settled;
      if (orientation) photos.outputOrientation = orientation;
      const values = lens.read(settings);
      return { values, ...(await within(CAPTURE_MS, captureJpeg(photos))) };
    },

    async focusAt(point) {
      await connection?.controller
        .focusTo(point, {
          modes: ["AF"],
          responsiveness: "steady",
          autoResetAfter: null,
        })
        // The next tap cancels this one.
        .catch(ignore);
    },

    async close() {
      screen.stopOrientationUpdates();
      for (const subscription of subscriptions) subscription.remove();
      await stop();
      await session.configure([]);
    },
  };
}
