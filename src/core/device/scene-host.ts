import type { ComponentType, ReactNode } from "react";

export interface SceneHostProps {
  /** A @react-three/fiber scene. */
  readonly children: ReactNode;
  /** Called when the canvas can't start. */
  readonly onUnavailable: () => void;
}

/** A 3D canvas that fills its parent and draws only on change. */
export type SceneHost = ComponentType<SceneHostProps>;
