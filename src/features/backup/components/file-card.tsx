import FileLock from "lucide-react-native/icons/file-lock";
import { StyleSheet, View } from "react-native";
import { Glyph } from "../../../components/glyph";
import { Text } from "../../../components/text";
import { dotted } from "../../../core/text/dotted";
import { formatBytes } from "../../../core/text/quantities";
import type { Timestamp } from "../../../core/time/timestamps";
import { corner, space } from "../../../theme/metrics";
import { usePalette } from "../../../theme/tone";
import { formatMoment } from "../domain/findings";

interface Props {
  readonly name: string;
  readonly size: number | null;
  readonly createdAt?: Timestamp;
}

export function FileCard({ name, size, createdAt }: Props) {
  const { selected } = usePalette();
  return (
    <View style={styles.card}>
      <View style={[styles.disc, { backgroundColor: selected }]}>
        <Glyph icon={FileLock} color="action" />
      </View>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="muted">
          {dotted(
            size !== null && formatBytes(size),
            createdAt && formatMoment(createdAt),
          )}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: space.medium },
  disc: { padding: space.medium, borderRadius: corner.round },
  words: { flex: 1 },
});
