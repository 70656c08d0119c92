import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../theme/metrics";
import { Panel } from "./card";
import { FormScroll } from "./form/form-scroll";

function ScrollingPanel({ children }: { readonly children: ReactNode }) {
  return (
    <Panel style={styles.panel}>
      <FormScroll contentStyle={styles.content}>{children}</FormScroll>
    </Panel>
  );
}

interface Props {
  readonly choices: ReactNode;
  readonly summary: ReactNode;
  /** Under the summary, and always in sight: buttons, progress, a failure. */
  readonly footer: ReactNode;
}

/** A task on two cards: its choices on the left, what they come to on the right. */
export function Panes({ choices, summary, footer }: Props) {
  return (
    <View style={styles.panes}>
      <View style={styles.left}>
        <ScrollingPanel>{choices}</ScrollingPanel>
      </View>
      <View style={styles.right}>
        <ScrollingPanel>{summary}</ScrollingPanel>
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: {
    flex: 1,
    flexDirection: "row",
    gap: space.medium,
    marginBottom: space.medium,
  },
  left: { flex: 1 },
  right: { flex: 1, gap: space.small },
  panel: { flex: 1, padding: 0, overflow: "hidden" },
  content: { padding: space.gutter },
});
