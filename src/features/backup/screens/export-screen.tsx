import { useNavigation } from "@react-navigation/native";
import Archive from "lucide-react-native/icons/archive";
import ShareIcon from "lucide-react-native/icons/share";
import { Loaded } from "../../../components/loaded";
import { Notice } from "../../../components/notice";
import { Page } from "../../../components/page";
import { useLibraryQuery } from "../../../core/library/hooks/use-library-query";
import { ExportForm } from "../components/export-form";
import { ExportOutcome } from "../components/export-outcome";
import { JobFooter, type Action } from "../components/job-footer";
import { useExport, type ExportResult } from "../components/use-export";

export function ExportScreen() {
  const { goBack } = useNavigation();
  const query = useLibraryQuery((records) => records.getTotals(), []);
  const { job, result, create, toFolder, share, confirmArrival } = useExport();

  function actionsFor({ status, scratch, file }: ExportResult): Action[] {
    if (!scratch) return [{ label: "Done", look: "filled", onPress: goBack }];
    const sharing = {
      label: "Share export",
      icon: ShareIcon,
      onPress: () => share(scratch, file),
    };
    return status === "unshared"
      ? [{ ...sharing, look: "filled" }]
      : [
          sharing,
          {
            label: "It arrived",
            look: "filled",
            onPress: () => confirmArrival(file),
          },
        ];
  }

  return (
    <Page title="Export">
      {result ? (
        <ExportOutcome
          result={result}
          footer={<JobFooter job={job} actions={actionsFor(result)} />}
        />
      ) : (
        <Loaded query={query}>
          {(totals) =>
            totals.patients > 0 ? (
              <ExportForm
                totals={totals}
                job={job}
                onCreate={create}
                onToFolder={toFolder}
              />
            ) : (
              <Notice
                icon={Archive}
                title="Nothing to export yet"
                message="Once you have added a patient, come back here to make a backup."
              />
            )
          }
        </Loaded>
      )}
    </Page>
  );
}
