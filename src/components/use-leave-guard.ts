import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { useConfirm, type Question } from "./overlay/use-confirm";

export const DISCARD_CHANGES: Question = {
  title: "Discard your changes?",
  message: "What you entered here hasn't been saved.",
  action: "Discard changes",
  cancel: "Keep editing",
  destructive: true,
};

/**
 * While there is a question, every way off the screen asks it first. Returns a
 * function to call just before leaving on purpose, as after a save.
 */
export function useLeaveGuard(
  question: Question | null,
  onLeave?: () => void,
): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const allowed = useRef(false);

  usePreventRemove(question !== null, async ({ data }) => {
    if (question && !allowed.current) {
      if (!(await confirm(question))) return;
      onLeave?.();
    }
    navigation.dispatch(data.action);
  });

  return useCallback(() => {
    allowed.current = true;
  }, []);
}
