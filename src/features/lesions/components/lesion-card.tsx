import CameraOff from "lucide-react-native/icons/camera-off";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { RowCard } from "../../../components/card";
import { Glyph } from "../../../components/glyph";
import { Thumbnail } from "../../../components/photo";
import { Tag } from "../../../components/tag";
import { Text } from "../../../components/text";
import type { LesionSummary } from "../../../core/library/library-store";
import { siteName } from "../../../core/library/site-name";
import { formatDay } from "../../../core/time/display";
import { useToday } from "../../../core/time/use-today";
import { corner, size, space } from "../../../theme/metrics";
import { usePalette } from "../../../theme/tone";
import { isDue } from "../domain/recall";

interface Props {
  readonly lesion: LesionSummary;
  readonly chosen: boolean;
  readonly onChoose: (lesionId: string) => void;
  /** Adds an arrow that opens the lesion, as does a tap on the chosen card. */
  readonly onOpen?: (lesionId: string) => void;
}

export function LesionCard({ lesion, chosen, onChoose, onOpen }: Props) {
  const palette = usePalette();
  const due = isDue(lesion, useToday());
  const { id, number, label, latest } = lesion;
  const lastDate = latest ? formatDay(latest.capturedAt) : "No images yet";

  return (
    <View style={styles.slot}>
      <RowCard
        aria-label={`${label}, lesion ${number}, ${siteName(lesion)}, ${lastDate}${due ? ", due" : ""}`}
        aria-current={chosen}
        accessibilityState={{ selected: chosen }}
        highlighted={chosen}
        onPress={() => (chosen && onOpen ? onOpen(id) : onChoose(id))}
      >
        {latest ? (
          <Thumbnail photo={latest} style={styles.photo} />
        ) : (
          <View style={[styles.photo, { backgroundColor: palette.input }]}>
            <Glyph icon={CameraOff} color="muted" />
          </View>
        )}
        <View style={[styles.words, onOpen && styles.besideArrow]}>
          <View style={styles.heading}>
            <Tag label={String(number)} look="filled" />
            <Text variant="strong" numberOfLines={1} style={styles.label}>
              {label}
            </Text>
            {due && <Tag label="Due" look="warning" />}
          </View>
          <Text variant="caption" color="second" numberOfLines={1}>
            {siteName(lesion)}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {lastDate}
          </Text>
        </View>
      </RowCard>
      {onOpen && (
        <Button
          label={`Open ${label}`}
          look="plain"
          icon={ChevronRight}
          iconOnly
          onPress={() => onOpen(id)}
          style={styles.arrow}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { marginBottom: space.small },
  photo: {
    width: 56,
    height: 56,
    borderRadius: corner.photo,
    alignItems: "center",
    justifyContent: "center",
  },
  words: { flex: 1 },
  besideArrow: { marginRight: size.touch - space.medium },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.tight + space.hair,
  },
  label: { flexShrink: 1 },
  arrow: { position: "absolute", top: 0, right: 0, bottom: 0 },
});
