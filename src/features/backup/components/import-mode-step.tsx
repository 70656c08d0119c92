import type { ReactNode } from "react";
import { Panes } from "../../../components/panes";
import { Text } from "../../../components/text";
import type { ImportPreview } from "../domain/import-preview";
import type { ImportMode } from "../domain/plan-import";
import { FindingList } from "./finding-list";
import { JobFooter } from "./job-footer";
import { Topic } from "./topic";
import type { JobState } from "./use-job";

interface Props {
  /** What the file is, and what it holds. */
  readonly contents: ReactNode;
  readonly preview: ImportPreview;
  readonly partial: boolean;
  readonly job: JobState;
  readonly onStart: (mode: ImportMode) => void;
}

function describeReplace(partial: boolean, libraryIsEmpty: boolean): string {
  if (partial)
    return "This export holds chosen patients, so it can only be merged.";
  return libraryIsEmpty
    ? "This phone's library is empty, so it comes to the same as Merge."
    : "Makes the library a copy of the export, and deletes what the export doesn't hold.";
}

export function ImportModeStep({
  contents,
  preview,
  partial,
  job,
  onStart,
}: Props) {
  const libraryIsEmpty = preview.replaceWarning === null;
  return (
    <Panes
      choices={
        <>
          {contents}
          <Text variant="caption" color="muted">
            New records aren't on this phone. Newer ones were changed after this
            phone's version.
          </Text>
        </>
      }
      summary={
        <>
          <Topic
            title="Merge"
            message="Adds what is new, keeps the newer version of each record, and deletes nothing."
          />
          <FindingList findings={preview.findings} />
          <Topic
            title="Replace"
            message={describeReplace(partial, libraryIsEmpty)}
          />
        </>
      }
      footer={
        <JobFooter
          job={job}
          actions={[
            {
              label: "Replace",
              look: libraryIsEmpty ? "outlined" : "danger",
              disabled: partial,
              onPress: () => onStart("replace"),
            },
            { label: "Merge", look: "filled", onPress: () => onStart("merge") },
          ]}
        />
      }
    />
  );
}
