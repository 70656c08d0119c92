import { useLock } from "./lock-store";

/**
 * Asks for biometrics or the passcode; true only when the owner gave them. A
 * prompt can hang, so keep the control that asks usable while this is pending.
 */
export function useOwnerCheck(): (reason: string) => Promise<boolean> {
  const { askOwner } = useLock();
  return async (reason) => (await askOwner(reason)) === "confirmed";
}
