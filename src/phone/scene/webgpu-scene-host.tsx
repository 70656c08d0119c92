import { createRoot, useFrame } from "@react-three/fiber";
import { useEffect, useReducer, useRef, useState } from "react";
import { PixelRatio, StyleSheet } from "react-native";
import { Canvas, type CanvasRef } from "react-native-webgpu";
import type { SceneHostProps } from "../../core/device/scene-host";
import { startPainter, type Painter } from "./gpu-painter";

/** A GPU that fails more often than this under one canvas isn't coming back. */
const MAX_RESTARTS = 2;

interface Stage {
  readonly painter: Painter;
  readonly root: ReturnType<typeof createRoot>;
}

async function openStage(
  canvas: CanvasRef | null,
  onLost: () => void,
): Promise<Stage> {
  const context = canvas?.getContext("webgpu");
  if (!context) throw new Error("The canvas has no WebGPU context.");
  const painter = await startPainter(context, onLost);
  return { painter, root: createRoot(painter.renderer.domElement) };
}

function closeStage({ painter, root }: Stage) {
  root.unmount();
  painter.stop();
}

/** With a priority, a frame callback takes the drawing over from @react-three/fiber. */
function Paint({ painter }: { readonly painter: Painter }) {
  useFrame(({ scene, camera }) => painter.paint(scene, camera), 1);
  return null;
}

function Surface({
  children,
  onLost,
}: SceneHostProps & { readonly onLost: () => void }) {
  const canvas = useRef<CanvasRef>(null);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [stage, setStage] = useState<Stage>();
  const [failure, setFailure] = useState<{ readonly error: unknown }>();

  useEffect(() => {
    const opening = openStage(canvas.current, onLost);
    opening.then(setStage, (error: unknown) => setFailure({ error }));
    return () => void opening.then(closeStage, () => {});
  }, [onLost]);

  useEffect(() => {
    if (!stage || width === 0 || height === 0) return;
    const { painter, root } = stage;
    root
      .configure({
        gl: painter.renderer,
        size: { width, height, top: 0, left: 0 },
        dpr: PixelRatio.get(),
        frameloop: "demand",
        orthographic: true,
        flat: true,
      })
      .catch((error: unknown) => setFailure({ error }));
    root.render(
      <>
        {children}
        <Paint painter={painter} />
      </>,
    );
  }, [stage, width, height, children]);

  if (failure) throw failure.error;
  return (
    <Canvas
      ref={canvas}
      // On Android this also makes it an ordinary view, which the lock can cover.
      opaque={false}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={styles.canvas}
    />
  );
}

export function WebGpuSceneHost({ children }: SceneHostProps) {
  const [restarts, restart] = useReducer((count: number) => count + 1, 0);
  if (restarts > MAX_RESTARTS) throw new Error("The GPU keeps failing.");
  return (
    <Surface key={restarts} onLost={restart}>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, pointerEvents: "none" },
});
