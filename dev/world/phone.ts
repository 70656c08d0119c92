import { forgetKeys } from "../device/browser-key-store";
import { storage, wipeStorage } from "../storage/storage-client";
import { useSession, useWorld, type World } from "./world";

const MINUTE_MS = 60_000;

/** What can happen to the phone, from outside the app. */
export const phone = {
  set: (changes: Partial<World>) => void useWorld.setState(changes),
  isKeptAwake: () => useSession.getState().keptAwake,

  /** A prompt that is up when the user leaves never answers. */
  leave: () => useSession.setState({ presence: "background", prompt: null }),
  comeBack: () => useSession.setState({ presence: "active" }),

  wait(minutes: number) {
    phone.set({
      bootedAtMs: useWorld.getState().bootedAtMs - minutes * MINUTE_MS,
    });
    phone.moveWallClock(minutes);
  },

  leaveFor(minutes: number) {
    phone.leave();
    phone.wait(minutes);
    phone.comeBack();
  },

  moveWallClock(minutes: number) {
    phone.set({
      wallClockOffsetMs:
        useWorld.getState().wallClockOffsetMs + minutes * MINUTE_MS,
    });
  },

  forceQuit: () => location.reload(),

  reboot() {
    phone.set({ bootedAtMs: Date.now() });
    phone.forceQuit();
  },

  async damageDatabase() {
    await storage.damageDatabase();
    phone.forceQuit();
  },

  /** Uninstalls, keys included, and starts again empty or with a made-up library. */
  async wipe(library?: string) {
    await wipeStorage();
    forgetKeys();
    location.replace(
      location.pathname + (library ? `?library=${library}` : ""),
    );
  },
};

document.addEventListener("visibilitychange", () =>
  document.hidden ? phone.leave() : phone.comeBack(),
);
