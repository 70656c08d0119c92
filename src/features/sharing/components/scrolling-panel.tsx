import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Panel } from "../../../components/card";
import { space } from "../../../theme/metrics";

/** A card that fills its pane, and whose content scrolls inside it. */
export function ScrollingPanel({ children }: { readonly children: ReactNode }) {
  return (
    <Panel style={styles.panel}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, padding: 0, overflow: "hidden" },
  content: { flexGrow: 1, padding: space.gutter, gap: space.medium },
});
