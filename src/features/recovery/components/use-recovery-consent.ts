import {
  useConfirm,
  type Question,
} from "../../../components/overlay/use-confirm";
import { useToast } from "../../../components/overlay/use-toast";
import { useDevice } from "../../../core/device-context";
import { PROMPT_TROUBLE } from "../../lock/domain/prompt-trouble";

/** No lock stands before a library that won't open, so each way out asks for the owner itself. */
export function useRecoveryConsent() {
  const { authenticator } = useDevice();
  const confirm = useConfirm();
  const toast = useToast();

  async function isOwner(reason: string) {
    if (!(await authenticator.hasPasscode())) {
      toast("Set a passcode in this phone's settings first.");
      return false;
    }
    const answer = await authenticator.prompt(reason);
    const trouble = PROMPT_TROUBLE[answer];
    if (trouble) toast(trouble);
    return answer === "confirmed";
  }

  return async (reason: string, questions: readonly Question[] = []) => {
    if (!(await isOwner(reason).catch(() => false))) return false;
    for (const question of questions) {
      if (!(await confirm(question))) return false;
    }
    return true;
  };
}
