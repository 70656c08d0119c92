import { Mutex } from "async-mutex";
import type { MeteringPoint } from "react-native-vision-camera";
import type {
  CameraPreviewProps,
  RunningCamera,
} from "../../core/device/camera";
import { messageOf } from "../../core/errors";
import type { CameraHardware } from "./camera-connection";
import { openCameraSession, type CameraSession } from "./camera-session";

type Wanted = Pick<CameraPreviewProps, "active" | "settings">;

interface Viewfinder extends Pick<CameraPreviewProps, "onReady" | "onError"> {
  /** Undefined until the view is on screen. */
  readonly meteringPointAt: (
    point: Parameters<RunningCamera["focusAt"]>[0],
  ) => MeteringPoint | undefined;
}

export interface CameraDriver {
  want(wanted: Wanted): void;
  /** Call it often: no event says that a phone has changed lens. */
  keepMainLens(): void;
  /** Lets the camera go, once the photos in hand are delivered. */
  close(): Promise<void>;
}

/** Shared by all drivers: on Android, closing one session disconnects every other. */
const turns = new Mutex();

/** Puts photos first, in order, and otherwise keeps the camera at the latest settings. */
export function driveCamera(
  hardware: CameraHardware,
  viewfinder: Viewfinder,
): CameraDriver {
  let session: CameraSession | null = null;
  let wanted: Wanted | null = null;
  let isRunning = false;
  let owesReady = true;
  let isCatchingUp = false;
  let photosInHand = 0;

  const takePhoto: RunningCamera["takePhoto"] = async (settings) => {
    if (!session || !(isRunning || wanted?.active)) {
      throw new Error("The camera isn't running");
    }
    const running = session;
    photosInHand++;
    try {
      return await turns.runExclusive(() => running.takePhoto(settings));
    } finally {
      photosInHand--;
      catchUp();
    }
  };

  const focusAt: RunningCamera["focusAt"] = async (point) => {
    const meteringPoint = viewfinder.meteringPointAt(point);
    // After any return to automatic focus, which would move the point to the centre.
    await turns.runExclusive(() => {});
    if (isRunning && meteringPoint) await session?.focusAt(meteringPoint);
  };

  async function follow() {
    isCatchingUp = false;
    if (!wanted || photosInHand > 0) return;
    const { active, settings } = wanted;
    if (!active) {
      isRunning = false;
      return session?.stop();
    }
    session ??= await openCameraSession(hardware, {
      onDisturbed: catchUp,
      onError: report,
    });
    const capabilities = await session.run(settings);
    if (!wanted?.active || !owesReady) return;
    isRunning = true;
    owesReady = false;
    viewfinder.onReady({ capabilities, focusAt, takePhoto });
  }

  function report(error: unknown) {
    if (!wanted?.active) return;
    owesReady = true;
    viewfinder.onError(
      error instanceof Error ? error : new Error(messageOf(error)),
    );
  }

  /** A slider moves faster than the camera, so only its latest value is sent. */
  function catchUp() {
    if (isCatchingUp) return;
    isCatchingUp = true;
    turns.runExclusive(follow).catch(report);
  }

  return {
    want(next) {
      wanted = next;
      // Owed even if the camera is wanted back before it has had time to stop.
      owesReady ||= !next.active;
      catchUp();
    },

    keepMainLens() {
      if (session?.hasStrayed()) catchUp();
    },

    async close() {
      wanted = null;
      isRunning = false;
      await turns.runExclusive(() => session?.close()).catch(report);
    },
  };
}
