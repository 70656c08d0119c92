import { useState } from "react";
import { useSharedValue } from "react-native-reanimated";
import { WHOLE } from "../../../components/zoom/framing";
import { AS_TAKEN } from "../../../components/zoom/pose";
import type { Pair } from "../data/read-pair";
import { showing } from "../domain/stepping";

type Mode = "beside" | "fade" | "blink";

/**
 * How two images are shown. The second lies over the first when they share a
 * frame, and is the one that is turned and shifted.
 */
export function useComparison(pair: Pair) {
  const [mode, setMode] = useState<Mode>("beside");
  const [synced, setSynced] = useState(true);
  const [swapped, setSwapped] = useState(false);
  const [liningUp, setLiningUp] = useState(false);
  const [picked, setPicked] = useState<Record<number, string>>({});
  const first = useSharedValue(WHOLE);
  const second = useSharedValue(WHOLE);
  const pose = useSharedValue(AS_TAKEN);
  const opacity = useSharedValue(1);

  const overlaid = mode !== "beside";
  const together = synced || overlaid;
  return {
    sides: [showing(pair[0], picked[0]), showing(pair[1], picked[1])] as const,
    framings: [first, together ? first : second] as const,
    pose,
    opacity,
    mode,
    overlaid,
    together,
    swapped,
    liningUp,
    pick(side: 0 | 1, imageId: string) {
      setPicked({ ...picked, [side]: imageId });
      pose.set(AS_TAKEN);
    },
    showAs(next: Mode) {
      setMode(next);
      if (next === "beside") setLiningUp(false);
    },
    toggleSync() {
      second.set(first.get());
      setSynced(!synced);
    },
    toggleLineUp() {
      if (!overlaid) setMode("fade");
      setLiningUp(!liningUp);
    },
    swap: () => setSwapped(!swapped),
    /** For another pair: the mode stays, and what was fitted to these images goes. */
    startOver() {
      setPicked({});
      setSwapped(false);
      first.set(WHOLE);
      second.set(WHOLE);
      pose.set(AS_TAKEN);
    },
  };
}

export type Comparison = ReturnType<typeof useComparison>;
