import FolderOpen from "lucide-react-native/icons/folder-open";
import { useState } from "react";
import { Button } from "../../../components/button";
import { Panes } from "../../../components/panes";
import type { PickedFile } from "../../../core/device/picker";
import { FileCard } from "./file-card";
import { JobFooter } from "./job-footer";
import { PasswordField } from "./password-field";
import { Topic } from "./topic";
import type { JobState } from "./use-job";

const IMPORTING = {
  title: "Restore or combine libraries",
  message:
    "You'll see what the file holds, then choose to merge it with this phone's library or to replace the library with it. Nothing changes until the whole file has been read.",
};

const CHECKING = {
  title: "Make sure that a backup works",
  message:
    "Macule reads the whole file and checks every image in it. Nothing is imported, and the file isn't changed.",
};

interface Props {
  readonly checkOnly: boolean;
  readonly file: PickedFile | null;
  readonly job: JobState;
  readonly onChoose: () => void;
  readonly onOpen: (file: PickedFile, password: string) => void;
}

export function ImportFileStep({
  checkOnly,
  file,
  job,
  onChoose,
  onOpen,
}: Props) {
  const [password, setPassword] = useState("");
  const [shown, setShown] = useState(false);
  const busy = job.progress !== null;
  const ready = file !== null && password !== "";
  const open = () => ready && onOpen(file, password);

  return (
    <Panes
      choices={
        <>
          {file ? (
            <FileCard name={file.name} size={file.size} />
          ) : (
            <Topic
              title="Export file"
              message="Its name ends in .skx. It can be on this phone, on a drive or in another app's storage."
            />
          )}
          <Button
            label="Choose file"
            look={file ? "outlined" : "filled"}
            icon={FolderOpen}
            disabled={busy}
            onPress={onChoose}
          />
          {file && (
            <PasswordField
              label="Password"
              note="The one it was exported with"
              value={password}
              job={job}
              returnKeyType="go"
              shown={shown}
              onShow={setShown}
              onChangeText={setPassword}
              onSubmitEditing={open}
            />
          )}
        </>
      }
      summary={<Topic {...(checkOnly ? CHECKING : IMPORTING)} />}
      footer={
        <JobFooter
          job={job}
          actions={[
            {
              label: "Continue",
              look: "filled",
              disabled: !ready,
              onPress: open,
            },
          ]}
        />
      }
    />
  );
}
