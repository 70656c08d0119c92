import type { ComponentType, ReactNode } from "react";

export interface SceneHostProps {
  /** A @react-three/fiber scene. No React context reaches it from outside. */
  readonly children: ReactNode;
}

/**
 * A transparent 3D canvas that fills its parent and draws only on change, with
 * an orthographic camera and no tone mapping. If it can't start, it throws to
 * the nearest error boundary.
 */
export type SceneHost = ComponentType<SceneHostProps>;
