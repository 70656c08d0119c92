import { Canvas } from "@react-three/fiber";
import type { SceneHostProps } from "../../src/core/device/scene-host";

export function WebGlSceneHost({ children }: SceneHostProps) {
  return <Canvas frameloop="demand">{children}</Canvas>;
}
