import ChevronsDown from "lucide-react-native/icons/chevrons-down";
import ChevronsUp from "lucide-react-native/icons/chevrons-up";
import GripHorizontal from "lucide-react-native/icons/grip-horizontal";
import { useMemo, useRef, useState } from "react";
import {
  Animated,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type KeyDownEvent,
} from "react-native";
import { Button } from "../../../components/button";
import { Glyph } from "../../../components/glyph";
import { Tag } from "../../../components/tag";
import { Text } from "../../../components/text";
import { formatDay } from "../../../core/time/display";
import { palettes } from "../../../theme/colors";
import { corner, size, space } from "../../../theme/metrics";
import { dayAlong, yearMarks, type DayIndex } from "../domain/day-index";
import type { RowWindow } from "./use-row-window";

export const SCRUBBER_WIDTH = size.touch + space.tight;
const THUMB = 28;
const STEPS = 50;
const STEPS_BY_KEY: Record<string, number> = {
  ArrowUp: -1,
  ArrowDown: 1,
  Home: -STEPS,
  End: STEPS,
};

interface Props {
  readonly index: DayIndex;
  readonly rows: RowWindow;
  readonly height: number;
}

/** The whole album on one rail, with the latest day at the top. */
export function DateScrubber({ index, rows, height }: Props) {
  const { offset, top, travel, jumpTo } = rows;
  const [held, setHeld] = useState(false);
  const railTop = useRef(0);
  const run = Math.max(1, height - 2 * size.touch - THUMB);
  const years = useMemo(() => yearMarks(index, THUMB / run), [index, run]);
  const date = formatDay(dayAlong(index, top / travel));

  const translateY = offset.interpolate({
    inputRange: [0, travel],
    outputRange: [0, run],
    extrapolate: "clamp",
  });
  const atThumb = { transform: [{ translateY }] };

  const stepBy = (steps: number) => jumpTo(top + (steps * travel) / STEPS);
  const drag = ({ nativeEvent }: GestureResponderEvent) =>
    jumpTo(((nativeEvent.pageY - railTop.current - THUMB / 2) / run) * travel);

  function grab(event: GestureResponderEvent) {
    railTop.current = event.nativeEvent.pageY - event.nativeEvent.locationY;
    setHeld(true);
    drag(event);
  }

  function stepByKey(event: KeyDownEvent) {
    const steps = STEPS_BY_KEY[event.nativeEvent.key];
    if (steps) stepBy(steps);
  }

  return (
    <View style={styles.scrubber}>
      <Button
        label="Jump to latest"
        look="plain"
        icon={ChevronsUp}
        iconOnly
        onPress={() => jumpTo(0)}
      />
      <View
        accessible
        role="slider"
        accessibilityRole="adjustable"
        aria-label="Jump to date"
        aria-valuemin={0}
        aria-valuemax={STEPS}
        aria-valuenow={Math.round((1 - top / travel) * STEPS)}
        aria-valuetext={date}
        tabIndex={0}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          stepBy(nativeEvent.actionName === "increment" ? -1 : 1)
        }
        onKeyDown={stepByKey}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={grab}
        onResponderMove={drag}
        onResponderRelease={() => setHeld(false)}
        onResponderTerminate={() => setHeld(false)}
        style={styles.rail}
      >
        {years.map(({ year, at }) => (
          <View key={year} style={[styles.stop, { top: at * run }]}>
            <Text variant="caption" color="muted" selectable={false}>
              {year}
            </Text>
          </View>
        ))}
        <Animated.View style={[styles.stop, styles.thumb, atThumb]}>
          <Glyph icon={GripHorizontal} size={16} color="onAction" />
        </Animated.View>
      </View>
      <Button
        label="Jump to oldest"
        look="plain"
        icon={ChevronsDown}
        iconOnly
        onPress={() => jumpTo(travel)}
      />
      {held && (
        <Animated.View aria-hidden style={[styles.flag, atThumb]}>
          <Tag label={date} look="filled" style={styles.date} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scrubber: { width: size.touch, marginLeft: space.tight },
  rail: {
    flex: 1,
    borderRadius: corner.row,
    backgroundColor: palettes.light.selected,
    pointerEvents: "box-only",
  },
  stop: {
    position: "absolute",
    width: size.touch,
    height: THUMB,
    alignItems: "center",
    justifyContent: "center",
  },
  thumb: { borderRadius: corner.row, backgroundColor: palettes.light.action },
  // Far enough from the rail to show beside the finger.
  flag: {
    position: "absolute",
    top: size.touch,
    right: size.touch + space.wide,
    width: 200,
    alignItems: "flex-end",
    pointerEvents: "none",
  },
  date: { height: THUMB, paddingHorizontal: space.medium },
});
