import CircleCheck from "lucide-react-native/icons/circle-check";
import Send from "lucide-react-native/icons/send";
import { StyleSheet, View } from "react-native";
import { Glyph } from "../../../components/glyph";
import { useAnnouncement } from "../../../components/use-announcement";
import { corner, space } from "../../../theme/metrics";
import { usePalette } from "../../../theme/tone";
import type { Finding } from "../domain/findings";
import { FindingList } from "./finding-list";
import { Topic } from "./topic";

const LOOKS = {
  finished: { icon: CircleCheck, ink: "success", ground: "successGround" },
  "to send": { icon: Send, ink: "action", ground: "selected" },
} as const;

export interface OutcomeWords {
  readonly look: keyof typeof LOOKS;
  readonly title: string;
  readonly message: string;
}

interface Props extends OutcomeWords {
  readonly findings: readonly Finding[];
}

/** How the work ended. Findings take the emblem's room, so that they are seen. */
export function Outcome({ look, title, message, findings }: Props) {
  const palette = usePalette();
  const { icon, ink, ground } = LOOKS[look];
  useAnnouncement(`${title}. ${message}`);
  if (findings.length > 0) {
    return (
      <>
        <Topic title={title} message={message} />
        <FindingList findings={findings} />
      </>
    );
  }
  return (
    <View style={styles.outcome}>
      <View style={[styles.emblem, { backgroundColor: palette[ground] }]}>
        <Glyph icon={icon} size={26} color={ink} />
      </View>
      <Topic title={title} message={message} align="center" />
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: "center", gap: space.medium, paddingTop: space.wide },
  emblem: { padding: space.gutter, borderRadius: corner.round },
});
