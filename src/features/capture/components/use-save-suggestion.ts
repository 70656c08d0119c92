import { useRef } from "react";
import { useConfirm } from "../../../components/overlay/use-confirm";
import { countOf } from "../../../core/text/quantities";
import { photographedLesions, type Batch } from "../domain/batch";
import { savesDue } from "../domain/round";

/** Returns the function to call on moving on. It asks once for every ten lesions. */
export function useSaveSuggestion(batch: Batch | null, onReview: () => void) {
  const confirm = useConfirm();
  const suggested = useRef(0);
  return async () => {
    const due = savesDue(batch);
    if (due <= suggested.current) return;
    suggested.current = due;
    const agreed = await confirm({
      title: `Save these ${countOf(photographedLesions(batch).size, "lesion")} now?`,
      message:
        "Shots are lost if the app is closed before they are saved. The round can continue afterwards.",
      action: "Review and save",
      cancel: "Not now",
    });
    if (agreed) onReview();
  };
}
