import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { Touchable } from "../../../components/touchable";
import { photoColors } from "../../../theme/colors";
import { corner, size, space } from "../../../theme/metrics";
import { useBatch } from "../store/use-batch";
import { RoundButtons } from "./round-buttons";
import { Tray } from "./tray";
import type { Capture } from "./use-capture";
import { useSaveSuggestion } from "./use-save-suggestion";

interface Props {
  readonly capture: Capture;
  readonly hidden: boolean;
  readonly onReview: () => void;
}

/** All that the free thumb needs. */
export function ShutterRail({ capture, hidden, onReview }: Props) {
  const { round, lesion } = capture;
  const batch = useBatch();
  const suggestSaving = useSaveSuggestion(batch, onReview);
  const finishing = batch && (!round || lesion?.id === round.at(-1));

  function step(by: 1 | -1) {
    capture.step(by);
    if (by > 0) void suggestSaving();
  }

  return (
    <View style={[styles.rail, hidden && styles.hidden]}>
      <View style={styles.end}>
        {round && lesion && (
          <RoundButtons
            round={round}
            lesionId={lesion.id}
            batch={batch}
            onStep={step}
          />
        )}
      </View>
      <Touchable
        aria-label="Take photo"
        disabled={!capture.canShoot}
        onPress={capture.shoot}
        style={styles.ring}
      >
        <View style={styles.disc} />
      </Touchable>
      <View style={[styles.end, styles.bottom]}>
        <Tray batch={batch} onPress={onReview} />
        <Button
          label="Review"
          look={finishing ? "filled" : "outlined"}
          disabled={!batch}
          onPress={onReview}
          style={styles.review}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: 88, paddingVertical: space.small },
  hidden: { display: "none" },
  end: { flex: 1, gap: space.small },
  bottom: { justifyContent: "flex-end" },
  ring: {
    width: size.shutterRing,
    height: size.shutterRing,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.round,
    borderWidth: 4,
    borderColor: photoColors.onPhoto,
  },
  disc: {
    width: size.shutterDisc,
    height: size.shutterDisc,
    borderRadius: corner.round,
    backgroundColor: photoColors.onPhoto,
  },
  review: { paddingHorizontal: 0 },
});
