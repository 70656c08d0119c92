import { create } from "zustand";
import { persist } from "zustand/middleware";
import type { PromptAnswer } from "../../src/core/device/authenticator";
import type { PresenceState } from "../../src/core/device/presence";

/** The phone around the app. It outlasts a force-quit. */
export interface World {
  readonly cameraSource: "fixtures" | "photos" | "webcam";
  readonly sensorMegapixels: 12 | 48;
  readonly manualControls: "full" | "narrow" | "absent";
  readonly cameraAllowed: boolean;
  /** How long each photo takes to arrive, beyond its making. */
  readonly cameraDelayMs: number;
  readonly encodesHeic: boolean;
  readonly hasPasscode: boolean;
  readonly keysReadable: boolean;
  readonly disk: "roomy" | "nearly full" | "full";
  readonly wallClockOffsetMs: number;
  /** Uptime is the real time since this moment. */
  readonly bootedAtMs: number;
}

export const useWorld = create<World>()(
  persist(
    (): World => ({
      cameraSource: "fixtures",
      sensorMegapixels: 12,
      manualControls: "full",
      cameraAllowed: true,
      cameraDelayMs: 0,
      encodesHeic: true,
      hasPasscode: true,
      keysReadable: true,
      disk: "roomy",
      wallClockOffsetMs: 0,
      bootedAtMs: Date.now() - 3_600_000,
    }),
    { name: "world" },
  ),
);

/** What the system is doing with the running app. */
interface Session {
  readonly presence: PresenceState;
  readonly privacyCover: boolean;
  readonly keptAwake: boolean;
  readonly prompt: {
    readonly reason: string;
    readonly answer: (answer: PromptAnswer) => void;
  } | null;
}

export const useSession = create<Session>(() => ({
  presence: "active",
  privacyCover: false,
  keptAwake: false,
  prompt: null,
}));
