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

interface Options {
  /** Holds the screen, without asking, while a change is being written. */
  readonly busy?: boolean;
  readonly onLeave?: () => void;
}

/**
 * While there is a question, every way off the screen asks it first. Returns a
 * function to call just before leaving on purpose, as after a save.
 */
export function useLeaveGuard(
  question: Question | null,
  { busy = false, onLeave }: Options = {},
): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const allowed = useRef(false);

  usePreventRemove(busy || question !== null, async ({ data }) => {
    if (busy && !allowed.current) return;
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
