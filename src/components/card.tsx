import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { corner, space } from "../theme/metrics";
import { usePalette } from "../theme/tone";
import { Touchable, type TouchableProps } from "./touchable";

function useSurface(highlighted = false): ViewStyle {
  const palette = usePalette();
  return highlighted
    ? { backgroundColor: palette.selected, borderColor: palette.action }
    : { backgroundColor: palette.card, borderColor: palette.cardBorder };
}

export function Panel({ style, ...props }: ViewProps) {
  return <View style={[styles.panel, useSurface(), style]} {...props} />;
}

interface RowCardProps extends TouchableProps {
  readonly highlighted?: boolean;
}

/** A card in a list, which can be pressed. */
export function RowCard({ highlighted, style, ...props }: RowCardProps) {
  return (
    <Touchable
      style={[
        styles.row,
        useSurface(highlighted),
        highlighted && styles.highlighted,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: space.gutter,
    gap: space.medium,
    borderRadius: corner.card,
    borderWidth: 1,
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.medium,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    borderRadius: corner.row,
    borderWidth: 1,
  },
  highlighted: {
    borderWidth: 2,
    paddingHorizontal: space.medium - 1,
    paddingVertical: space.small - 1,
  },
});
