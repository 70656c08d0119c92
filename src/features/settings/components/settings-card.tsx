import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Panel } from "../../../components/card";
import { Text } from "../../../components/text";
import { space } from "../../../theme/metrics";

interface Props {
  readonly title?: string;
  readonly children: ReactNode;
}

/** A panel tight enough for two to share a landscape screen. */
export function SettingsCard({ title, children }: Props) {
  return (
    <Panel style={styles.card}>
      {title !== undefined && (
        <Text role="heading" variant="section">
          {title}
        </Text>
      )}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.medium, gap: space.small },
});
