import type {
  Authenticator,
  PromptAnswer,
} from "../../core/device/authenticator";
import type { Presence } from "../../core/device/presence";
import { codeOf } from "../error-code";
import { ACCOUNT, type Keychain } from "./keychain";

const SERVICE = "app.macule.prompt";
const CONTENT = "owner present";

/**
 * The system prompts when a guarded keychain item is read. That item holds no
 * secret, so it is simply made again when a new passcode has voided it.
 */
export function createPhoneAuthenticator(
  keychain: Keychain,
  presence: Pick<Presence, "current">,
): Authenticator {
  const { ACCESS_CONTROL, ACCESSIBLE, ERROR_CODE, STORAGE_TYPE } = keychain;

  /** Null when the fault lies with the item, and not with the user. */
  function answerIn(error: unknown): PromptAnswer | null {
    switch (codeOf(error)) {
      case ERROR_CODE.AUTH_CANCELED:
        return "cancelled";
      case ERROR_CODE.BIOMETRIC_LOCKOUT:
      case ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT:
        return "locked-out";
      case ERROR_CODE.AUTH_INVALIDATED:
      case ERROR_CODE.INTERNAL_ERROR:
      case ERROR_CODE.STORAGE_ACCESS_ERROR:
        return null;
      default:
        return "failed";
    }
  }

  async function ask(
    reason: string,
    item: "stored" | "new",
  ): Promise<PromptAnswer | null> {
    // Android drops a prompt from the background, and the keychain then waits for ever.
    if (presence.current() === "background") return "cancelled";
    const guard = {
      service: SERVICE,
      accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
      authenticationPrompt: { title: reason },
    };
    try {
      if (!(await keychain.isPasscodeAuthAvailable())) return "failed";
      if (item === "new") {
        await keychain.resetGenericPassword({ service: SERVICE });
        // Android prompts here, and then lets the read through; iOS prompts at the read.
        await keychain.setGenericPassword(ACCOUNT, CONTENT, {
          ...guard,
          accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
          storage: STORAGE_TYPE.AES_GCM,
        });
      }
      const read = await keychain.getGenericPassword(guard);
      return read && read.password === CONTENT ? "confirmed" : null;
    } catch (error) {
      return answerIn(error);
    }
  }

  return {
    hasPasscode: () => keychain.isPasscodeAuthAvailable(),
    prompt: async (reason) =>
      (await ask(reason, "stored")) ?? (await ask(reason, "new")) ?? "failed",
  };
}
