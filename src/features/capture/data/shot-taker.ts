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

const NOT_DELIVERED = "The camera didn't deliver the photo.";

/** A value rather than a rejection, as it may wait a while for its turn. */
type Delivery = Promise<CameraPhoto | Refusal>;

function askFor(camera: RunningCamera, settings: CameraSettings): Delivery {
  return camera
    .takePhoto(settings)
    .catch((error: unknown) =>
      error instanceof Refusal ? error : new Refusal(NOT_DELIVERED),
    );
}

function inTime(delivery: Delivery): Delivery {
  return new Promise((resolve) => {
    const giveUp = () => resolve(new Refusal(NOT_DELIVERED));
    const timer = setTimeout(giveUp, CAMERA_PATIENCE_MS);
    void delivery.then(resolve).finally(() => clearTimeout(timer));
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
    const delivery = askFor(camera, settings);

    return queue.runExclusive(async () => {
      const photo = await inTime(delivery);
      if (photo instanceof Refusal) throw photo;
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
