import { create } from "zustand";
import { paintSkin, type SkinScene } from "../fixtures/paint-skin";
import { newCanvas } from "../imaging/canvas";
import { imaging } from "../imaging/imaging-client";
import type { CameraSource, Show } from "./camera-source";

const WIDTHS = { "1x": 4032, "2x": 8064 };

/** What is under the lens. At first it is the demo library's first lesion. */
export const useScene = create<Required<SkinScene>>(() => ({
  seed: 1,
  tone: 0,
  visit: 3,
  dermatoscope: true,
  isUV: false,
}));

export async function openFixtures(show: Show): Promise<CameraSource> {
  const pen = newCanvas(1200, 900);
  // A still scene under the same settings gives the same photo.
  let last: { recipe: string; jpeg: Uint8Array } | undefined;

  function showScene() {
    paintSkin(pen, useScene.getState());
    show(pen.canvas, pen.canvas);
  }

  showScene();
  return {
    close: useScene.subscribe(showScene),
    async photograph(settings) {
      const width = WIDTHS[settings.zoom];
      const scene = { ...useScene.getState(), ...settings, width };
      const recipe = JSON.stringify(scene);
      if (last?.recipe !== recipe) {
        last = { recipe, jpeg: await imaging().paint(scene) };
      }
      return { jpeg: last.jpeg.slice(), width, height: (width * 3) / 4 };
    },
  };
}
