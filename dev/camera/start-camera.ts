import { Mutex } from "async-mutex";
import type { RunningCamera } from "../../src/core/device/camera";
import { useWorld, type World } from "../world/world";
import { CONTROLS, valuesInForce } from "./camera-hardware";
import type { Show } from "./camera-source";
import { openChosenPhotos } from "./chosen-photos-source";
import { openFixtures } from "./fixture-source";
import { openWebcam } from "./webcam-source";

const SOURCES = {
  fixtures: openFixtures,
  photos: openChosenPhotos,
  webcam: openWebcam,
};
const FOCUS_HUNT = { filter: ["blur(0)", "blur(4px)", "blur(0)"] };

type Hardware = Pick<
  World,
  "cameraSource" | "sensorMegapixels" | "manualControls"
>;

const pause = (ms: number) => new Promise((done) => setTimeout(done, ms));

export async function startCamera(
  canvas: HTMLCanvasElement,
  { cameraSource, sensorMegapixels, manualControls }: Hardware,
) {
  const show: Show = (picture, { width, height }) => {
    canvas.height = (canvas.width * height) / width;
    canvas
      .getContext("2d", { willReadFrequently: true })!
      .drawImage(picture, 0, 0, canvas.width, canvas.height);
  };
  const source = await SOURCES[cameraSource](show);
  const controls = CONTROLS[manualControls];
  const inHand = new Mutex();

  const camera: RunningCamera = {
    capabilities: { ...controls, sensorPixels: sensorMegapixels * 1e6 },
    focusAt: async () => void (await canvas.animate(FOCUS_HUNT, 400).finished),
    takePhoto: (settings) =>
      inHand.runExclusive(async () => {
        const photo = await source.photograph(settings);
        await pause(useWorld.getState().cameraDelayMs);
        return { ...photo, values: valuesInForce(settings, controls) };
      }),
  };
  return { camera, stop: () => inHand.runExclusive(source.close) };
}
