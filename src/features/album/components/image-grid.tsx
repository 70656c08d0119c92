import { Animated, StyleSheet, View } from "react-native";
import { space } from "../../../theme/metrics";
import { gridShape } from "../domain/grid-shape";
import { DateScrubber, SCRUBBER_WIDTH } from "./date-scrubber";
import { GridRow, type GridContent } from "./grid-row";
import { useRowWindow } from "./use-row-window";

/** Fewer images than this are a flick or two from end to end. */
const SCRUB_FROM = 30;

interface Props extends GridContent {
  readonly width: number;
  readonly height: number;
}

export function ImageGrid({ width, height, ...content }: Props) {
  const { index } = content;
  const scrubs = index.total >= SCRUB_FROM;
  const shape = gridShape(scrubs ? width - SCRUBBER_WIDTH : width);
  const rowCount = Math.ceil(index.total / shape.columns);
  const rows = useRowWindow(rowCount, shape.rowHeight, height - space.small);
  const { start, end } = rows.mounted;

  return (
    <View style={styles.grid}>
      <Animated.ScrollView
        showsVerticalScrollIndicator={!scrubs}
        contentContainerStyle={{
          height: rowCount * shape.rowHeight + space.small,
        }}
        {...rows.scrollProps}
      >
        {Array.from({ length: end - start }, (_, nth) => (
          <GridRow
            key={start + nth}
            row={start + nth}
            {...shape}
            {...content}
          />
        ))}
      </Animated.ScrollView>
      {scrubs && rows.travel > 0 && (
        <DateScrubber index={index} rows={rows} height={height} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flex: 1, flexDirection: "row" } });
