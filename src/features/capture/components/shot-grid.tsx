import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useState, type ReactElement, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { Panel } from "../../../components/card";
import { useTextScale } from "../../../components/use-text-scale";
import { Waiting } from "../../../components/waiting";
import type { Lesion } from "../../../core/library/records";
import { space } from "../../../theme/metrics";
import type { Batch, Press, Shot } from "../domain/batch";
import { ShotCard } from "./shot-card";

const NARROWEST_CELL = { words: 90, rest: 90 };

export type ShotGridRef = FlashListRef<Shot | Press>;

interface Props {
  readonly ref: Ref<ShotGridRef>;
  readonly batch: Batch;
  readonly lesions: readonly Lesion[];
  readonly header: ReactElement;
  readonly onInspect: (index: number) => void;
  readonly onAssign: (shots: readonly Shot[]) => void;
}

export function ShotGrid({ ref, batch, lesions, header, ...actions }: Props) {
  const [columns, setColumns] = useState(0);
  const narrowest = NARROWEST_CELL.rest + NARROWEST_CELL.words * useTextScale();
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setColumns(Math.max(1, Math.floor(layout.width / narrowest)))
      }
      style={styles.grid}
    >
      {columns > 0 && (
        <FlashList<Shot | Press>
          ref={ref}
          data={[...batch.shots, ...batch.arriving]}
          numColumns={columns}
          keyExtractor={({ turn }) => String(turn)}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={header}
          ListHeaderComponentStyle={styles.header}
          renderItem={({ item, index }) => (
            <View style={styles.cell}>
              {"id" in item ? (
                <ShotCard
                  shot={item}
                  number={index + 1}
                  lesion={lesions.find(({ id }) => id === item.lesionId)}
                  {...actions}
                />
              ) : (
                <Panel style={styles.arriving}>
                  <Waiting label="On its way…" />
                </Panel>
              )}
            </View>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -space.tight },
  header: { paddingHorizontal: space.tight },
  cell: { paddingHorizontal: space.tight, paddingBottom: space.small },
  arriving: { aspectRatio: 4 / 3 },
});
