/** Hardware buttons. Each call returns the function that gives them back. */
export interface Buttons {
  /** Takes over the system's Back button. Only the latest listener hears it. */
  onBack(listener: () => void): () => void;
  /** Volume keys and Bluetooth remotes, once for each press. */
  onShutter(listener: () => void): () => void;
}
