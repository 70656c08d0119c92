import { useRef, useState } from "react";
import type { TextInput } from "react-native";
import { Banner } from "../../../components/banner";
import { Panes } from "../../../components/panes";
import { Text } from "../../../components/text";
import type { LibraryTotals } from "../../../core/library/library-store";
import type { ExportOrder } from "../data/export-library";
import { passwordProblems, SHORTEST_PASSWORD } from "../domain/new-password";
import { ExportContents } from "./export-contents";
import { JobFooter } from "./job-footer";
import { PasswordField } from "./password-field";
import { ScopeChoice } from "./scope-choice";
import type { JobState } from "./use-job";

/** An iPhone's usual keyboard curls quotes while a password is shown, but not while it is hidden. */
const STRAIGHT_PUNCTUATION = "ascii-capable";

interface Props {
  readonly totals: LibraryTotals;
  readonly job: JobState;
  readonly onCreate: (order: ExportOrder) => void;
  readonly onToFolder: (order: ExportOrder) => void;
}

export function ExportForm({ totals, job, onCreate, onToFolder }: Props) {
  const [patientIds, setPatientIds] = useState<readonly string[]>();
  const [password, setPassword] = useState("");
  const [confirmation, setConfirmation] = useState("");
  const [shown, setShown] = useState(false);
  const [tried, setTried] = useState(false);
  const second = useRef<TextInput>(null);
  const problems = passwordProblems({ password, confirmation });
  const errors = tried ? problems : null;
  const busy = job.progress !== null;
  const nobodyChosen = patientIds?.length === 0;

  const submitTo = (start: (order: ExportOrder) => void) => () => {
    setTried(true);
    if (!problems) start({ password, patientIds });
  };

  return (
    <Panes
      choices={
        <>
          <PasswordField
            label="Password"
            note={`${SHORTEST_PASSWORD} characters or more`}
            value={password}
            error={errors?.password}
            job={job}
            keyboardType={STRAIGHT_PUNCTUATION}
            returnKeyType="next"
            submitBehavior="submit"
            shown={shown}
            onShow={setShown}
            onChangeText={setPassword}
            onSubmitEditing={() => second.current?.focus()}
          />
          <PasswordField
            ref={second}
            label="Confirm password"
            value={confirmation}
            error={errors?.confirmation}
            job={job}
            keyboardType={STRAIGHT_PUNCTUATION}
            returnKeyType="done"
            shown={shown}
            onChangeText={setConfirmation}
          />
          <ScopeChoice
            patientIds={patientIds}
            disabled={busy}
            onChange={setPatientIds}
          />
        </>
      }
      summary={
        <>
          <Banner
            look="warning"
            message="The password can't be recovered, and the file can't be opened without it."
          />
          <ExportContents totals={totals} patientIds={patientIds} />
          <Text color="second">
            A copy left on this phone is no backup. Share the file to another
            device, or export it straight to a drive.
          </Text>
        </>
      }
      footer={
        <JobFooter
          job={job}
          actions={[
            {
              label: "Export to folder",
              disabled: nobodyChosen,
              onPress: submitTo(onToFolder),
            },
            {
              label: "Create export",
              look: "filled",
              disabled: nobodyChosen,
              onPress: submitTo(onCreate),
            },
          ]}
        />
      }
    />
  );
}
