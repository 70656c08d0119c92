import { createPresenceDouble } from "../../../../test/phone/app-state-double";
import { createKeychainDouble } from "../../../../test/phone/keychain-double";
import { createPhoneAuthenticator } from "../phone-authenticator";
import { createPhoneKeyStore } from "../phone-key-store";

describe.each(["ios", "android"])("on %s", (platform) => {
  let keychain, phone, move, keys, authenticator;

  beforeEach(() => {
    const screen = createPresenceDouble();
    ({ keychain, phone } = createKeychainDouble(platform));
    move = screen.move;
    keys = createPhoneKeyStore(keychain);
    authenticator = createPhoneAuthenticator(keychain, screen.presence);
  });

  describe("a key", () => {
    it("is read with no prompt, and outlasts the passcode", async () => {
      expect(await keys.read("one")).toBeNull();
      await keys.add("one", "secret");
      phone.changePasscode();
      phone.hasPasscode = false;
      expect(await keys.read("one")).toBe("secret");
      expect(phone.prompts).toEqual([]);
    });

    it("is not made without a passcode", async () => {
      phone.hasPasscode = false;
      await expect(keys.add("one", "secret")).rejects.toThrow("passcode");
      expect(phone.items.size).toBe(0);
    });

    it("is never replaced", async () => {
      await keys.add("one", "secret");
      await expect(keys.add("one", "other")).rejects.toThrow("never replaced");
      expect(await keys.read("one")).toBe("secret");
    });

    it("must read back", async () => {
      keychain.setGenericPassword = async () => false;
      await expect(keys.add("one", "secret")).rejects.toThrow("read back");
    });

    it("survives one failed item, and is never taken for missing after a failure", async () => {
      await keys.add("one", "secret");
      const [first, spare] = phone.items.keys();
      phone.items.get(first).fault = "E_INTERNAL_ERROR";
      expect(await keys.read("one")).toBe("secret");
      phone.items.delete(spare);
      await expect(keys.read("one")).rejects.toThrow("E_INTERNAL_ERROR");
    });
  });

  describe("the prompt", () => {
    function ask(reason = "Unlock") {
      phone.justConfirmed = false;
      return authenticator.prompt(reason);
    }

    it("asks once each time, the first time and after a new passcode too", async () => {
      expect([await ask("First"), await ask("Second")]).toEqual([
        "confirmed",
        "confirmed",
      ]);
      phone.changePasscode();
      expect(await ask("Third")).toBe("confirmed");
      expect(phone.prompts).toEqual(["First", "Second", "Third"]);
    });

    it.each([
      ["E_AUTH_CANCELED", "cancelled"],
      ["E_AUTH_ERROR", "failed"],
      ["E_BIOMETRIC_TIMEOUT", "failed"],
      ["E_BIOMETRIC_LOCKOUT", "locked-out"],
      ["E_BIOMETRIC_LOCKOUT_PERMANENT", "locked-out"],
    ])("takes %s as %s, and doesn't ask again", async (refusal, answer) => {
      const answers = [];
      for (phone.refusal of [refusal, null, refusal]) answers.push(await ask());
      expect(answers).toEqual([answer, "confirmed", answer]);
      expect(phone.prompts).toHaveLength(3);
    });

    it("doesn't take a missing item for a yes", async () => {
      keychain.setGenericPassword = async () => false;
      expect(await ask()).toBe("failed");
    });

    it("fails with no passcode", async () => {
      await ask();
      phone.hasPasscode = false;
      expect([await authenticator.hasPasscode(), await ask()]).toEqual([
        false,
        "failed",
      ]);
    });

    it("is not put up from the background", async () => {
      move("background");
      expect(await ask()).toBe("cancelled");
      expect(phone.prompts).toEqual([]);
    });
  });
});
