import type { KeyStore } from "../../core/device/key-store";
import { ACCOUNT, type Keychain } from "./keychain";

/** Android wraps each item in a key of its own, which a failed read can destroy. */
const servicesFor = (name: string) => [
  `app.macule.${name}`,
  `app.macule.${name}.spare`,
];

export function createPhoneKeyStore(keychain: Keychain): KeyStore {
  async function readItem(service: string): Promise<string | null> {
    const item = await keychain.getGenericPassword({ service });
    return item ? item.password : null;
  }

  return {
    async add(name, secret) {
      if (!(await keychain.isPasscodeAuthAvailable())) {
        throw new Error("A key is stored only on a phone with a passcode");
      }
      for (const service of servicesFor(name)) {
        if (await keychain.hasGenericPassword({ service })) {
          throw new Error("A stored key is never replaced");
        }
      }
      for (const service of servicesFor(name)) {
        // Neither is bound to the passcode, whose removal would destroy the key.
        await keychain.setGenericPassword(ACCOUNT, secret, {
          service,
          accessible: keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
          storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
        });
        if ((await readItem(service)) !== secret) {
          throw new Error("The key didn't read back");
        }
      }
    },

    async read(name) {
      const failures: unknown[] = [];
      for (const service of servicesFor(name)) {
        try {
          const secret = await readItem(service);
          if (secret !== null) return secret;
        } catch (error) {
          failures.push(error);
        }
      }
      if (failures.length > 0) throw failures[0];
      return null;
    },
  };
}
