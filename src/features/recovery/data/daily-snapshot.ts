import { useEffect } from "react";
import {
  useLibrary,
  useSetting,
} from "../../../core/library/hooks/use-library";
import type { Library } from "../../../core/library/library";
import { dayOf, localTimestamp } from "../../../core/time/timestamps";
import { useToday } from "../../../core/time/use-today";

/** Lets a launch, or the edit that outdated the snapshot, finish drawing first. */
const DELAY_MS = 5000;

/** No edit runs meanwhile, so none that outdates the snapshot can be missed. */
export function refreshSnapshot(library: Library): Promise<void> {
  return library.edit(async () => {
    await library.database.takeSnapshot();
    return {
      settings: { lastSnapshotAt: localTimestamp(library.device.clock.now()) },
    };
  });
}

/** Draws nothing. While mounted, takes a snapshot whenever one is due. */
export function DailySnapshot() {
  const library = useLibrary();
  const today = useToday();
  const last = useSetting("lastSnapshotAt");
  useEffect(() => {
    if (last !== null && dayOf(last) === today) return;
    // After a failure the last snapshot stands, and the next launch or day tries again.
    const timer = setTimeout(
      () => refreshSnapshot(library).catch(() => {}),
      DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [library, last, today]);
  return null;
}
