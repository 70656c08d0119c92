import type {
  CameraDevice,
  CameraPreviewOutput,
  CameraSession,
  VisionCamera,
} from "react-native-vision-camera";
import type { Zoom } from "../../core/device/camera";
import type { LensOf } from "./lens";
import { LENS_HOLDING_OUTPUT, photoOutputFor } from "./photo-output";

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

interface Wiring {
  readonly device: CameraDevice;
  readonly zoom: Zoom;
  readonly holdsMainLens: boolean;
}

/** Joins the camera to the preview and a new photo output, in place of any earlier ones. */
export async function connect(
  { library, preview }: CameraHardware,
  session: CameraSession,
  { device, zoom, holdsMainLens }: Wiring,
) {
  const photos = library.createPhotoOutput(photoOutputFor(zoom, device));
  const outputs = [photos, preview];
  if (holdsMainLens)
    outputs.push(library.createPhotoOutput(LENS_HOLDING_OUTPUT));
  const [controller] = await session.configure([
    {
      input: device,
      outputs: outputs.map((output) => ({ output, mirrorMode: "off" })),
      constraints: outputs.map((output) => ({ resolutionBias: output })),
    },
  ]);
  if (!controller) throw new Error("The camera can't be set up");
  return { zoom, photos, controller };
}

export type Connection = Awaited<ReturnType<typeof connect>>;
