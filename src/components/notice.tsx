import type { LucideIcon } from "lucide-react-native";
import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { corner, space } from "../theme/metrics";
import { usePalette } from "../theme/tone";
import { Glyph } from "./glyph";
import { Text } from "./text";

/** A lower pane, such as the one above the keyboard, keeps its room for the words. */
const HEIGHT_FOR_ICON = 170;

interface Props {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly message: string;
  /** Buttons for what to do next. */
  readonly children?: ReactNode;
}

/** Fills a pane that is empty, or that can't show its content. */
export function Notice({ icon, title, message, children }: Props) {
  const palette = usePalette();
  const [roomy, setRoomy] = useState(true);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) =>
        setRoomy(nativeEvent.layout.height >= HEIGHT_FOR_ICON)
      }
      contentContainerStyle={styles.notice}
    >
      {roomy && (
        <View style={[styles.disc, { backgroundColor: palette.selected }]}>
          <Glyph icon={icon} size={26} color="action" />
        </View>
      )}
      <Text variant="section" role="heading" style={styles.words}>
        {title}
      </Text>
      <Text color="second" style={styles.words}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.small,
    padding: space.gutter,
  },
  disc: { padding: space.medium, borderRadius: corner.round },
  words: { maxWidth: 420, textAlign: "center" },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: space.small,
    marginTop: space.tight,
  },
});
