import Maximize2 from "lucide-react-native/icons/maximize-2";
import MapPin from "lucide-react-native/icons/map-pin";
import Trash from "lucide-react-native/icons/trash";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Panel } from "../../../components/card";
import { Chip } from "../../../components/chip";
import { Glyph } from "../../../components/glyph";
import { Thumbnail } from "../../../components/photo";
import { Tag } from "../../../components/tag";
import { Touchable } from "../../../components/touchable";
import { opticsName } from "../../../core/library/image-kind";
import type { Lesion } from "../../../core/library/records";
import { dotted } from "../../../core/text/dotted";
import { corner, space } from "../../../theme/metrics";
import { usePalette } from "../../../theme/tone";
import type { Shot } from "../domain/batch";
import { zoomText } from "../domain/settings-wording";
import { useBatchStore } from "../store/use-batch";

export function DiscardChip({ shot }: { readonly shot: Shot }) {
  const { change } = useBatchStore();
  return (
    <Chip
      label="Discard"
      icon={Trash}
      on={shot.discarded}
      onPress={() => change([shot.id], { discarded: !shot.discarded })}
      style={styles.snug}
    />
  );
}

interface Props {
  readonly shot: Shot;
  readonly number: number;
  readonly lesion: Lesion | undefined;
  readonly onInspect: (index: number) => void;
  readonly onAssign: (shots: readonly Shot[]) => void;
}

// Memoised, so that Save, or a change to one shot, doesn't draw every card again.
export const ShotCard = memo(function ShotCard({
  shot,
  number,
  lesion,
  onInspect,
  onAssign,
}: Props) {
  const palette = usePalette();
  const { change } = useBatchStore();
  const needsLesion = !lesion && !shot.discarded;
  const filedUnder = lesion?.label ?? "No lesion";
  const optics = dotted(
    opticsName(shot),
    shot.zoom === "2x" && zoomText(shot.zoom),
  );

  return (
    <Panel
      role="group"
      aria-label={dotted(`Shot ${number}`, filedUnder)}
      style={styles.card}
    >
      <Touchable
        aria-label={`Enlarge shot ${number}`}
        accessibilityHint={optics}
        onPress={() => onInspect(number - 1)}
      >
        <Thumbnail
          photo={shot}
          isUV={shot.isUV}
          style={[styles.photo, shot.discarded && styles.dimmed]}
        />
        {shot.discarded && (
          <Tag label="Discarded" look="danger" style={styles.discarded} />
        )}
        <Tag label={optics} style={styles.optics} />
        <View style={[styles.enlarge, { backgroundColor: palette.input }]}>
          <Glyph icon={Maximize2} size={14} />
        </View>
      </Touchable>
      <Chip
        role="button"
        label={lesion?.label ?? "Choose lesion"}
        aria-label="Lesion"
        accessibilityHint={filedUnder}
        icon={needsLesion ? TriangleAlert : MapPin}
        onPress={() => onAssign([shot])}
        style={[
          styles.snug,
          needsLesion && {
            backgroundColor: palette.warningGround,
            borderColor: palette.warning,
          },
        ]}
      />
      <View style={styles.toggles}>
        <View style={styles.wider}>
          <DiscardChip shot={shot} />
        </View>
        <Chip
          label="UV"
          on={shot.isUV}
          onPress={() => change([shot.id], { isUV: !shot.isUV })}
          style={styles.uv}
        />
      </View>
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.tight + space.hair, gap: space.tight + space.hair },
  photo: { aspectRatio: 4 / 3 },
  dimmed: { opacity: 0.55 },
  discarded: { position: "absolute", top: space.tight, right: space.tight },
  optics: { position: "absolute", bottom: space.tight, left: space.tight },
  enlarge: {
    position: "absolute",
    bottom: space.tight,
    right: space.tight,
    padding: space.tight,
    borderRadius: corner.round,
  },
  toggles: { flexDirection: "row", gap: space.tight + space.hair },
  wider: { flex: 1 },
  snug: { paddingHorizontal: space.small },
  uv: { minWidth: 56, paddingHorizontal: space.tight },
});
