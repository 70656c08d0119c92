import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Appear } from "../../../components/appear";
import { Button } from "../../../components/button";
import { useBackButton } from "../../../components/cover";
import { OpeningTitle } from "../../../components/opening-title";
import { Text } from "../../../components/text";
import { useAnnouncement } from "../../../components/use-announcement";
import { useTextScale } from "../../../components/use-text-scale";
import { useSetting } from "../../../core/library/hooks/use-library";
import { size, space } from "../../../theme/metrics";

const WIDTH = { words: 110, rest: 98 };

interface Props {
  readonly title: string;
  readonly wide?: boolean;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** Slides in beside the live preview, in the tool rail's place. */
export function SidePanel({ title, wide, onClose, children }: Props) {
  const onRight = useSetting("shutterOnLeft");
  const width = WIDTH.rest + WIDTH.words * useTextScale();
  useBackButton(onClose);
  useAnnouncement(title);
  return (
    <Appear
      role="region"
      aria-label={title}
      from={{ x: onRight ? size.touch : -size.touch }}
      style={[styles.panel, wide ? styles.wide : { width }]}
    >
      <View style={styles.bar}>
        <Button label="Close" icon={X} iconOnly onPress={onClose} />
        <OpeningTitle>
          <Text role="heading" variant="section">
            {title}
          </Text>
        </OpeningTitle>
      </View>
      {children}
    </Appear>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.small, paddingVertical: space.small },
  wide: { width: "68%", minWidth: 452, gap: space.tight, paddingBottom: 0 },
  bar: { flexDirection: "row", alignItems: "center", gap: space.medium },
});
