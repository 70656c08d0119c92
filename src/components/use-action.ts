import { useCallback, useRef, useState } from "react";
import { reasonFor } from "../core/errors";
import { useConfirm } from "./overlay/use-confirm";

interface Action {
  readonly busy: boolean;
  /**
   * Does the work, unless some is already under way, so that a double tap acts
   * once. A failure is shown under `failureTitle`. True when it was done.
   */
  readonly run: (
    failureTitle: string,
    work: () => Promise<unknown>,
  ) => Promise<boolean>;
}

export function useAction(): Action {
  const confirm = useConfirm();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  const run = useCallback<Action["run"]>(
    async (title, work) => {
      if (running.current) return false;
      running.current = true;
      setBusy(true);
      try {
        await work();
        return true;
      } catch (error) {
        const message = `Nothing was changed. ${reasonFor(error)}`;
        void confirm({ title, message, action: "OK", cancel: null });
        return false;
      } finally {
        running.current = false;
        setBusy(false);
      }
    },
    [confirm],
  );

  return { busy, run };
}
