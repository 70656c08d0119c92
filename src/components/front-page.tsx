import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../theme/metrics";
import { Panel } from "./card";
import { FormScroll } from "./form/form-scroll";
import { Ground } from "./ground";
import { Mark } from "./mark";
import { Text } from "./text";

interface Props {
  readonly title: string;
  readonly caption: string;
  readonly actions: ReactNode;
  readonly children: ReactNode;
}

/** A screen that comes before the library: the mark on the left, a card on the right. */
export function FrontPage({ title, caption, actions, children }: Props) {
  return (
    <Ground>
      <View style={styles.panes}>
        <View style={styles.brand}>
          <Mark size={80} />
          <Text
            role="heading"
            aria-level={1}
            variant="title"
            style={styles.centred}
          >
            {title}
          </Text>
          <Text color="second" style={styles.centred}>
            {caption}
          </Text>
        </View>
        <Panel style={styles.card}>
          <FormScroll contentStyle={styles.words}>{children}</FormScroll>
          <View style={styles.actions}>{actions}</View>
        </Panel>
      </View>
    </Ground>
  );
}

const styles = StyleSheet.create({
  panes: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.gutter,
    marginVertical: space.gutter,
  },
  brand: { flex: 1, alignItems: "center", gap: space.small },
  centred: { textAlign: "center" },
  card: { flex: 2, maxHeight: "100%" },
  words: { gap: space.small },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: space.small,
  },
});
