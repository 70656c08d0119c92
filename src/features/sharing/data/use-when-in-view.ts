import {
  useCallback,
  useEffect,
  useReducer,
  useRef,
  useSyncExternalStore,
} from "react";
import { useCover } from "../../../components/cover";
import { useDevice } from "../../../core/device-context";

type Waiter = (inView: boolean) => void;

/**
 * Returns a function that waits until the app is unlocked and in front. It
 * answers false if the caller unmounts first.
 */
export function useWhenInView(): () => Promise<boolean> {
  const { presence } = useDevice();
  const state = useSyncExternalStore(presence.subscribe, presence.current);
  const inView = useCover() !== "lock" && state === "active";
  const waiters = useRef<Waiter[] | null>([]);
  const [requests, countRequest] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    waiters.current ??= [];
    return () => {
      waiters.current?.forEach((answer) => answer(false));
      waiters.current = null;
    };
  }, []);

  // Coming back and locking are one event, and only a render has seen both.
  useEffect(() => {
    if (inView) waiters.current?.splice(0).forEach((answer) => answer(true));
  }, [inView, requests]);

  return useCallback(
    () =>
      new Promise((answer) => {
        if (!waiters.current) return answer(false);
        waiters.current.push(answer);
        countRequest();
      }),
    [],
  );
}
