import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { DateFields } from "../../../components/form/date-fields";
import { TextField } from "../../../components/form/text-field";
import { Dialog } from "../../../components/overlay/dialog";
import { useConfirm } from "../../../components/overlay/use-confirm";
import { RadioGroup } from "../../../components/radio-group";
import { useAction } from "../../../components/use-action";
import { DISCARD_CHANGES } from "../../../components/use-leave-guard";
import { editLesion } from "../../../core/library/edits/lesion-edits";
import { useLibrary } from "../../../core/library/hooks/use-library";
import type { Lesion } from "../../../core/library/records";
import { lengthProblem, TEXT_LIMITS } from "../../../core/library/text-limits";
import { tidyParagraphs } from "../../../core/text/tidying";
import { readTypedDate, toTypedDate } from "../../../core/time/typed-date";
import { useToday } from "../../../core/time/use-today";
import { space } from "../../../theme/metrics";
import { recallChoices } from "../domain/recall";

interface Props {
  readonly lesion: Lesion;
  readonly onClose: () => void;
}

export function RecallDialog({ lesion, onClose }: Props) {
  const library = useLibrary();
  const today = useToday();
  const confirm = useConfirm();
  const { run } = useAction();
  const [typedNote, setTypedNote] = useState(lesion.note ?? "");
  const [date, setDate] = useState(() => toTypedDate(lesion.nextCheckOn));
  const [submitted, setSubmitted] = useState(false);

  const note = tidyParagraphs(typedNote);
  const { day, problem } = readTypedDate(date);
  const dayChanged = day !== lesion.nextCheckOn;
  const dateProblem =
    dayChanged && day && day < today
      ? "Choose today or a later date."
      : problem;
  const noteProblem = lengthProblem(note, TEXT_LIMITS.notes);

  async function save() {
    setSubmitted(true);
    if (dateProblem || noteProblem) return;
    const changes = { note: note || null, nextCheckOn: day ?? null };
    if (
      await run("Couldn't save the lesion", () =>
        editLesion(library, lesion.id, changes),
      )
    )
      onClose();
  }

  async function cancel() {
    const changed = dayChanged || typedNote !== (lesion.note ?? "");
    if (!changed || (await confirm(DISCARD_CHANGES))) onClose();
  }

  return (
    <Dialog
      title="Note and next check"
      layout="form"
      onDismiss={cancel}
      dismiss="Cancel"
      action={{ label: "Save", onPress: save }}
    >
      <RadioGroup
        label="Next check"
        options={recallChoices(today)}
        value={day}
        onChange={(value) => setDate(toTypedDate(value ?? null))}
      />
      <View style={styles.columns}>
        <DateFields
          label="Date of next check"
          value={date}
          onChange={setDate}
          error={submitted ? dateProblem : null}
          frameStyle={styles.column}
        />
        <TextField
          label="Note"
          multiline
          value={typedNote}
          onChangeText={setTypedNote}
          error={noteProblem}
          frameStyle={styles.column}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: space.gutter },
  column: { flex: 1 },
});
