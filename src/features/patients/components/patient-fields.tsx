import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Panel } from "../../../components/card";
import { DateFields } from "../../../components/form/date-fields";
import { FormScroll } from "../../../components/form/form-scroll";
import { TextField } from "../../../components/form/text-field";
import { space } from "../../../theme/metrics";
import type { FormProblems, PatientForm } from "../domain/patient-form";

interface Props {
  readonly form: PatientForm;
  readonly problems: FormProblems | undefined;
  readonly onChange: (changes: Partial<PatientForm>) => void;
  /** Goes under the second column. */
  readonly children: ReactNode;
}

export function PatientFields({ form, problems, onChange, children }: Props) {
  const bound = (field: Exclude<keyof PatientForm, "birthDate">) => ({
    value: form[field],
    error: problems?.[field],
    onChangeText: (text: string) => onChange({ [field]: text }),
  });

  return (
    <FormScroll>
      <Panel style={styles.columns}>
        <View style={styles.column}>
          <TextField
            label="Label"
            note="Required"
            placeholder="How the patient is listed"
            {...bound("label")}
          />
          <TextField label="Name" autoCapitalize="words" {...bound("name")} />
          <DateFields
            label="Date of birth"
            value={form.birthDate}
            error={problems?.birthDate}
            onChange={(birthDate) => onChange({ birthDate })}
          />
        </View>
        <View style={styles.column}>
          <TextField
            label="Record number"
            autoCapitalize="characters"
            {...bound("recordNumber")}
          />
          <TextField label="Notes" multiline {...bound("notes")} />
          {children}
        </View>
      </Panel>
    </FormScroll>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: "row",
    gap: space.gutter,
    marginTop: space.tight,
    marginBottom: space.medium,
  },
  column: { flex: 1, gap: space.medium },
});
