import type { MaculeSystem } from "macule-native";
import type { Presence, PresenceState } from "../../core/device/presence";

/** Every use of the disk passes through here. */
export interface StorageGate {
  /** Runs the work now, or when the gate next opens. Work never nests. */
  pass<T>(work: () => Promise<T>): Promise<T>;
  /** Called with the gate shut and no work in hand. Returns the function that stops listening. */
  onShut(listener: () => void): () => void;
}

/** Android's files stay within reach while the phone is locked. */
export const OPEN_GATE: StorageGate = {
  pass: (work) => work(),
  onShut: () => () => {},
};

/** iOS cuts off protected files 10 s after the phone locks. */
export const FINISHING_MS = 7000;

/**
 * Shuts a little after the app leaves the screen, for a suspended app is never
 * told of the lock. Being on screen again means that the phone is unlocked.
 */
export function createProtectedGate(
  presence: Presence,
  system: Pick<MaculeSystem, "setFinishingWork">,
): StorageGate {
  const inHand = new Set<Promise<unknown>>();
  const waiting: (() => void)[] = [];
  const listeners = new Set<() => void>();
  let isOpen = presence.current() !== "background";
  let countdown: ReturnType<typeof setTimeout> | undefined;

  async function shut() {
    isOpen = false;
    while (!isOpen && inHand.size > 0) await Promise.allSettled([...inHand]);
    if (isOpen) return;
    for (const listener of listeners) listener();
    system.setFinishingWork(false);
  }

  function follow(state: PresenceState) {
    clearTimeout(countdown);
    // Asked for at "inactive": by "background", iOS may be suspending the app.
    system.setFinishingWork(state !== "active");
    if (state === "background") {
      countdown = setTimeout(shut, FINISHING_MS);
    } else {
      isOpen = true;
      for (const resume of waiting.splice(0)) resume();
    }
  }
  presence.subscribe(follow);

  return {
    async pass(work) {
      while (!isOpen) await new Promise<void>((resume) => waiting.push(resume));
      const running = work();
      inHand.add(running);
      try {
        return await running;
      } finally {
        inHand.delete(running);
      }
    },

    onShut(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
