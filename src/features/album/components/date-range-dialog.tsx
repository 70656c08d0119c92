import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { DateFields } from "../../../components/form/date-fields";
import { Dialog } from "../../../components/overlay/dialog";
import { RadioGroup } from "../../../components/radio-group";
import { toTypedDate } from "../../../core/time/typed-date";
import { useToday } from "../../../core/time/use-today";
import { space } from "../../../theme/metrics";
import {
  isSameRange,
  presetRanges,
  readTypedRange,
  type DateRange,
} from "../domain/date-range";

interface Props {
  readonly range: DateRange;
  readonly onChoose: (range: DateRange) => void;
  readonly onClose: () => void;
}

export function DateRangeDialog({ range, onChoose, onClose }: Props) {
  const today = useToday();
  const [from, setFrom] = useState(toTypedDate(range.fromDay ?? null));
  const [to, setTo] = useState(toTypedDate(range.toDay ?? null));
  const [tried, setTried] = useState(false);
  const typed = readTypedRange(from, to);

  const presets = presetRanges(today);
  const inUse = presets.find(({ value }) => isSameRange(value, range));

  return (
    <Dialog
      title="Show which dates?"
      layout="form"
      onDismiss={onClose}
      dismiss="Cancel"
      action={{
        label: "Apply",
        onPress: () => (typed.range ? onChoose(typed.range) : setTried(true)),
      }}
    >
      <RadioGroup
        label="Recent dates"
        labelHidden
        options={presets}
        value={inUse?.value ?? range}
        onChange={onChoose}
      />
      <View style={styles.ends}>
        <View style={styles.end}>
          <DateFields
            label="From"
            value={from}
            error={tried ? typed.fromProblem : undefined}
            onChange={setFrom}
          />
        </View>
        <View style={styles.end}>
          <DateFields
            label="To"
            value={to}
            error={tried ? typed.toProblem : undefined}
            onChange={setTo}
          />
        </View>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  ends: { flexDirection: "row", gap: space.wide },
  end: { flex: 1 },
});
