/** "inactive" is on screen but under something of the system's. */
export type PresenceState = "active" | "inactive" | "background";

export interface Presence {
  current(): PresenceState;
  /** Returns the function that stops listening. */
  subscribe(listener: (state: PresenceState) => void): () => void;
}
