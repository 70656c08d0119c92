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

/** An edit needn't wait for the check of the copy, which grows with the library. */
export async function refreshSnapshot(library: Library): Promise<void> {
  const { revision } = library.state.getState();
  await library.database.takeSnapshot();
  await library.edit(async () => {
    // One made meanwhile may have outdated it. No other can run during this second try.
    if (library.state.getState().revision !== revision)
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
