import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { Covered } from "../cover";
import { createOverlays, OverlaysProvider } from "./overlay-store";
import { Toast } from "./toast";

/**
 * Draws dialogs and toasts over its children. They are ordinary views rather
 * than system windows, so the lock covers them like anything else.
 */
export function OverlayHost({ children }: { readonly children: ReactNode }) {
  const [overlays] = useState(createOverlays);
  const { layers, toast } = useStore(overlays.store);
  return (
    <OverlaysProvider value={overlays}>
      <Covered by={layers.size > 0 ? "dialog" : "none"}>{children}</Covered>
      {[...layers].map(([key, layer], index) => (
        <Covered key={key} by={index < layers.size - 1 ? "dialog" : "none"}>
          {layer}
        </Covered>
      ))}
      {toast && (
        <Toast
          key={toast.key}
          message={toast.message}
          onDone={overlays.hideToast}
        />
      )}
    </OverlaysProvider>
  );
}
