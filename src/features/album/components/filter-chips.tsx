import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { Chip } from "../../../components/chip";
import { useLibraryQuery } from "../../../core/library/hooks/use-library-query";
import type { ImageFilter } from "../../../core/library/library-store";
import { useToday } from "../../../core/time/use-today";
import { space } from "../../../theme/metrics";
import { LesionChooser } from "../../lesions/components/lesion-chooser";
import { PatientChooser } from "../../patients/components/patient-chooser";
import { forPatient } from "../domain/album-filter";
import { rangeName } from "../domain/date-range";
import { DateRangeDialog } from "./date-range-dialog";

interface OpenerProps {
  readonly name: string;
  readonly value: string | undefined;
  readonly onPress: () => void;
}

function Opener({ name, value, onPress }: OpenerProps) {
  return (
    <Chip
      role="button"
      label={value ?? name}
      aria-label={value ? `${name}: ${value}` : name}
      on={value !== undefined}
      onPress={onPress}
      style={value !== undefined && styles.shrinks}
    />
  );
}

interface Props {
  readonly filter: ImageFilter;
  readonly onChange: (filter: ImageFilter) => void;
}

export function FilterChips({ filter, onChange }: Props) {
  const { patientId, lesionId, isUV } = filter;
  const today = useToday();
  const [asking, ask] = useState<"patient" | "lesion" | "dates">();
  const close = () => ask(undefined);
  const patient = useLibraryQuery(
    async (records) => (patientId ? records.getPatient(patientId) : null),
    [patientId],
  );
  const lesion = useLibraryQuery(
    async (records) => (lesionId ? records.getLesion(lesionId) : null),
    [lesionId],
  );

  function apply(next: ImageFilter) {
    close();
    onChange(next);
  }

  return (
    <View role="group" aria-label="Filters" style={styles.chips}>
      <Opener
        name="Patient"
        value={patient.value?.label}
        onPress={() => ask("patient")}
      />
      <Opener
        name="Lesion"
        value={lesion.value?.label}
        onPress={() => ask("lesion")}
      />
      <Opener
        name="Dates"
        value={rangeName(filter, today)}
        onPress={() => ask("dates")}
      />
      <Chip
        label="UV"
        on={isUV}
        onPress={() => onChange({ ...filter, isUV: isUV ? undefined : true })}
      />

      {asking === "patient" && (
        <PatientChooser
          title="Whose images?"
          action={
            patientId && (
              <Button
                label="All patients"
                look="plain"
                onPress={() => apply(forPatient(filter, undefined))}
              />
            )
          }
          onChoose={({ id }) => apply(forPatient(filter, id))}
          onClose={close}
        />
      )}
      {asking === "lesion" && !patientId && (
        <PatientChooser
          title="Whose lesion?"
          onChoose={({ id }) => onChange(forPatient(filter, id))}
          onClose={close}
        />
      )}
      {asking === "lesion" && patientId && (
        <LesionChooser
          title="Which lesion?"
          patientId={patientId}
          chosenId={lesionId}
          action={
            lesionId && (
              <Button
                label="All lesions"
                look="plain"
                onPress={() => apply({ ...filter, lesionId: undefined })}
              />
            )
          }
          onChoose={({ id }) => apply({ ...filter, lesionId: id })}
          onClose={close}
        />
      )}
      {asking === "dates" && (
        <DateRangeDialog
          range={filter}
          onChoose={(range) => apply({ ...filter, ...range })}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flex: 1, flexDirection: "row", gap: space.tight + space.hair },
  shrinks: { flexShrink: 1, minWidth: 76, maxWidth: 240 },
});
