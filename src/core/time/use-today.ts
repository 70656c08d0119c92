import { useSyncExternalStore } from "react";
import { useDevice } from "../device-context";
import { localDay, type Day } from "./timestamps";

/** Read again whenever the app returns, as it may have been away overnight. */
export function useToday(): Day {
  const { clock, presence } = useDevice();
  return useSyncExternalStore(presence.subscribe, () => localDay(clock.now()));
}
