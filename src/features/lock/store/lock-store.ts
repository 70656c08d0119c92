import { createStore } from "zustand/vanilla";
import type { Device } from "../../../core/device/device";
import type { PresenceState } from "../../../core/device/presence";
import type { Settings } from "../../../core/library/settings";
import { requiredContext } from "../../../core/required-context";
import {
  atLaunch,
  nextLockState,
  type LockEvent,
  type PromptOutcome,
} from "../domain/lock-machine";

/** Feeds the lock's machine from the Device. The rules are all in the machine. */
export function createLock(
  {
    authenticator,
    clock,
    presence,
  }: Pick<Device, "authenticator" | "clock" | "presence">,
  readSettings: () => Pick<Settings, "lockEnabled" | "lockTimeoutSec">,
) {
  const now = () => ({ ...readSettings(), uptimeMs: clock.uptimeMs() });
  const store = createStore(() => atLaunch(now()));
  const send = (event: LockEvent) =>
    store.setState((state) => nextLockState(state, event, now()));
  let promptCount = 0;

  const outcomeOf = (id: number) =>
    new Promise<PromptOutcome>((resolve) => {
      const stop = store.subscribe(({ prompt }) => {
        if (prompt?.id !== id) finish("abandoned");
        else if (prompt.phase === "over") finish(prompt.outcome);
      });
      function finish(outcome: PromptOutcome) {
        stop();
        resolve(outcome);
      }
    });

  return {
    store,

    /** Returns the function that stops following. */
    followPresence() {
      const move = (to: PresenceState) => send({ type: "moved", presence: to });
      move(presence.current());
      return presence.subscribe(move);
    },

    /** Shows the system's prompt. One that hangs is abandoned by the next call at the latest. */
    async askOwner(reason: string): Promise<PromptOutcome> {
      const id = ++promptCount;
      send({ type: "asked", id });
      if (store.getState().prompt?.id !== id) return "abandoned";
      const outcome = outcomeOf(id);
      void authenticator
        .prompt(reason)
        .catch(() => "failed" as const)
        .then((answer) => send({ type: "answered", id, answer }));
      return outcome;
    },
  };
}

export const [LockProvider, useLock] =
  requiredContext<ReturnType<typeof createLock>>("lock");
