import { useRef, useState } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { FullPhoto } from "../../../components/photo";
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

const fraction = (part: number, whole: number) =>
  Math.min(1, Math.max(0, part / whole));

/** The photo, on which a tap or a drag puts the ring. */
export function RingPlacer({ image, ring, onChange }: Props) {
  const [box, setBox] = useState({ width: 0, height: 0 });
  const scale = Math.min(box.width / image.width, box.height / image.height);
  const shown = { width: image.width * scale, height: image.height * scale };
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
    <View
      onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
      style={styles.stage}
    >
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
