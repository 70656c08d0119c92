import type {
  CameraOrientation,
  MeteringPoint,
} from "react-native-vision-camera";
import type {
  CameraCapabilities,
  CameraPhoto,
  CameraSettings,
  Zoom,
} from "../../core/device/camera";
import {
  connect,
  type CameraHardware,
  type Connection,
} from "./camera-connection";
import type { Lens } from "./lens";
import {
  CAPTURE_SETTINGS,
  captureJpeg,
  largestPhoto,
  pixelsIn,
} from "./photo-output";
import { becomesTrue, pause, within } from "./waiting";

interface Listeners {
  /** The camera may have lost its settings, and needs another `run`. */
  readonly onDisturbed: () => void;
  readonly onError: (error: Error) => void;
}

/** Apart from `focusAt` and `hasStrayed`, make one call at a time. */
export interface CameraSession {
  /** Starts the camera, or moves it on to these settings. */
  run(settings: CameraSettings): Promise<CameraCapabilities>;
  takePhoto(settings: CameraSettings): Promise<CameraPhoto>;
  focusAt(point: MeteringPoint): Promise<void>;
  /** True when the phone has left its main lens, and a `run` may bring it back. */
  hasStrayed(): boolean;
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
  hardware: CameraHardware,
  { onDisturbed, onError }: Listeners,
): Promise<CameraSession> {
  const { library, lensOf } = hardware;
  // A filter for "wide-angle" could pick the ultra-wide lens.
  const device = (await library.createDeviceFactory()).getDefaultCamera("back");
  if (!device) throw new Error("There is no rear camera");
  const sensorPixels = pixelsIn(largestPhoto(device));
  const session = await library.createCameraSession(false);

  let connection: Connection | null = null;
  let lens: Lens | null = null;
  let settled = Promise.resolve();
  /** Only a phone that strays is held to its main lens, since a camera may refuse the hold. */
  let hold: "unneeded" | "on" | "refused" = "unneeded";

  const hasStrayed = () => hold === "unneeded" && Boolean(lens?.hasStrayed());

  function changeHold(next: typeof hold) {
    hold = next;
    connection = null;
  }

  const subscriptions = [
    session.addOnStartedListener(onDisturbed),
    session.addOnInterruptionEndedListener(onDisturbed),
    session.addOnErrorListener((error) => {
      if (hold !== "on") return onError(error);
      changeHold("refused");
      onDisturbed();
    }),
  ];

  // Gravity says nothing while the phone lies flat over skin.
  const screen = library.createOrientationManager("interface");
  let orientation: CameraOrientation | undefined;

  async function stop() {
    // As it stops, CameraX drops the listener that a lens gets its readings from.
    lens = null;
    await session.stop();
    // Android answers before its camera has closed, and before it has opened.
    await becomesTrue(ADJUST_MS, () => !session.isRunning);
  }

  const start = async (zoom: Zoom) => {
    if (connection?.zoom !== zoom) {
      connection = null;
      await stop();
      const wiring = { device, zoom, holdsMainLens: hold === "on" };
      connection = await connect(hardware, session, wiring);
    }
    const { photos, controller } = connection;
    const wasRunning = session.isRunning;
    await session.start();
    if (!wasRunning) {
      await becomesTrue(START_MS, () => session.isRunning || !connection);
      if (!session.isRunning) throw new Error("The camera didn't start");
      // Unprepared, an iPhone gives 24 MP for 48.
      const prepared = photos.prepareSettings([CAPTURE_SETTINGS]);
      await within(ADJUST_MS, prepared).catch(ignore);
      settled = pause(SETTLE_MS);
    }
    return { photos, lens: (lens ??= lensOf(controller)) };
  };

  async function ready(settings: CameraSettings) {
    // A camera may refuse the hold at 2×, and take it at 1×.
    if (hold === "refused" && connection && connection.zoom !== settings.zoom)
      changeHold("on");
    if (hasStrayed()) changeHold("on");
    const isHeld = hold === "on";
    const started = await start(settings.zoom).catch((error: unknown) => {
      if (!isHeld) throw error;
      changeHold("refused");
      return start(settings.zoom);
    });
    // Asked anew each time, as iOS never makes up for a turn that it has missed.
    screen.startOrientationUpdates((turned) => void (orientation = turned));
    if (!started.lens.holds(settings)) {
      // A control that fails or hangs must not cost the photo, which records what is in force.
      await within(ADJUST_MS, started.lens.adjust(settings)).catch(ignore);
      settled = pause(SETTLE_MS);
    }
    return started;
  }

  return {
    hasStrayed,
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
