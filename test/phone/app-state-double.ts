import { createPhonePresence } from "../../src/phone/phone-presence";

export function createPresenceDouble(currentState = "active") {
  const listeners = new Set<(state: string) => void>();
  const appState = {
    currentState,
    addEventListener(_, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  return {
    presence: createPhonePresence(appState),
    move(...states: string[]) {
      for (const state of states) {
        appState.currentState = state;
        listeners.forEach((listener) => listener(state));
      }
    },
  };
}
