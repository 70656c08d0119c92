import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Glyph } from "../../../components/glyph";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { dotted } from "../../../core/text/dotted";
import { palettes } from "../../../theme/colors";
import { space } from "../../../theme/metrics";

interface Topic {
  readonly title: string;
  readonly note?: string;
  readonly paragraphs: readonly string[];
}

function TopicRow({ title, note, paragraphs }: Topic) {
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.topic}>
      <Touchable
        aria-label={dotted(title, note)}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.head}
      >
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {note}
        </Text>
        <Glyph icon={open ? ChevronUp : ChevronDown} color="muted" />
      </Touchable>
      {open &&
        paragraphs.map((paragraph, index) => (
          <Text key={index} color="second" style={styles.paragraph}>
            {paragraph}
          </Text>
        ))}
    </View>
  );
}

/** Titles that each unfold into their text. */
export function TopicList({ topics }: { readonly topics: readonly Topic[] }) {
  return (
    <ScrollView>
      {topics.map((topic) => (
        <TopicRow key={topic.title} {...topic} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  topic: { borderTopWidth: 1, borderTopColor: palettes.light.input },
  head: { flexDirection: "row", alignItems: "center", gap: space.small },
  title: { flex: 1 },
  paragraph: { marginBottom: space.medium },
});
