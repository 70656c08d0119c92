import List from "lucide-react-native/icons/list";
import { StyleSheet } from "react-native";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { FormScroll } from "../../../components/form/form-scroll";
import { TextField } from "../../../components/form/text-field";
import { Text } from "../../../components/text";
import { useAnnouncement } from "../../../components/use-announcement";
import { siteName } from "../../../core/library/site-name";
import { size, space } from "../../../theme/metrics";
import { typeStyles } from "../../../theme/type";
import { coarseName } from "../domain/regions";
import type { LesionEditing } from "./use-lesion-editing";

interface Props {
  readonly editing: LesionEditing;
  readonly onOpenList: () => void;
}

export function LesionFields({ editing, onOpenList }: Props) {
  const { draft, setDraft, reading, submitted, save } = editing;
  useAnnouncement(draft.site && `Marked: ${siteName(draft.site)}`);

  return (
    <FormScroll>
      {draft.site ? (
        <TextField
          label="Site"
          note={coarseName(reading.details ?? draft.site)}
          value={draft.name}
          onChangeText={(name) => setDraft({ ...draft, name })}
          error={submitted || draft.name !== "" ? reading.siteProblem : null}
        />
      ) : (
        <Banner
          look={submitted ? "danger" : "info"}
          message={
            (submitted && reading.siteProblem) ||
            "Tap the lesion's site on the body. Drag to turn, pinch to zoom."
          }
          style={styles.hint}
        />
      )}
      <Button label="Choose from list" icon={List} onPress={onOpenList} />
      <TextField
        label="Lesion label"
        value={draft.label}
        onChangeText={(label) => setDraft({ ...draft, label })}
        error={submitted ? reading.labelProblem : null}
        enterKeyHint="done"
        onSubmitEditing={draft.site ? save : undefined}
      />
      {reading.labelWarning && (
        <Banner look="warning" message={reading.labelWarning} />
      )}
      {draft.site && (
        <Text variant="caption" color="muted">
          The site's name is approximate. Type over it to correct it.
        </Text>
      )}
    </FormScroll>
  );
}

const styles = StyleSheet.create({
  // As high as the field that takes its place, so that nothing jumps.
  hint: { minHeight: typeStyles.label.lineHeight + space.tight + size.field },
});
