import { useRef } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { clamp } from "../../../components/clamp";
import { FullPhoto } from "../../../components/photo";
import { NO_ROOM, useSize } from "../../../components/use-size";
import { fitInside } from "../../../components/zoom/framing";
import type { Image } from "../../../core/library/records";
import { photoColors } from "../../../theme/colors";
import { corner } from "../../../theme/metrics";
import { Ring } from "./ring";

export interface RingPosition {
  readonly x: number;
  readonly y: number;
}

interface Props {
  readonly image: Image;
  readonly ring: RingPosition | null;
  readonly onChange: (ring: RingPosition) => void;
}

const fraction = (part: number, whole: number) => clamp(part / whole, 0, 1);

/** The photo, on which a tap or a drag puts the ring. */
export function RingPlacer({ image, ring, onChange }: Props) {
  const [room = NO_ROOM, onLayout] = useSize();
  const shown = fitInside(room, image).photo;
  const origin = useRef({ x: 0, y: 0 });

  // On Android a move's own location is within whatever view the finger is over.
  const place = ({ nativeEvent }: GestureResponderEvent) =>
    onChange({
      x: fraction(nativeEvent.pageX - origin.current.x, shown.width),
      y: fraction(nativeEvent.pageY - origin.current.y, shown.height),
    });

  function grab(event: GestureResponderEvent) {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    origin.current = { x: pageX - locationX, y: pageY - locationY };
    place(event);
  }

  return (
    <View onLayout={onLayout} style={styles.stage}>
      <View
        onStartShouldSetResponder={() => true}
        onResponderGrant={grab}
        onResponderMove={place}
        style={[styles.photo, shown]}
      >
        <FullPhoto photo={image} label="Locator photo" />
        {ring && <Ring {...ring} diameter={44} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.photo,
    backgroundColor: photoColors.ground,
    overflow: "hidden",
  },
  photo: { pointerEvents: "box-only" },
});
