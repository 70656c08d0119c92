import { StyleSheet } from "react-native";
import { Button } from "../../../components/button";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { space } from "../../../theme/metrics";
import { photographedLesions, type Batch } from "../domain/batch";

interface Props {
  readonly round: readonly string[];
  readonly lesionId: string;
  readonly batch: Batch | null;
  readonly onStep: (by: 1 | -1) => void;
}

export function RoundButtons({ round, lesionId, batch, onStep }: Props) {
  const last = lesionId === round.at(-1);
  const done = photographedLesions(batch).has(lesionId);
  return (
    <>
      <Touchable
        aria-label="Previous lesion"
        disabled={lesionId === round[0]}
        onPress={() => onStep(-1)}
        style={styles.previous}
      >
        <Text variant="strong" color="action">
          Previous
        </Text>
      </Touchable>
      <Button
        label="Next lesion"
        look={done && !last ? "filled" : "outlined"}
        disabled={last}
        onPress={() => onStep(1)}
        style={styles.next}
      />
    </>
  );
}

const styles = StyleSheet.create({
  previous: { alignItems: "center", justifyContent: "center" },
  next: { minHeight: 60, paddingHorizontal: space.small },
});
