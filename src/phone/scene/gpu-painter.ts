import type { RNCanvasContext } from "react-native-webgpu";
import { WebGPURenderer, type Camera, type Scene } from "three/webgpu";
import { provideFinalizationRegistry } from "./finalization-registry";

/** three's renderer on a device of its own. `onLost` is called at most once, and never after `stop`. */
export async function startPainter(
  context: RNCanvasContext,
  onLost: () => void,
) {
  // Left to find no adapter by itself, three would try WebGL on this context.
  const adapter = await navigator.gpu.requestAdapter();
  if (!adapter) throw new Error("This phone has no GPU adapter.");
  const device = await adapter.requestDevice();
  provideFinalizationRegistry();
  // The renderer configures the context, at its first frame.
  const renderer = new WebGPURenderer({
    canvas: context.canvas,
    context,
    device,
    antialias: true,
  });
  // three's own frame loop runs until `dispose`. This leaves it nothing to do.
  renderer.frameAutoUpdate = false;
  let stopped = false;

  function stop() {
    if (stopped) return;
    stopped = true;
    // A lost device may refuse the clean-up, and has nothing left to free.
    void Promise.allSettled([renderer.dispose()]).then(() => device.destroy());
  }

  function lose() {
    if (stopped) return;
    stop();
    onLost();
  }

  function paint(scene: Scene, camera: Camera) {
    if (stopped) return;
    try {
      renderer.updateFrame();
      renderer.render(scene, camera);
      context.present();
    } catch {
      // Thrown from a frame callback, it would end the app and its unsaved shots.
      lose();
    }
  }

  try {
    await renderer.init();
  } catch (error) {
    stop();
    throw error;
  }
  renderer.onDeviceLost = lose;
  return { renderer, paint, stop };
}

export type Painter = Awaited<ReturnType<typeof startPainter>>;
