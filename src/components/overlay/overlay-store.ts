import type { ReactNode } from "react";
import { createStore } from "zustand/vanilla";
import { requiredContext } from "../../core/required-context";

interface OverlayState {
  /** From the lowest to the highest. */
  readonly layers: ReadonlyMap<string, ReactNode>;
  readonly toast: { readonly key: string; readonly message: string } | null;
}

export function createOverlays() {
  const store = createStore<OverlayState>(() => ({
    layers: new Map(),
    toast: null,
  }));
  let count = 0;
  const newKey = () => String(++count);
  return {
    store,
    newKey,
    show(key: string, layer: ReactNode) {
      store.setState(({ layers, toast }) => ({
        layers: new Map(layers).set(key, layer),
        // Old news would lie over a new dialog's buttons.
        toast: layers.has(key) ? toast : null,
      }));
    },
    hide(key: string) {
      const layers = new Map(store.getState().layers);
      if (layers.delete(key)) store.setState({ layers });
    },
    showToast(message: string) {
      store.setState({ toast: { key: newKey(), message } });
    },
    /** Leaves any later news in place. */
    withdrawToast(message: string) {
      if (store.getState().toast?.message === message)
        store.setState({ toast: null });
    },
    hideToast() {
      store.setState({ toast: null });
    },
  };
}

export const [OverlaysProvider, useOverlays] =
  requiredContext<ReturnType<typeof createOverlays>>("overlay host");
