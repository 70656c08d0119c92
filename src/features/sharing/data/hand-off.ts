import { useCallback } from "react";
import { useDevice } from "../../../core/device-context";
import type { Device } from "../../../core/device/device";
import type { Path } from "../../../core/device/files";
import type { Presence } from "../../../core/device/presence";
import type { ShareOutcome } from "../../../core/device/share-sheet";
import { useWhenInView } from "./use-when-in-view";

/** Long enough for a receiver to upload a large file over a slow connection. */
const READING_TIME_MS = 60 * 60_000;

const offersOf = new Map<Path, readonly Promise<ShareOutcome>[]>();

type HandOff = (
  folder: Path,
  paths: readonly Path[],
  mimeType: string,
) => Promise<{ readonly dismissed: boolean }>;

/**
 * Offers files from a scratch folder. The lock can't cover the system's sheet,
 * so this waits until the app is unlocked and in front; leaving the screen
 * meanwhile counts as dismissing. It removes nothing: see `releaseHandedOff`.
 */
export function useHandOff(): HandOff {
  const { shareSheet } = useDevice();
  const whenInView = useWhenInView();
  return useCallback(
    async (folder, paths, mimeType) => {
      if (!(await whenInView())) return { dismissed: true };
      const offer = shareSheet.offer(paths, mimeType);
      offersOf.set(folder, [...(offersOf.get(folder) ?? []), offer]);
      const { dismissed } = await offer;
      return { dismissed };
    },
    [shareSheet, whenInView],
  );
}

function onceActive(presence: Presence, act: () => void): void {
  if (presence.current() === "active") return act();
  const stopListening = presence.subscribe((state) => {
    if (state !== "active") return;
    stopListening();
    act();
  });
}

/**
 * Removes a scratch folder, offered or not: now, or if a receiver may still be
 * reading it, well after the user has come back. It never fails, as the next
 * launch removes whatever is left.
 */
export async function releaseHandedOff(
  { files, presence }: Device,
  folder: Path,
): Promise<void> {
  const offers = await Promise.allSettled(offersOf.get(folder) ?? []);
  const remove = () => {
    offersOf.delete(folder);
    return files.remove(folder).catch(() => {});
  };
  const stillRead = offers.some(
    (offer) => offer.status === "fulfilled" && offer.value.stillReading,
  );
  if (!stillRead) return remove();
  onceActive(presence, () => setTimeout(remove, READING_TIME_MS));
}
