import type { ComponentType, ReactNode } from "react";

export interface Display {
  /** Lifts its children over the system's sheets, where those open inside the app. */
  readonly AboveSheets?: ComponentType<{ readonly children: ReactNode }>;
  /** From this call on, the app switcher shows a cover in the app's place. */
  enablePrivacyCover(): void;
  setKeepAwake(awake: boolean): void;
}
