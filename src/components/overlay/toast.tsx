import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { palettes } from "../../theme/colors";
import { corner, space } from "../../theme/metrics";
import { Appear } from "../appear";
import { useCover } from "../cover";
import { useSafePadding } from "../ground";
import { Text } from "../text";
import { useAnnouncement } from "../use-announcement";

const readingMs = (message: string) => 3000 + message.length * 40;

interface Props {
  readonly message: string;
  readonly onDone: () => void;
}

export function Toast({ message, onDone }: Props) {
  const padding = useSafePadding();
  const locked = useCover() === "lock";
  useAnnouncement(message);
  useEffect(() => {
    if (locked) return;
    const timer = setTimeout(onDone, readingMs(message));
    return () => clearTimeout(timer);
  }, [message, onDone, locked]);

  return (
    <View style={[styles.strip, padding]}>
      <Appear from={{ y: space.medium }} style={styles.toast}>
        <Text role="alert" color="onAction">
          {message}
        </Text>
      </Appear>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: space.gutter,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    maxWidth: 480,
    paddingHorizontal: space.gutter,
    paddingVertical: space.medium,
    borderRadius: corner.row,
    borderWidth: 1,
    borderColor: palettes.dark.controlBorder,
    backgroundColor: palettes.light.main,
    pointerEvents: "none",
  },
});
