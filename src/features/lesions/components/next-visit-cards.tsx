import { useNavigation } from "@react-navigation/native";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { RowCard } from "../../../components/card";
import { Glyph } from "../../../components/glyph";
import { Tag } from "../../../components/tag";
import { Text } from "../../../components/text";
import { dotted } from "../../../core/text/dotted";
import { formatDay } from "../../../core/time/display";
import { useToday } from "../../../core/time/use-today";
import { space } from "../../../theme/metrics";
import type { LesionFile } from "../data/read-lesion-file";
import { isDue } from "../domain/recall";
import { locatorOf } from "../domain/timeline";
import { LocatorThumbnail } from "./locator-thumbnail";
import { RecallDialog } from "./recall-dialog";

const NO_BREAK = "\u00A0";

/** What the clinician needs at the next visit: when, what to know, and which mole. */
export function NextVisitCards({ lesion, images }: LesionFile) {
  const { navigate } = useNavigation();
  const due = isDue(lesion, useToday());
  const [editing, setEditing] = useState(false);
  const locator = locatorOf(images);
  const nextCheck = lesion.nextCheckOn
    ? `Next check ${formatDay(lesion.nextCheckOn).replaceAll(" ", NO_BREAK)}`
    : "No next check";

  return (
    <View style={styles.cards}>
      <RowCard
        aria-label={dotted(
          "Note and next check",
          nextCheck,
          due && "Due",
          lesion.note,
        )}
        onPress={() => setEditing(true)}
        style={styles.fill}
      >
        {due ? (
          <Tag label="Due" look="warning" />
        ) : (
          <Glyph icon={CalendarClock} color="action" />
        )}
        <View style={styles.fill}>
          <Text variant="strong">{nextCheck}</Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {lesion.note ??
              (lesion.nextCheckOn ? "Add a note" : "Add a note or a date")}
          </Text>
        </View>
      </RowCard>
      {locator && (
        <RowCard
          aria-label="Locator"
          onPress={() => navigate("Locator", { imageId: locator.id })}
          style={styles.locator}
        >
          <LocatorThumbnail image={locator} height={48} />
          <Text variant="strong">Locator</Text>
        </RowCard>
      )}
      {editing && (
        <RecallDialog lesion={lesion} onClose={() => setEditing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: "row", gap: space.small, marginBottom: space.small },
  fill: { flex: 1 },
  locator: {
    gap: space.small,
    paddingLeft: space.tight,
    paddingVertical: space.tight,
  },
});
