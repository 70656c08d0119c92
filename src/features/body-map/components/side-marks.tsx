import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Text } from "../../../components/text";
import { corner, space } from "../../../theme/metrics";
import { usePalette } from "../../../theme/tone";
import { whereLeftIs } from "../domain/pose";
import type { PoseStore } from "../store/pose-store";

const PILL = 28;
const SIDE_NAMES = { L: "left", R: "right" };

type SideMark = readonly [letter: keyof typeof SIDE_NAMES, note?: string];

/** The marks from the screen's left to its right, by where the patient's left is. */
const MARKS: Record<ReturnType<typeof whereLeftIs>, readonly SideMark[]> = {
  right: [["R"], ["L"]],
  left: [["L"], ["R"]],
  near: [
    ["L", "near"],
    ["R", "far"],
  ],
  far: [
    ["R", "near"],
    ["L", "far"],
  ],
};

/** The patient's left and right, as on a radiograph. */
export function SideMarks({ poses }: { readonly poses: PoseStore }) {
  const palette = usePalette();
  const left = useStore(poses, whereLeftIs);
  const sideOn = left === "near" || left === "far";
  return (
    <View style={[styles.row, sideOn && styles.together]}>
      {MARKS[left].map(([letter, note]) => (
        <View
          key={letter}
          accessible
          role="img"
          aria-label={`Patient's ${SIDE_NAMES[letter]}${note ? `, ${note}` : ""}`}
          style={[styles.pill, { backgroundColor: palette.input }]}
        >
          <Text variant={note === "far" ? "caption" : "section"}>{letter}</Text>
          {note && (
            <Text variant="caption" color="second">
              {note}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: "absolute",
    top: space.small,
    left: space.small,
    right: space.small,
    flexDirection: "row",
    justifyContent: "space-between",
    pointerEvents: "none",
  },
  // Apart, each would seem to name the limb next to it.
  together: {
    flexDirection: "column",
    alignItems: "flex-start",
    gap: space.tight,
  },
  pill: {
    minWidth: PILL,
    minHeight: PILL,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.tight,
    paddingHorizontal: space.small,
    borderRadius: corner.round,
  },
});
