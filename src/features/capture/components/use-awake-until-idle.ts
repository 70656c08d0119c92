import { useCallback, useEffect, useRef, useState } from "react";
import { useKeepAwake } from "../../../core/use-keep-awake";

const IDLE_MS = 2 * 60_000;

/** Keeps the screen on. Returns the function to call at each sign of the user. */
export function useAwakeUntilIdle(wanted: boolean): () => void {
  const [idle, setIdle] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const stir = useCallback(() => {
    setIdle(false);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setIdle(true), IDLE_MS);
  }, []);

  useEffect(() => {
    if (wanted) stir();
    return () => clearTimeout(timer.current);
  }, [wanted, stir]);

  useKeepAwake(wanted && !idle);
  return stir;
}
