import { FlashList, type FlashListRef } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import { useEffect, useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Loaded } from "../../../components/loaded";
import { Notice } from "../../../components/notice";
import type {
  PatientFilter,
  PatientSummary,
} from "../../../core/library/library-store";
import { useToday } from "../../../core/time/use-today";
import { space } from "../../../theme/metrics";
import { isDue } from "../../lesions/domain/recall";
import { usePatientList } from "../data/use-patient-list";
import { PatientRow } from "./patient-row";

interface Props {
  readonly filter: PatientFilter;
  readonly onPress: (patient: PatientSummary) => void;
  /** Makes the rows checkboxes. */
  readonly checkedIds?: ReadonlySet<string>;
  /** Shown when nobody is listed and nothing is being searched for. */
  readonly empty?: ReactNode;
}

export function PatientList({ filter, onPress, checkedIds, empty }: Props) {
  const { key, patients, readMore } = usePatientList(filter);
  const today = useToday();
  const list = useRef<FlashListRef<PatientSummary>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [key]);

  if (patients.value?.length === 0) {
    if (empty && !filter.search?.trim()) return empty;
    return (
      <Notice
        icon={SearchX}
        title="No patients found"
        message="Search by label, name or record number."
      />
    );
  }
  return (
    <Loaded query={patients}>
      {(rows) => (
        <View style={styles.list}>
          <FlashList
            ref={list}
            // Rows are keyed by place, so that they are read out in the order shown.
            data={rows}
            numColumns={2}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={readMore}
            onEndReachedThreshold={1}
            contentContainerStyle={styles.content}
            renderItem={({ item }) => (
              <PatientRow
                patient={item}
                due={isDue(item, today)}
                checked={checkedIds?.has(item.id)}
                onPress={onPress}
              />
            )}
          />
        </View>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -space.tight },
  content: { paddingBottom: space.medium },
});
