import Images from "lucide-react-native/icons/images";
import { StyleSheet, View } from "react-native";
import { Appear } from "../../../components/appear";
import { Glyph } from "../../../components/glyph";
import { Thumbnail } from "../../../components/photo";
import { Tag } from "../../../components/tag";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { useAnnouncement } from "../../../components/use-announcement";
import { useSetting } from "../../../core/library/hooks/use-library";
import { countOf, formatCount } from "../../../core/text/quantities";
import { photoColors } from "../../../theme/colors";
import { corner, space } from "../../../theme/metrics";
import { usePalette } from "../../../theme/tone";
import type { Batch } from "../domain/batch";

/** From the preview to the tray. */
const FLIGHT = { x: 180, y: -70, scale: 2.4 };

interface Props {
  readonly batch: Batch | null;
  readonly onPress: () => void;
}

/** The pile of unsaved shots. Each flies in on top of the one before. */
export function Tray({ batch, onPress }: Props) {
  const palette = usePalette();
  const x = useSetting("shutterOnLeft") ? FLIGHT.x : -FLIGHT.x;
  const { shots = [], arriving = [] } = batch ?? {};
  const count = `${countOf(shots.length, "shot")} in the tray`;
  useAnnouncement(shots.length > 0 ? count : null);

  return (
    <Touchable
      aria-label={count}
      aria-busy={arriving.length > 0}
      disabled={!batch}
      onPress={onPress}
      style={[styles.tray, { borderColor: palette.controlBorder }]}
    >
      {!batch && <Glyph icon={Images} />}
      {shots.slice(-2).map((shot) => (
        <Appear key={shot.id} from={{ ...FLIGHT, x }} style={styles.layer}>
          <Thumbnail photo={shot} style={StyleSheet.absoluteFill} />
        </Appear>
      ))}
      {arriving.length > 0 && (
        <View style={styles.arriving}>
          <Text variant="label">{`Taking ${formatCount(arriving.length)}…`}</Text>
        </View>
      )}
      {shots.length > 0 && (
        <Tag
          label={formatCount(shots.length)}
          look="filled"
          style={styles.count}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tray: {
    width: 80,
    height: 60,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.photo + 1,
    borderWidth: 1,
  },
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  arriving: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: "center",
    borderBottomLeftRadius: corner.photo,
    borderBottomRightRadius: corner.photo,
    backgroundColor: photoColors.scrim,
  },
  count: { position: "absolute", top: -space.small, right: -space.tight },
});
