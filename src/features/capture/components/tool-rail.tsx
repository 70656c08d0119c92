import History from "lucide-react-native/icons/history";
import MapPin from "lucide-react-native/icons/map-pin";
import { ScrollView, StyleSheet, View } from "react-native";
import { Chip } from "../../../components/chip";
import { BackButton } from "../../../components/page";
import { ToolButton } from "../../../components/tool-button";
import { useTextScale } from "../../../components/use-text-scale";
import type { Range } from "../../../core/device/camera";
import { space } from "../../../theme/metrics";
import {
  exposureText,
  focusText,
  whiteBalanceText,
} from "../domain/settings-wording";
import { SettingSlider } from "./setting-slider";
import type { Capture } from "./use-capture";

const FOCUS: Range = { min: 0, max: 1 };

/** The rail's words take this much of its width, and grow with the text size. */
const WIDTH = { words: 100, rest: 62 };

interface Props {
  readonly capture: Capture;
  readonly onOpen: (panel: "history" | "lesions") => void;
}

export function ToolRail({ capture, onOpen }: Props) {
  const { capabilities, settings, kind, adjust, changeKind } = capture;
  const width = WIDTH.rest + WIDTH.words * useTextScale();
  return (
    <View style={[styles.rail, { width }]}>
      <View style={styles.tools}>
        <BackButton />
        <ToolButton
          style={styles.tool}
          label="History"
          icon={History}
          onPress={() => onOpen("history")}
        />
        <ToolButton
          style={styles.tool}
          label="Lesions"
          icon={MapPin}
          onPress={() => onOpen("lesions")}
        />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.sliders}
      >
        <SettingSlider
          label="Focus"
          value={settings.focusPosition}
          format={focusText}
          range={capabilities && (capabilities.manualFocus ? FOCUS : null)}
          step={0.01}
          onChange={(focusPosition) => adjust({ focusPosition })}
        />
        <SettingSlider
          label="Exposure"
          value={settings.exposureBias}
          format={exposureText}
          range={capabilities?.exposureBias}
          step={0.1}
          onChange={(exposureBias) => adjust({ exposureBias })}
        />
        <SettingSlider
          label="White balance"
          value={settings.whiteBalanceKelvin}
          format={whiteBalanceText}
          range={capabilities?.whiteBalance && capabilities.whiteBalance.kelvin}
          step={100}
          onChange={(whiteBalanceKelvin) =>
            adjust({ whiteBalanceKelvin, tint: settings.tint })
          }
        />
      </ScrollView>
      <Chip
        label="Dermatoscope"
        on={kind.dermatoscope === true}
        onPress={() =>
          changeKind({ dermatoscope: !kind.dermatoscope, polarized: null })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { paddingVertical: space.small },
  tools: { flexDirection: "row", alignItems: "center", gap: space.hair },
  tool: { flex: 1, paddingHorizontal: 0 },
  sliders: { flexGrow: 1, justifyContent: "center" },
});
