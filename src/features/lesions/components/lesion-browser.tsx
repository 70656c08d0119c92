import MapPin from "lucide-react-native/icons/map-pin";
import Plus from "lucide-react-native/icons/plus";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { Notice } from "../../../components/notice";
import { space } from "../../../theme/metrics";
import { BodyMap } from "../../body-map/components/body-map";
import { LesionList, type LesionListProps } from "./lesion-list";

interface Props extends LesionListProps {
  readonly onAdd: () => void;
  /** Goes beside "Add lesion". */
  readonly action?: ReactNode;
}

/** Lesion cards and the body side by side, each following the choice made on the other. */
export function LesionBrowser({ onAdd, action, ...list }: Props) {
  const { lesions, chosenId, onChoose } = list;
  const marked = useMemo(
    () => lesions.filter(({ id, archived }) => !archived || id === chosenId),
    [lesions, chosenId],
  );
  const empty = lesions.length === 0;

  return (
    <View style={styles.panes}>
      <View style={styles.pane}>
        {empty ? (
          <Notice
            icon={MapPin}
            title="No lesions yet"
            message="Mark where a lesion is on the body, then photograph it."
          />
        ) : (
          <LesionList {...list} />
        )}
        <View style={styles.actions}>
          <Button
            label="Add lesion"
            look={empty ? "filled" : "outlined"}
            icon={Plus}
            onPress={onAdd}
            style={styles.fill}
          />
          {action}
        </View>
      </View>
      <BodyMap
        lesions={marked}
        chosenId={chosenId}
        onChoose={onChoose}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panes: {
    flex: 1,
    flexDirection: "row",
    gap: space.medium,
    marginTop: space.tight,
    marginBottom: space.small,
  },
  // With `flex`, a phone would add its share of the room on top of the minimum.
  pane: { width: "49%", minWidth: 250, gap: space.small },
  actions: { flexDirection: "row", gap: space.small },
  fill: { flex: 1 },
});
