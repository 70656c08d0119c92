import { useEffect, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { useKeepAwake } from "../../../core/use-keep-awake";
import {
  CancelledError,
  fractionOf,
  type Job,
  type Progress,
} from "../data/job";

/** A render for each megabyte would slow the work that it shows. */
const RENDERS_PER_STEP = 200;

export interface JobState {
  /** Null while nothing is under way. */
  readonly progress: Progress | null;
  readonly failure: { readonly error: unknown } | null;
  /** Does the work, unless some is under way. Leaving the screen cancels it. */
  readonly run: (work: (job: Job) => Promise<void>) => Promise<void>;
  readonly cancel: () => void;
  /** Gives the room back to the buttons, which the keyboard would push out. */
  readonly forgetFailure: () => void;
}

export function useJob(): JobState {
  const [progress, setProgress] = useState<Progress | null>(null);
  const [failure, setFailure] = useState<JobState["failure"]>(null);
  const running = useRef<{ cancelled: boolean } | null>(null);
  useKeepAwake(progress !== null);

  function cancel() {
    if (running.current) running.current.cancelled = true;
    setProgress((shown) => shown && { ...shown, step: "stopping" });
  }
  useEffect(() => cancel, []);

  async function run(work: (job: Job) => Promise<void>) {
    if (running.current) return;
    const turn = (running.current = { cancelled: false });
    let shown = "";
    setFailure(null);
    Keyboard.dismiss();
    try {
      await work({
        report(now) {
          const mark = now.step + Math.ceil(fractionOf(now) * RENDERS_PER_STEP);
          if (mark !== shown && !turn.cancelled) setProgress(now);
          shown = mark;
        },
        stopIfCancelled() {
          if (turn.cancelled) throw new CancelledError();
        },
      });
    } catch (error) {
      if (!(error instanceof CancelledError)) setFailure({ error });
    } finally {
      running.current = null;
      setProgress(null);
    }
  }

  const forgetFailure = () => setFailure(null);
  return { progress, failure, run, cancel, forgetFailure };
}
