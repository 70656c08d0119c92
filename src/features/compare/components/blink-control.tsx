import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Repeat from "lucide-react-native/icons/repeat";
import { useEffect, useReducer, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { useCover } from "../../../components/cover";
import { Text } from "../../../components/text";
import { useAnnouncement } from "../../../components/use-announcement";
import { space } from "../../../theme/metrics";
import { useMotion } from "../../../theme/motion";
import { shortNames } from "../domain/short-names";
import type { Comparison } from "./use-comparison";
import { useHeldOpacity } from "./use-held-opacity";

/** Well under the three flashes a second that can bring on a seizure. */
const HOLD_MS = 700;

export function BlinkControl({ sides, opacity }: Comparison) {
  const { moves } = useMotion();
  const [paused, setPaused] = useState(false);
  const [upperShows, flip] = useReducer((shows: boolean) => !shows, true);
  const blinking = useCover() === "none" && moves && !paused;
  const [lower, upper] = shortNames(sides[0].image, sides[1].image);
  const showing = `Showing ${upperShows ? upper : lower}`;

  useHeldOpacity(opacity, Number(upperShows));
  useAnnouncement(blinking ? null : showing);
  useEffect(() => {
    if (!blinking) return;
    const timer = setInterval(flip, HOLD_MS);
    return () => clearInterval(timer);
  }, [blinking]);

  return (
    <View style={styles.control}>
      <View style={styles.buttons}>
        {moves && (
          <Button
            label={paused ? "Play" : "Pause"}
            icon={paused ? Play : Pause}
            onPress={() => setPaused(!paused)}
            style={styles.fill}
          />
        )}
        <Button
          label="Flip"
          icon={Repeat}
          onPress={() => {
            setPaused(true);
            flip();
          }}
          style={styles.fill}
        />
      </View>
      <Text color="second" numberOfLines={1} style={styles.showing}>
        {showing}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: space.tight },
  showing: { textAlign: "center" },
  buttons: { flexDirection: "row", gap: space.small },
  fill: { flex: 1 },
});
