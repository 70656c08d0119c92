import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { useState } from "react";
import { StyleSheet, View, type KeyDownEvent } from "react-native";
import { useAnimatedReaction, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { PhotoButton } from "../photo-button";
import {
  centreOf,
  panned,
  zoomed,
  type Fit,
  type Framing,
  type Point,
} from "./framing";

const STRIDE = 60;
const PAN_BY_KEY: Record<string, Point> = {
  ArrowLeft: { x: STRIDE, y: 0 },
  ArrowRight: { x: -STRIDE, y: 0 },
  ArrowUp: { x: 0, y: STRIDE },
  ArrowDown: { x: 0, y: -STRIDE },
};

interface Props {
  readonly fit: Fit;
  readonly framing: SharedValue<Framing>;
  readonly glideTo: (framing: Framing) => void;
}

/** Zoom without a pinch. While either has the focus, the arrow keys pan. */
export function ZoomButtons({ fit, framing, glideTo }: Props) {
  const [whole, setWhole] = useState(true);
  useAnimatedReaction(
    () => framing.get().scale === 1,
    (now, before) => {
      if (now !== before) scheduleOnRN(setWhole, now);
    },
  );

  const zoomBy = (factor: number) =>
    glideTo(zoomed(framing.get(), fit, factor, centreOf(fit)));

  function panByKey(event: KeyDownEvent) {
    const by = PAN_BY_KEY[event.nativeEvent.key];
    if (!by) return;
    event.preventDefault();
    framing.set(panned(framing.get(), fit, by));
  }

  return (
    <View onKeyDown={panByKey} style={styles.corner}>
      <PhotoButton label="Zoom in" icon={ZoomIn} onPress={() => zoomBy(2)} />
      <PhotoButton
        label="Zoom out"
        icon={ZoomOut}
        disabled={whole}
        onPress={() => zoomBy(1 / 2)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: "absolute", right: 0, bottom: 0 },
});
