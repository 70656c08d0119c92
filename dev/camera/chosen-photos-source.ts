import { create } from "zustand";
import type { CameraSource, Show } from "./camera-source";

/** Each press delivers the first of these, and moves it to the end. */
export const useChosenPhotos = create<{ readonly files: readonly File[] }>(
  () => ({ files: [] }),
);

async function nextPhoto() {
  const [file] = useChosenPhotos.getState().files;
  if (!file) throw new Error("No photos are chosen in the device panel");
  return { file, upright: await createImageBitmap(file) };
}

/** The files are delivered byte for byte, so the settings don't change them. */
export async function openChosenPhotos(show: Show): Promise<CameraSource> {
  async function showNext() {
    const { upright } = await nextPhoto();
    show(upright, upright);
    upright.close();
  }

  await showNext();
  return {
    // A file that is no image fails when its turn comes to be delivered.
    close: useChosenPhotos.subscribe(() => showNext().catch(() => {})),
    async photograph() {
      const next = nextPhoto();
      useChosenPhotos.setState(({ files }) => ({
        files: [...files.slice(1), ...files.slice(0, 1)],
      }));
      const { file, upright } = await next;
      const { width, height } = upright;
      upright.close();
      return { jpeg: new Uint8Array(await file.arrayBuffer()), width, height };
    },
  };
}
