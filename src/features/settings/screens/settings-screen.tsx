import Camera from "lucide-react-native/icons/camera";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import FileText from "lucide-react-native/icons/file-text";
import HardDrive from "lucide-react-native/icons/hard-drive";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { RowCard } from "../../../components/card";
import { FormScroll } from "../../../components/form/form-scroll";
import { Glyph } from "../../../components/glyph";
import { Page } from "../../../components/page";
import { Text } from "../../../components/text";
import { size, space } from "../../../theme/metrics";
import { AboutCard } from "../components/about-card";
import { BackupCard } from "../components/backup-card";
import { DisclaimerCard } from "../components/disclaimer-card";
import { DiscountCard } from "../components/discount-card";
import { LibraryCard } from "../components/library-card";
import { LockCard } from "../components/lock-card";
import { ShutterCard } from "../components/shutter-card";

const SECTIONS = [
  { title: "Lock & backup", icon: ShieldCheck, cards: [LockCard, BackupCard] },
  { title: "Capture", icon: Camera, cards: [ShutterCard] },
  { title: "Library", icon: HardDrive, cards: [LibraryCard] },
  {
    title: "About & help",
    icon: CircleQuestionMark,
    cards: [AboutCard, DiscountCard],
  },
  { title: "Disclaimer", icon: FileText, cards: [DisclaimerCard] },
] as const;

export function SettingsScreen() {
  const [open, setOpen] = useState<(typeof SECTIONS)[number]>(SECTIONS[0]);
  return (
    <Page title="Settings">
      <View style={styles.panes}>
        <ScrollView style={styles.sections}>
          <View role="tablist" aria-label="Sections" style={styles.column}>
            {SECTIONS.map((section) => (
              <RowCard
                key={section.title}
                role="tab"
                aria-label={section.title}
                aria-selected={section === open}
                highlighted={section === open}
                onPress={() => setOpen(section)}
                style={styles.tab}
              >
                <Glyph icon={section.icon} color="action" />
                <Text variant="strong">{section.title}</Text>
              </RowCard>
            ))}
          </View>
        </ScrollView>
        <View
          key={open.title}
          role="tabpanel"
          aria-label={open.title}
          style={styles.fill}
        >
          <FormScroll contentStyle={styles.column}>
            {open.cards.map((Card, index) => (
              <Card key={index} />
            ))}
          </FormScroll>
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row", gap: space.medium },
  sections: { flexGrow: 0, flexShrink: 0, minWidth: "25%" },
  column: { gap: space.small, paddingBottom: space.small },
  tab: { minHeight: size.field, gap: space.small },
  fill: { flex: 1 },
});
