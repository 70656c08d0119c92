export type PromptAnswer = "confirmed" | "cancelled" | "failed" | "locked-out";

export interface Authenticator {
  hasPasscode(): Promise<boolean>;
  /**
   * Asks for biometrics or the passcode. The prompt itself takes the app out of
   * the foreground, and may never answer if the user leaves while it is up.
   */
  prompt(reason: string): Promise<PromptAnswer>;
}
