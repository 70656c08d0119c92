import { FlashList, type FlashListRef } from "@shopify/flash-list";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import type { LesionSummary } from "../../../core/library/library-store";
import { space } from "../../../theme/metrics";
import { offsetToReveal } from "../domain/card-scrolling";
import { LesionCard } from "./lesion-card";

const FOLD = "fold";
type Row = LesionSummary | typeof FOLD;

export interface LesionListProps {
  readonly lesions: readonly LesionSummary[];
  readonly chosenId: string | null;
  readonly onChoose: (lesionId: string) => void;
  readonly onOpen?: (lesionId: string) => void;
  readonly columns?: 1 | 2;
}

/** A patient's lesion cards, with the archived ones folded away under the others. */
export function LesionList({
  lesions,
  chosenId,
  onChoose,
  onOpen,
  columns = 1,
}: LesionListProps) {
  const list = useRef<FlashListRef<Row>>(null);
  const [height, setHeight] = useState(0);
  const [unfolded, setUnfolded] = useState(false);
  const archived = useMemo(
    () => lesions.filter((lesion) => lesion.archived),
    [lesions],
  );
  const rows = useMemo((): Row[] => {
    const active = lesions.filter((lesion) => !lesion.archived);
    if (archived.length === 0) return active;
    return [
      ...active,
      FOLD,
      ...archived.filter(({ id }) => unfolded || id === chosenId),
    ];
  }, [lesions, archived, unfolded, chosenId]);

  const reveal = useEffectEvent((id: string) => {
    const index = rows.findIndex((row) => row !== FOLD && row.id === id);
    const card = index < 0 ? undefined : list.current?.getLayout(index);
    if (!card || !list.current) return;
    const top = list.current.getAbsoluteLastScrollOffset();
    const offset = offsetToReveal(
      { top: card.y, height: card.height },
      { top, height },
    );
    if (offset !== null)
      list.current.scrollToOffset({ offset, animated: false });
  });
  const laidOut = height > 0;
  useEffect(() => {
    if (chosenId && laidOut) reveal(chosenId);
  }, [chosenId, laidOut]);

  return (
    <View style={styles.list}>
      <FlashList
        ref={list}
        // Rows are keyed by place, so that they are read out in the order shown.
        data={rows}
        numColumns={columns}
        overrideItemLayout={(layout, row) => {
          layout.span = row === FOLD ? columns : 1;
        }}
        getItemType={(row) => (row === FOLD ? FOLD : "card")}
        maintainVisibleContentPosition={{ disabled: true }}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        renderItem={({ item }) =>
          item === FOLD ? (
            <Button
              label={`Archived (${archived.length})`}
              look="plain"
              icon={unfolded ? ChevronUp : ChevronDown}
              aria-expanded={unfolded}
              onPress={() => setUnfolded(!unfolded)}
              style={styles.fold}
            />
          ) : (
            <View style={styles.cell}>
              <LesionCard
                lesion={item}
                chosen={item.id === chosenId}
                onChoose={onChoose}
                onOpen={onOpen}
              />
            </View>
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -space.tight },
  cell: { paddingHorizontal: space.tight },
  fold: { marginBottom: space.small },
});
