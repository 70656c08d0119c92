import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useConfirm } from "../../../components/overlay/use-confirm";
import { useAction } from "../../../components/use-action";
import {
  DISCARD_CHANGES,
  useLeaveGuard,
} from "../../../components/use-leave-guard";
import {
  addPatient,
  editPatient,
  erasePatient,
} from "../../../core/library/edits/patient-edits";
import { useLibrary } from "../../../core/library/hooks/use-library";
import type { PatientSummary } from "../../../core/library/library-store";
import type { PatientDetails } from "../../../core/library/records";
import { countOf } from "../../../core/text/quantities";
import { useToday } from "../../../core/time/use-today";
import {
  namesakeWarning,
  readPatientForm,
  toPatientForm,
  type PatientForm,
} from "../domain/patient-form";

export function usePatientEditing(saved: PatientSummary | null) {
  const library = useLibrary();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { run, busy } = useAction();
  const [form, setForm] = useState(() => toPatientForm(saved));
  const [submitted, setSubmitted] = useState(false);
  const { details, problems } = readPatientForm(form, useToday());
  const changed = JSON.stringify(form) !== JSON.stringify(toPatientForm(saved));
  const allowLeaving = useLeaveGuard(changed ? DISCARD_CHANGES : null, {
    busy,
  });

  async function store(valid: PatientDetails) {
    const namesakes = await library.records.findNamesakes(
      valid.label,
      valid.recordNumber,
    );
    const message = namesakeWarning(valid, saved, namesakes);
    if (
      message &&
      !(await confirm({
        title: "Already in use",
        message,
        action: "Save anyway",
        cancel: "Keep editing",
      }))
    ) {
      return;
    }
    if (saved) await editPatient(library, saved.id, valid);
    const next = saved
      ? StackActions.pop()
      : StackActions.replace("PatientDetail", {
          patientId: await addPatient(library, valid),
        });
    allowLeaving();
    navigation.dispatch(next);
  }

  async function erase({ id, label, lesionCount, imageCount }: PatientSummary) {
    const loss =
      lesionCount === 0
        ? "This patient has no lesions or images."
        : `${countOf(lesionCount, "lesion")} and ${countOf(imageCount, "image")} will be deleted with this patient.`;
    const confirmed = await confirm({
      title: `Delete ${label}?`,
      message: `${loss} This can't be undone.`,
      action: "Delete",
      destructive: true,
    });
    if (
      confirmed &&
      (await run("Couldn't delete the patient", () =>
        erasePatient(library, id),
      ))
    ) {
      allowLeaving();
      navigation.dispatch(StackActions.popToTop());
    }
  }

  return {
    form,
    problems: submitted ? problems : undefined,
    change: (changes: Partial<PatientForm>) =>
      setForm((before) => ({ ...before, ...changes })),
    erase,
    save() {
      Keyboard.dismiss();
      setSubmitted(true);
      if (details) void run("Couldn't save the patient", () => store(details));
    },
  };
}
