export interface Display {
  /** From this call on, the app switcher shows a cover in the app's place. */
  enablePrivacyCover(): void;
  setKeepAwake(awake: boolean): void;
}
