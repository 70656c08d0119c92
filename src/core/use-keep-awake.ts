import { useEffect } from "react";
import { useDevice } from "./device-context";

let holders = 0;

/** Keeps the screen on while any caller wants it on. */
export function useKeepAwake(wanted: boolean): void {
  const { display } = useDevice();
  useEffect(() => {
    if (!wanted) return;
    holders += 1;
    display.setKeepAwake(true);
    return () => {
      holders -= 1;
      display.setKeepAwake(holders > 0);
    };
  }, [display, wanted]);
}
