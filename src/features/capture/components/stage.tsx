import Lightbulb from "lucide-react-native/icons/lightbulb";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../../components/chip";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import type { Zoom } from "../../../core/device/camera";
import { opticsName } from "../../../core/library/image-kind";
import type { Patient } from "../../../core/library/records";
import { dotted } from "../../../core/text/dotted";
import { photoColors } from "../../../theme/colors";
import { corner, space } from "../../../theme/metrics";
import { usePalette } from "../../../theme/tone";
import { isEnoughFor2x } from "../domain/camera-settings";
import { zoomText } from "../domain/settings-wording";
import { CameraNotice } from "./camera-notice";
import { GhostBar, type Ghost } from "./ghost";
import { LivePreview } from "./live-preview";
import { RoundPhotos } from "./round-photos";
import { SubjectCaption } from "./subject-caption";
import type { Capture } from "./use-capture";

const ZOOMS = ["1x", "2x"] as const;

interface ZoomProps {
  readonly zoom: Zoom;
  readonly onChange: (zoom: Zoom) => void;
}

function ZoomToggle({ zoom, onChange }: ZoomProps) {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label="Zoom" style={styles.zooms}>
      {ZOOMS.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === zoom}
          onPress={() => onChange(option)}
          style={[
            styles.zoom,
            option === zoom && { backgroundColor: palette.action },
          ]}
        >
          <Text variant="strong" color={option === zoom ? "onAction" : "main"}>
            {zoomText(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

interface Props {
  readonly patient: Patient;
  readonly capture: Capture;
  readonly ghost: Ghost;
  /** Beside a panel, there is room only for the subject and the ghost. */
  readonly narrow: boolean;
  readonly onOpenLight: () => void;
}

/** The live preview, with what belongs in its corners. */
export function Stage({ patient, capture, ghost, narrow, onOpenLight }: Props) {
  const { camera, capabilities, lesion, round, kind } = capture;
  const live = camera.status === "allowed";
  const guided = round !== null && !narrow;
  const light = dotted(
    kind.polarized !== null && opticsName(kind),
    kind.isUV && "UV",
  );

  return (
    <View style={styles.stage}>
      {live && <LivePreview capture={capture} ghost={ghost} low={guided} />}
      <View style={styles.edge}>
        <SubjectCaption patient={patient} lesion={lesion} round={round} />
        {live && guided && lesion && (
          <RoundPhotos
            lesion={lesion}
            history={capture.history}
            copiedImageId={capture.copiedImageId}
            clamped={capture.clamped}
          />
        )}
      </View>
      <CameraNotice camera={camera} />
      {live && (
        <View style={[styles.edge, styles.wrapping]}>
          {!narrow && (
            <Chip
              role="button"
              label={light || "Light"}
              aria-label={dotted("Light", light)}
              icon={Lightbulb}
              on={light !== ""}
              onPress={onOpenLight}
              style={styles.light}
            />
          )}
          {ghost.image && <GhostBar ghost={ghost} />}
          {!narrow && isEnoughFor2x(capabilities?.sensorPixels ?? 0) && (
            <ZoomToggle
              zoom={capture.settings.zoom}
              onChange={(zoom) => capture.adjust({ zoom })}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    justifyContent: "space-between",
    backgroundColor: photoColors.ground,
    overflow: "hidden",
  },
  edge: {
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "space-between",
    gap: space.tight,
    padding: space.tight,
    pointerEvents: "box-none",
  },
  wrapping: { flexWrap: "wrap-reverse" },
  light: { backgroundColor: photoColors.scrim },
  zooms: {
    marginLeft: "auto",
    flexDirection: "row",
    borderRadius: corner.round,
    backgroundColor: photoColors.scrim,
  },
  zoom: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.round,
  },
});
