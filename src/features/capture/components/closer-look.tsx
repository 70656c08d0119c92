import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import X from "lucide-react-native/icons/x";
import { ScrollView, StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { useBackButton } from "../../../components/cover";
import { deferred } from "../../../components/deferred";
import { Page } from "../../../components/page";
import { Text } from "../../../components/text";
import type { Lesion } from "../../../core/library/records";
import { dotted } from "../../../core/text/dotted";
import { formatTime } from "../../../core/time/display";
import { space } from "../../../theme/metrics";
import { KindChips } from "../../lesions/components/kind-chips";
import type { Batch } from "../domain/batch";
import { settingsText } from "../domain/settings-wording";
import { useBatchStore } from "../store/use-batch";
import { DiscardChip } from "./shot-card";

// Most batches are saved without it, and it brings the gesture libraries.
const ZoomablePhoto = deferred(
  async () =>
    (await import("../../../components/zoomable-photo")).ZoomablePhoto,
);

interface Props {
  readonly batch: Batch;
  readonly lesions: readonly Lesion[];
  readonly index: number;
  readonly onMove: (index: number) => void;
  readonly onClose: () => void;
}

/** One shot at full resolution, to check its focus and correct its kind. */
export function CloserLook({ batch, lesions, index, onMove, onClose }: Props) {
  const { change } = useBatchStore();
  useBackButton(onClose);
  const { shots, patientLabel } = batch;
  const shot = shots[index];
  if (!shot) return null;
  const lesion = lesions.find(({ id }) => id === shot.lesionId);
  function step(by: number) {
    if (shots[index + by]) onMove(index + by);
  }
  const stepper = (by: number) => ({
    iconOnly: true,
    disabled: !shots[index + by],
    onPress: () => step(by),
  });

  return (
    <Page
      tone="dark"
      title={`Shot ${index + 1} of ${shots.length}`}
      subtitle={dotted(patientLabel, lesion?.label ?? "No lesion")}
      leading={<Button label="Close" icon={X} iconOnly onPress={onClose} />}
      actions={
        <>
          <DiscardChip shot={shot} />
          <Button label="Previous shot" icon={ChevronLeft} {...stepper(-1)} />
          <Button label="Next shot" icon={ChevronRight} {...stepper(1)} />
        </>
      }
    >
      <View style={styles.panes}>
        <ZoomablePhoto
          photo={shot}
          label={`Shot ${index + 1}`}
          onSwipe={step}
        />
        <ScrollView style={styles.side} contentContainerStyle={styles.facts}>
          <KindChips
            kind={shot}
            onChange={(changes) => change([shot.id], changes)}
          />
          <Text variant="caption" color="muted">
            {dotted(formatTime(shot.capturedAt), settingsText(shot))}
          </Text>
        </ScrollView>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  panes: {
    flex: 1,
    flexDirection: "row",
    gap: space.medium,
    marginBottom: space.small,
  },
  side: { flexGrow: 0, width: 220 },
  facts: { gap: space.medium },
});
