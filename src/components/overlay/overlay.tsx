import { use, useId, useLayoutEffect, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { ToneContext } from "../../theme/tone";
import { useOverlays } from "./overlay-store";

/**
 * While mounted, draws its children over the whole screen. They keep the
 * caller's tone, but not its navigation context.
 */
export function Overlay({ children }: { readonly children: ReactNode }) {
  const { show, hide } = useOverlays();
  const tone = use(ToneContext);
  const key = useId();
  useLayoutEffect(() => {
    show(key, <ToneContext value={tone}>{children}</ToneContext>);
  }, [show, key, tone, children]);
  useLayoutEffect(() => () => hide(key), [hide, key]);
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return null;
}
