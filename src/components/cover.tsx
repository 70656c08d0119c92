import {
  createContext,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";
import { useDevice } from "../core/device-context";
import { moveFocusTo, PressReport, type ViewRef } from "./focus";

type Cover = "none" | "dialog" | "lock";

const CoverContext = createContext<Cover>("none");

/** What lies over this part of the app. */
export function useCover(): Cover {
  return use(CoverContext);
}

interface Props {
  readonly by: Cover;
  readonly children: ReactNode;
}

/**
 * Keeps its children mounted, but out of reach of touch, keys and screen readers.
 * Afterwards the focus goes back to the control that was pressed last.
 */
export function Covered({ by, children }: Props) {
  const outer = useCover();
  const covered = by !== "none";
  const pressed = useRef<ViewRef>(null);
  const notePress = useCallback((control: ViewRef) => {
    pressed.current = control;
  }, []);
  const cover = outer === "lock" || !covered ? outer : by;
  useEffect(() => {
    if (cover === "none") moveFocusTo(pressed.current?.current);
  }, [cover]);

  return (
    <CoverContext value={cover}>
      <View
        collapsable={false}
        aria-hidden={covered}
        inert={covered}
        style={[styles.layer, covered && styles.covered]}
      >
        <PressReport value={notePress}>{children}</PressReport>
      </View>
    </CoverContext>
  );
}

/** Takes the system's Back button while nothing covers the caller. */
export function useBackButton(onBack: () => void, enabled = true): void {
  const { buttons } = useDevice();
  const listening = useCover() === "none" && enabled;
  const goBack = useEffectEvent(onBack);
  useEffect(
    () => (listening ? buttons.onBack(() => goBack()) : undefined),
    [buttons, listening],
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  covered: { pointerEvents: "none" },
});
