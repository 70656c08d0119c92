import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { Text } from "../../../components/text";
import { reasonFor } from "../../../core/errors";
import { useLibraryQuery } from "../../../core/library/hooks/use-library-query";
import type { ImageFilter } from "../../../core/library/library-store";
import { formatDay } from "../../../core/time/display";
import { palettes } from "../../../theme/colors";
import { corner, space } from "../../../theme/metrics";
import { readSpan } from "../data/read-span";
import { daysIn, type DayIndex } from "../domain/day-index";
import { CELL_GAP, HEADING_HEIGHT, type GridShape } from "../domain/grid-shape";
import { countSelected, isSelected, type Selection } from "../domain/selection";
import { ImageCell, type CellActions } from "./image-cell";

export interface GridContent extends CellActions {
  readonly filter: ImageFilter;
  readonly index: DayIndex;
  readonly selection: Selection;
}

interface Props extends GridContent, GridShape {
  readonly row: number;
}

/** Reads its own images, so the album holds only those of the rows on screen. */
export const GridRow = memo(function GridRow({
  row,
  columns,
  cellWidth,
  rowHeight,
  filter,
  index,
  selection,
  ...actions
}: Props) {
  const start = row * columns;
  const end = Math.min(index.total, start + columns);
  const images = useLibraryQuery(
    (records) => readSpan(records, filter, index, { start, end }),
    [filter, index, start, end],
    { keepPrevious: true },
  );
  const widthOf = (cells: number) => cells * (cellWidth + CELL_GAP) - CELL_GAP;

  return (
    <View style={[styles.row, { top: row * rowHeight, height: rowHeight }]}>
      <View style={styles.headings}>
        {daysIn(index, { start, end }).map((span) => {
          const begins = span.start >= start;
          const cells = Math.min(end, span.end) - Math.max(start, span.start);
          return (
            <View
              key={span.day}
              style={[styles.heading, { width: widthOf(cells) }]}
            >
              <Text
                role={begins ? "heading" : undefined}
                variant={begins ? "label" : "caption"}
                color={begins ? "main" : "muted"}
                numberOfLines={1}
              >
                {formatDay(span.day)}
              </Text>
              <View style={styles.rule} />
            </View>
          );
        })}
      </View>
      {images.status === "failed" ? (
        <Banner
          look="danger"
          message={`Couldn't read these images. ${reasonFor(images.error)}`}
          action={
            <Button label="Try again" look="plain" onPress={images.retry} />
          }
        />
      ) : (
        <View style={styles.cells}>
          {Array.from({ length: end - start }, (_, column) => {
            const image = images.value?.[column];
            return (
              <View key={column} style={[styles.cell, { width: cellWidth }]}>
                {image && (
                  <ImageCell
                    key={image.id}
                    image={image}
                    namesPatient={filter.patientId === undefined}
                    selected={isSelected(selection, image.id)}
                    selecting={countSelected(selection, index.total) > 0}
                    {...actions}
                  />
                )}
              </View>
            );
          })}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { position: "absolute", left: 0, right: 0 },
  headings: { height: HEADING_HEIGHT, flexDirection: "row", gap: CELL_GAP },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.small,
    paddingTop: space.tight,
    paddingHorizontal: space.tight,
  },
  rule: { flex: 1, height: 1, backgroundColor: palettes.light.cardBorder },
  cells: { flex: 1, flexDirection: "row", gap: CELL_GAP },
  cell: {
    borderRadius: corner.photo,
    backgroundColor: palettes.light.selected,
  },
});
