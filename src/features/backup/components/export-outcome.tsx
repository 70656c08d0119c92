import type { ReactNode } from "react";
import { Panes } from "../../../components/panes";
import { Text } from "../../../components/text";
import { CountTable } from "./count-table";
import { FileCard } from "./file-card";
import { Outcome, type OutcomeWords } from "./outcome";
import type { ExportResult } from "./use-export";

function describe(result: ExportResult): OutcomeWords {
  switch (result.status) {
    case "unshared":
      return {
        look: "to send",
        title: "Your export is ready",
        message:
          "Share it to a computer, a drive or your clinic's storage. A copy left on this phone is no backup.",
      };
    case "offered":
      return {
        look: "to send",
        title: "Did the file arrive?",
        message:
          "Macule can't tell. Look for it where you sent it, then confirm here, and its images will count as exported.",
      };
    case "arrived":
      return {
        look: "finished",
        title: "Export finished",
        message:
          "Its images now count as exported. Keep the password somewhere other than this phone.",
      };
    case "in folder":
      return {
        look: "finished",
        title: "Export finished",
        message: `It is in “${result.folderName}”. If that folder is on this phone, move the file off it: a copy left here is no backup.`,
      };
  }
}

interface Props {
  readonly result: ExportResult;
  readonly footer: ReactNode;
}

export function ExportOutcome({ result, footer }: Props) {
  const { name, byteSize, createdAt, counts, findings } = result.file;
  return (
    <Panes
      choices={
        <>
          <FileCard name={name} size={byteSize} createdAt={createdAt} />
          <CountTable columns={[["In file", counts]]} />
          <Text variant="caption" color="muted">
            The whole file was read back and checked.
          </Text>
        </>
      }
      summary={<Outcome {...describe(result)} findings={findings} />}
      footer={footer}
    />
  );
}
