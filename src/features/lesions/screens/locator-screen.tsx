import {
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { Page } from "../../../components/page";
import { RecordPage } from "../../../components/record-page";
import { Slider } from "../../../components/slider";
import { Text } from "../../../components/text";
import { useAction } from "../../../components/use-action";
import {
  DISCARD_CHANGES,
  useLeaveGuard,
} from "../../../components/use-leave-guard";
import { setRing } from "../../../core/library/edits/image-edits";
import { useLibrary } from "../../../core/library/hooks/use-library";
import { useLibraryQuery } from "../../../core/library/hooks/use-library-query";
import type { FiledImage } from "../../../core/library/library-store";
import { dotted } from "../../../core/text/dotted";
import { formatDay } from "../../../core/time/display";
import { space } from "../../../theme/metrics";
import { RingPlacer, type RingPosition } from "../components/ring-placer";

const CENTRE = { x: 0.5, y: 0.5 };
const AXES = [
  { axis: "x", label: "Across" },
  { axis: "y", label: "Down" },
] as const;

function LocatorEditor({ image }: { readonly image: FiledImage }) {
  const library = useLibrary();
  const { goBack } = useNavigation();
  const { run, busy } = useAction();
  const { ringX: x, ringY: y } = image;
  const saved = x === null || y === null ? null : { x, y };
  const [moved, setMoved] = useState<RingPosition | null>(null);
  const allowLeaving = useLeaveGuard(moved && DISCARD_CHANGES, { busy });
  const ring = moved ?? saved;
  const position = ring ?? CENTRE;

  async function store(next: RingPosition | null) {
    if (
      await run("Couldn't save the ring", () =>
        setRing(library, image.id, next),
      )
    ) {
      allowLeaving();
      goBack();
    }
  }

  return (
    <Page
      tone="dark"
      title="Locator"
      subtitle={dotted(
        image.lesionLabel,
        image.patientLabel,
        formatDay(image.capturedAt),
      )}
      actions={
        <>
          {saved && (
            <Button
              label="Remove ring"
              look="danger"
              onPress={() => store(null)}
            />
          )}
          <Button
            label="Save"
            look="filled"
            disabled={!moved}
            onPress={() => store(moved)}
          />
        </>
      }
    >
      <View style={styles.panes}>
        <RingPlacer image={image} ring={ring} onChange={setMoved} />
        <ScrollView style={styles.side} contentContainerStyle={styles.controls}>
          <Text color="second">
            Tap the lesion to ring it. This photo then shows which one it is at
            the next visit. The image itself isn't changed.
          </Text>
          {AXES.map(({ axis, label }) => (
            <View key={axis}>
              <Text variant="label" color="second">
                {label}
              </Text>
              <Slider
                label={label}
                min={0}
                max={1}
                step={0.01}
                value={position[axis]}
                valueText={`${Math.round(position[axis] * 100)}%`}
                resting={!ring}
                onChange={(value) => setMoved({ ...position, [axis]: value })}
              />
            </View>
          ))}
        </ScrollView>
      </View>
    </Page>
  );
}

export function LocatorScreen({
  route,
}: StaticScreenProps<{ imageId: string }>) {
  const { imageId } = route.params;
  const query = useLibraryQuery(
    async (records) => (await records.listImages({ ids: [imageId] }))[0],
    [imageId],
  );
  return (
    <RecordPage title="Locator" tone="dark" query={query}>
      {(image) => <LocatorEditor image={image} />}
    </RecordPage>
  );
}

const styles = StyleSheet.create({
  panes: {
    flex: 1,
    flexDirection: "row",
    gap: space.gutter,
    marginBottom: space.small,
  },
  side: { flexGrow: 0, width: 210 },
  controls: { gap: space.medium },
});
