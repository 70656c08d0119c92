import type { KeyStore } from "../../src/core/device/key-store";
import { useWorld } from "../world/world";

const PREFIX = "keychain/";

export const browserKeyStore: KeyStore = {
  add: async (name, secret) => localStorage.setItem(PREFIX + name, secret),
  async read(name) {
    if (!useWorld.getState().keysReadable)
      throw new Error("The keychain can't be read");
    return localStorage.getItem(PREFIX + name);
  },
};

export function forgetKeys() {
  for (const name of Object.keys(localStorage)) {
    if (name.startsWith(PREFIX)) localStorage.removeItem(name);
  }
}
