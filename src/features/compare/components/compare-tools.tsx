import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Blend from "lucide-react-native/icons/blend";
import Columns2 from "lucide-react-native/icons/columns-2";
import Eye from "lucide-react-native/icons/eye";
import Link from "lucide-react-native/icons/link";
import Move from "lucide-react-native/icons/move";
import Unlink from "lucide-react-native/icons/unlink";
import { StyleSheet, View } from "react-native";
import { ToolButton } from "../../../components/tool-button";
import { palettes } from "../../../theme/colors";
import { corner, space } from "../../../theme/metrics";
import type { Comparison } from "./use-comparison";

const MODES = [
  { mode: "beside", label: "Side by side", icon: Columns2 },
  { mode: "fade", label: "Fade", icon: Blend },
  { mode: "blink", label: "Blink", icon: Eye },
] as const;

export function CompareTools(comparison: Comparison) {
  const { overlaid, together, liningUp } = comparison;
  return (
    <View style={styles.tools}>
      <View role="radiogroup" aria-label="View" style={styles.modes}>
        {MODES.map(({ mode, ...look }) => (
          <ToolButton
            key={mode}
            role="radio"
            on={mode === comparison.mode}
            onPress={() => comparison.showAs(mode)}
            {...look}
          />
        ))}
      </View>
      <ToolButton
        role="switch"
        label="Sync zoom"
        caption="Sync"
        icon={together ? Link : Unlink}
        on={together}
        disabled={overlaid}
        onPress={comparison.toggleSync}
      />
      <ToolButton
        label="Swap"
        icon={ArrowLeftRight}
        disabled={overlaid}
        onPress={comparison.swap}
      />
      <ToolButton
        role="switch"
        label="Line up"
        icon={Move}
        on={liningUp}
        onPress={comparison.toggleLineUp}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: "row", gap: space.hair },
  modes: {
    flexDirection: "row",
    marginRight: space.small,
    borderRadius: corner.field,
    backgroundColor: palettes.dark.control,
  },
});
