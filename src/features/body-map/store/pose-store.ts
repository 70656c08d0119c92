import { Easing } from "react-native";
import { createStore } from "zustand/vanilla";
import { poseBetween, type Pose } from "../domain/pose";

const ease = Easing.inOut(Easing.quad);

/** One body's pose. It outlives the canvas, which comes and goes. */
export function createPoseStore(first: Pose) {
  const store = createStore<Pose>(() => first);
  let frame: number | null = null;

  function stop() {
    if (frame !== null) cancelAnimationFrame(frame);
    frame = null;
  }

  function moveTo(pose: Pose, durationMs = 0) {
    stop();
    if (durationMs === 0) return store.setState(pose);
    const from = store.getState();
    let startedMs: number | undefined;
    frame = requestAnimationFrame(function step(nowMs) {
      const part = (nowMs - (startedMs ??= nowMs)) / durationMs;
      frame = part < 1 ? requestAnimationFrame(step) : null;
      store.setState(part < 1 ? poseBetween(from, pose, ease(part)) : pose);
    });
  }

  return { ...store, moveTo, stop };
}

export type PoseStore = ReturnType<typeof createPoseStore>;
