import type { Buttons } from "../../src/core/device/buttons";

const backListeners: (() => void)[] = [];

window.addEventListener(
  "keydown",
  ({ key }) => key === "Escape" && backListeners.at(-1)?.(),
  true,
);

/** Escape is the Back button, and the space bar is the shutter. */
export const keyboardButtons: Buttons = {
  onBack(listener) {
    backListeners.push(listener);
    return () => void backListeners.splice(backListeners.indexOf(listener), 1);
  },

  onShutter(listener) {
    const listening = new AbortController();
    function takeSpace(event: KeyboardEvent) {
      if (
        event.key !== " " ||
        (event.target as Element).matches("input, textarea")
      )
        return;
      event.preventDefault();
      event.stopPropagation();
      if (event.type === "keydown" && !event.repeat) listener();
    }
    const options = { capture: true, signal: listening.signal };
    window.addEventListener("keydown", takeSpace, options);
    window.addEventListener("keyup", takeSpace, options);
    return () => listening.abort();
  },
};
