import type { PromptAnswer } from "../src/core/device/authenticator";
import type { PresenceState } from "../src/core/device/presence";
import { DEFAULT_SETTINGS, type Settings } from "../src/core/library/settings";
import { whatShows } from "../src/features/lock/domain/lock-machine";
import { createLock } from "../src/features/lock/store/lock-store";

/** Seconds that pass, a move of the app, a request for a prompt, or the latest prompt's answer. */
type Step = number | PresenceState | "ask" | PromptAnswer;

/** The app's lock, just launched, on a phone that does only what a test says. */
export function lockRig(chosen: Partial<Settings> = {}) {
  const settings = { ...DEFAULT_SETTINGS, ...chosen };
  const clocks = { uptimeMs: 3_600_000, wallMs: Date.UTC(2026, 5, 1) };
  /** Each prompt that the system was asked to show. */
  const prompts = [];
  /** What each request for a prompt came to. */
  const outcomes = [];
  let move;

  const lock = createLock(
    {
      authenticator: {
        hasPasscode: async () => true,
        prompt: () =>
          new Promise((answer, crash) => prompts.push({ answer, crash })),
      },
      clock: {
        now: () => new Date(clocks.wallMs),
        uptimeMs: () => clocks.uptimeMs,
      },
      presence: {
        current: () => "active",
        subscribe(listener) {
          move = listener;
          return () => {};
        },
      },
    },
    () => settings,
  );
  lock.followPresence();

  /** Returns what is on screen afterwards. */
  async function play(...steps: Step[]) {
    for (const step of steps) {
      if (typeof step === "number") {
        clocks.uptimeMs += step * 1000;
        clocks.wallMs += step * 1000;
      } else if (step === "ask") outcomes.push(lock.askOwner("Test"));
      else if (["active", "inactive", "background"].includes(step)) move(step);
      else await answer(prompts.length - 1, step);
    }
    return whatShows(lock.store.getState(), settings.lockEnabled);
  }

  async function answer(index: number, given: PromptAnswer | Error) {
    if (given instanceof Error) prompts[index].crash(given);
    else prompts[index].answer(given);
    await new Promise((resolve) => setImmediate(resolve));
  }

  return { settings, clocks, prompts, outcomes, play, answer };
}
