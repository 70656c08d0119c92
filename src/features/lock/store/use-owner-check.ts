import { useToast } from "../../../components/overlay/use-toast";
import { PROMPT_TROUBLE } from "../domain/prompt-trouble";
import { useLock } from "./lock-store";

/**
 * Asks for biometrics or the passcode; true only when the owner gave them. A
 * prompt can hang, so keep the control that asks usable while this is pending.
 */
export function useOwnerCheck(): (reason: string) => Promise<boolean> {
  const { askOwner } = useLock();
  const toast = useToast();
  return async (reason) => {
    const outcome = await askOwner(reason);
    const trouble = PROMPT_TROUBLE[outcome];
    if (trouble) toast(trouble);
    return outcome === "confirmed";
  };
}
