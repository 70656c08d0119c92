import { Canvas, type RootState } from "@react-three/fiber";
import type { SceneHostProps } from "../../src/core/device/scene-host";

function redrawWhenRestored({ gl, invalidate }: RootState) {
  gl.domElement.addEventListener("webglcontextrestored", () => invalidate());
}

export function WebGlSceneHost({ children }: SceneHostProps) {
  return (
    <Canvas
      frameloop="demand"
      orthographic
      flat
      onCreated={redrawWhenRestored}
      // The browser would take a pinch for itself, and zoom the page.
      style={{ touchAction: "none" }}
    >
      {children}
    </Canvas>
  );
}
