import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { Dialog } from "../../../components/overlay/dialog";
import { Text } from "../../../components/text";
import { formatCount } from "../../../core/text/quantities";
import { space } from "../../../theme/metrics";
import type { Finding } from "../domain/findings";

const LINES_IN_PLACE = 3;

function FindingBlock({ title, look, lines }: Finding) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <View style={styles.block}>
      <Banner look={look} message={title} />
      {lines.slice(0, LINES_IN_PLACE).map((line, index) => (
        <Text key={index} variant="caption" color="second" style={styles.line}>
          {line}
        </Text>
      ))}
      {lines.length > LINES_IN_PLACE && (
        <Button
          label={`Show all ${formatCount(lines.length)}`}
          look="plain"
          onPress={() => setOpen(true)}
        />
      )}
      {open && (
        <Dialog title={title} layout="list" onDismiss={close}>
          <FlashList
            data={lines}
            tabIndex={0}
            renderItem={({ item }) => <Text style={styles.row}>{item}</Text>}
          />
        </Dialog>
      )}
    </View>
  );
}

interface Props {
  readonly findings: readonly Finding[];
}

export function FindingList({ findings }: Props) {
  return findings.map((finding) => (
    <FindingBlock key={finding.title} {...finding} />
  ));
}

const styles = StyleSheet.create({
  block: { gap: space.tight },
  line: { paddingHorizontal: space.medium },
  row: { paddingVertical: space.tight },
});
