import { useEffect, useRef, useState } from "react";
import { useConfirm } from "../../../components/overlay/use-confirm";
import { useToast } from "../../../components/overlay/use-toast";
import { reasonFor, Refusal } from "../../../core/errors";
import { useLibrary } from "../../../core/library/hooks/use-library";
import type { FiledImage } from "../../../core/library/library-store";
import { newScratchFolder } from "../../../core/storage/scratch";
import { countOf } from "../../../core/text/quantities";
import { useKeepAwake } from "../../../core/use-keep-awake";
import type { ShareChoices } from "../domain/share-choices";
import { damageQuestion } from "../domain/share-wording";
import { releaseHandedOff, useHandOff } from "./hand-off";
import { prepareShare, type ShareJob } from "./prepare-share";
import { useWhenInView } from "./use-when-in-view";

export type SharePhase =
  | { readonly status: "choosing" }
  | { readonly status: "preparing"; readonly imagesDone: number }
  | { readonly status: "offering" }
  | { readonly status: "failed"; readonly reason: string };

const CHOOSING: SharePhase = { status: "choosing" };

interface Share {
  readonly phase: SharePhase;
  readonly busy: boolean;
  readonly start: (choices: ShareChoices) => Promise<void>;
  /** Cancels the share under way, or clears the last one's failure. */
  readonly reset: () => void;
}

/** One share at a time. It goes on under the lock, and unmounting cancels it. */
export function useShare(images: readonly FiledImage[]): Share {
  const library = useLibrary();
  const confirm = useConfirm();
  const toast = useToast();
  const handOff = useHandOff();
  const whenInView = useWhenInView();
  const [phase, setPhase] = useState<SharePhase>(CHOOSING);
  const running = useRef<AbortController | null>(null);
  useKeepAwake(phase.status === "preparing");
  useEffect(() => () => running.current?.abort(), []);

  async function share(job: ShareJob): Promise<SharePhase> {
    const prepared = await prepareShare(job);
    if (!prepared) return CHOOSING;
    const { paths, mimeType, imageCount } = prepared;
    setPhase({ status: "offering" });
    const { dismissed } = await handOff(job.folder, paths, mimeType).catch(
      () => {
        throw new Refusal("The share sheet didn't open. Try again.");
      },
    );
    if (!dismissed) toast(`${countOf(imageCount, "image")} handed over.`);
    return CHOOSING;
  }

  async function start(choices: ShareChoices) {
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;
    const folder = newScratchFolder(library.device.crypto);
    const onProgress = (imagesDone: number) => {
      if (!signal.aborted) setPhase({ status: "preparing", imagesDone });
    };
    onProgress(0);
    const outcome = await share({
      library,
      images,
      choices,
      folder,
      signal,
      onProgress,
      whenInView,
      onDamaged: (damaged) =>
        confirm(damageQuestion(damaged, images.length - damaged.length)),
    }).catch((error): SharePhase => ({
      status: "failed",
      reason: reasonFor(error),
    }));
    if (!signal.aborted) {
      running.current = null;
      setPhase(outcome);
    }
    await releaseHandedOff(library.device, folder);
  }

  function reset() {
    running.current?.abort();
    running.current = null;
    setPhase(CHOOSING);
  }

  const busy = phase.status === "preparing" || phase.status === "offering";
  return { phase, busy, start, reset };
}
