import { useBackButton } from "../../../components/cover";
import { BackButton, Page } from "../../../components/page";
import { Panes } from "../../../components/panes";
import { CountTable } from "./count-table";
import { FileCard } from "./file-card";
import { ImportFileStep } from "./import-file-step";
import { ImportModeStep } from "./import-mode-step";
import { JobFooter } from "./job-footer";
import { Outcome } from "./outcome";
import { useImport } from "./use-import";

interface Props {
  /** Reads the whole file and reports on it, without importing. */
  readonly checkOnly?: boolean;
  readonly onClose: () => void;
  /** Called once the library has changed. */
  readonly onImported?: () => void;
}

/** It needs no navigator, so first launch and recovery can show it too. */
export function ImportFlow({ checkOnly = false, onClose, onImported }: Props) {
  const { phase, job, choose, open, start } = useImport(checkOnly, onImported);

  // The screen outlasts its work, so no import lands after the user has left.
  // Back stops it without asking, as a Replace could finish behind the question.
  function goBack() {
    if (!job.progress) onClose();
    else if (job.progress.step !== "saving") job.cancel();
  }
  useBackButton(goBack);

  function step() {
    if (phase.status === "choosing") {
      return (
        <ImportFileStep
          checkOnly={checkOnly}
          file={phase.file}
          job={job}
          onChoose={choose}
          onOpen={open}
        />
      );
    }
    const { file, opened, preview } = phase;
    const inFile = ["In file", preview.inFile] as const;
    const gains = [
      ["New", preview.gained.extra],
      ["Newer", preview.gained.newer],
    ] as const;
    const contents = (
      <>
        <FileCard
          name={file.name}
          size={file.size}
          createdAt={opened.manifest.createdAt}
        />
        <CountTable
          columns={phase.status === "done" ? [inFile] : [inFile, ...gains]}
        />
      </>
    );
    if (phase.status === "previewing") {
      return (
        <ImportModeStep
          contents={contents}
          preview={preview}
          partial={opened.manifest.scope === "partial"}
          job={job}
          onStart={(mode) => start(phase, mode)}
        />
      );
    }
    const { title, summary, findings } = phase.report;
    return (
      <Panes
        choices={contents}
        summary={
          <Outcome
            look="finished"
            title={title}
            message={summary}
            findings={findings}
          />
        }
        footer={
          <JobFooter
            job={job}
            actions={[{ label: "Done", look: "filled", onPress: onClose }]}
          />
        }
      />
    );
  }

  return (
    <Page
      title={checkOnly ? "Check an export" : "Import"}
      leading={<BackButton onPress={goBack} />}
    >
      {step()}
    </Page>
  );
}
