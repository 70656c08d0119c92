import { useEffect } from "react";
import { screens } from "./screens";

/** Leaves the thread to the launch first, and to touches between two screens. */
const LAUNCH_MS = 400;
const PAUSE_MS = 50;

/** Those of every visit, in the order met. The 3D body and backup wait for their use. */
const EVERYDAY = [
  screens.PatientDetail,
  screens.Album,
  screens.LesionDetail,
  screens.Capture,
  screens.Review,
  screens.Viewer,
  screens.Compare,
];

export function usePreloading(): void {
  useEffect(() => {
    const timers = EVERYDAY.map(({ preload }, turn) =>
      // A screen that fails to load says so when it is opened.
      setTimeout(() => preload().catch(() => {}), LAUNCH_MS + turn * PAUSE_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, []);
}
