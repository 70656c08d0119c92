import { Mutex } from "async-mutex";
import type {
  CameraPhoto,
  CameraSettings,
  RunningCamera,
} from "../../../core/device/camera";
import { Refusal } from "../../../core/errors";
import type { Library } from "../../../core/library/library";
import type {
  ImageDetails,
  ImageKind,
  PhotoFile,
} from "../../../core/library/records";
import { localTimestamp } from "../../../core/time/timestamps";
import { framePhoto } from "./frame-photo";

/** Save waits for every shot, so a camera that hangs must not hold it for ever. */
const CAMERA_PATIENCE_MS = 30_000;

/** Everything that is settled at the moment the shutter is pressed. */
export interface ShotRequest {
  readonly patientId: string;
  readonly patientLabel: string;
  readonly lesionId: string | null;
  readonly kind: ImageKind;
  readonly settings: CameraSettings;
}

function inTime(photo: Promise<CameraPhoto | null>) {
  return new Promise<CameraPhoto | null>((resolve) => {
    const timer = setTimeout(() => resolve(null), CAMERA_PATIENCE_MS);
    void photo.then(resolve).finally(() => clearTimeout(timer));
  });
}

/**
 * Asks the camera at once, then seals the photos one at a time: they finish in
 * order, and only one 48 MP frame is ever decoded.
 */
export function createShotTaker({ device, shots }: Library) {
  const queue = new Mutex();

  return function takeShot(
    camera: RunningCamera,
    { patientId, patientLabel, lesionId, kind, settings }: ShotRequest,
  ): Promise<PhotoFile & ImageDetails> {
    const capturedAt = localTimestamp(device.clock.now());
    const delivery = camera.takePhoto(settings).catch(() => null);

    return queue.runExclusive(async () => {
      const photo = await inTime(delivery);
      if (!photo) throw new Refusal("The camera didn't deliver the photo.");
      const { bytes, ...frame } = await framePhoto(
        device.imageRenderer,
        photo,
        settings.zoom,
      );
      const details: ImageDetails = {
        ...kind,
        ...photo.values,
        ...frame,
        capturedAt,
        focusByHand: settings.focusPosition !== null,
      };
      const origin = { patientId, patientLabel, lesionId, details };
      return { ...details, ...(await shots.keep(bytes, origin)) };
    });
  };
}
