import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Ground } from "../../../components/ground";
import { Text } from "../../../components/text";
import { useSetting } from "../../../core/library/hooks/use-library";
import { space } from "../../../theme/metrics";
import { KindChips } from "../../lesions/components/kind-chips";
import type { PatientFile } from "../data/use-patient-file";
import type { AimStart } from "../store/aim-store";
import { useGhost } from "./ghost";
import { HistoryPanel } from "./history-panel";
import { LesionsPanel } from "./lesions-panel";
import { ShutterRail } from "./shutter-rail";
import { SidePanel } from "./side-panel";
import { Stage } from "./stage";
import { ToolRail } from "./tool-rail";
import { useCapture } from "./use-capture";

type Panel = "history" | "lesions" | "light";

interface Props {
  readonly file: PatientFile;
  readonly start: AimStart;
}

export function Viewfinder({ file, start }: Props) {
  const { navigate } = useNavigation();
  const shutterOnLeft = useSetting("shutterOnLeft");
  const capture = useCapture(file, start);
  const ghost = useGhost(capture.history);
  const [panel, setPanel] = useState<Panel | null>(null);
  const close = () => setPanel(null);

  function review() {
    close();
    navigate("Review");
  }

  function noteTouch() {
    capture.stir();
    return false;
  }

  return (
    <Ground tone="dark">
      <View
        onStartShouldSetResponderCapture={noteTouch}
        style={[styles.columns, shutterOnLeft && styles.mirrored]}
      >
        {panel === null && <ToolRail capture={capture} onOpen={setPanel} />}
        {panel === "history" && (
          <HistoryPanel
            capture={capture}
            ghost={ghost}
            onChooseLesion={() => setPanel("lesions")}
            onClose={close}
          />
        )}
        {panel === "lesions" && (
          <LesionsPanel file={file} capture={capture} onClose={close} />
        )}
        {panel === "light" && (
          <SidePanel title="Light" onClose={close}>
            <KindChips kind={capture.kind} onChange={capture.changeKind} />
            <Text variant="caption" color="muted">
              Each shot is marked this way until you change it. Switch the light
              on the dermatoscope itself.
            </Text>
          </SidePanel>
        )}
        <Stage
          patient={file.patient}
          capture={capture}
          ghost={ghost}
          narrow={panel !== null}
          onOpenLight={() => setPanel("light")}
        />
        <ShutterRail
          capture={capture}
          hidden={panel === "lesions"}
          onReview={review}
        />
      </View>
    </Ground>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row", gap: space.medium },
  mirrored: { flexDirection: "row-reverse" },
});
