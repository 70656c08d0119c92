import { useOverlays } from "./overlay-store";

/** For news that needs no answer. It outlasts the screen that shows it. */
export function useToast(): (message: string) => void {
  return useOverlays().showToast;
}
