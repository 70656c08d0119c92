import type { Browser } from "@playwright/test";
import { buildSync } from "esbuild";

/** Opens image files as a receiver would, in a page apart from the app. */
export async function openPictureReader(browser: Browser) {
  const page = await browser.newPage();
  const { outputFiles } = buildSync({
    entryPoints: ["elheif"],
    globalName: "heif",
    bundle: true,
    write: false,
  });
  await page.addScriptTag({ content: outputFiles[0].text });

  /** The size at which the file shows, and a coarse grid of its sRGB colours. */
  const look = (file: Buffer, format: string) =>
    page.evaluate(
      async ([base64, isHeic]) => {
        const bytes = Uint8Array.fromBase64(base64);
        async function decodeHeic() {
          await window.heif.ensureInitialized();
          const [{ data, width, height }] =
            window.heif.jsDecodeImage(bytes).data;
          // The decoder's buffer runs on past the picture.
          const pixels = data.subarray(0, width * height * 4);
          return new ImageData(new Uint8ClampedArray(pixels), width);
        }
        const picture = await createImageBitmap(
          isHeic ? await decodeHeic() : new Blob([bytes]),
        );
        // Shrinking and turning in one step would sample other pixels.
        const upright = new OffscreenCanvas(picture.width, picture.height);
        upright.getContext("2d").drawImage(picture, 0, 0);
        const pen = new OffscreenCanvas(8, 8).getContext("2d");
        pen.imageSmoothingQuality = "high";
        pen.drawImage(upright, 0, 0, 8, 8);
        return {
          size: [picture.width, picture.height],
          colours: [...pen.getImageData(0, 0, 8, 8).data],
        };
      },
      [file.toString("base64"), format === "heic"],
    );

  return { look, close: () => page.close() };
}
