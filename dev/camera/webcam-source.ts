import { expose } from "../fixtures/camera-look";
import { encode, newCanvas } from "../imaging/canvas";
import type { CameraSource, Show } from "./camera-source";

export async function openWebcam(show: Show): Promise<CameraSource> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: "environment", aspectRatio: 4 / 3, height: 1440 },
  });
  const video = Object.assign(document.createElement("video"), {
    srcObject: stream,
    muted: true,
    playsInline: true,
  });
  const size = () => ({ width: video.videoWidth, height: video.videoHeight });

  function showFrames() {
    if (!stream.active) return;
    show(video, size());
    requestAnimationFrame(showFrames);
  }

  await video.play();
  showFrames();
  return {
    close: () => stream.getTracks().forEach((track) => track.stop()),
    async photograph(settings) {
      const { width, height } = size();
      const pen = newCanvas(width, height);
      expose(pen, video, settings);
      return { jpeg: await encode(pen, "image/jpeg", 0.92), width, height };
    },
  };
}
