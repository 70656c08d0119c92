import { useLibraryQuery } from "../../../core/library/hooks/use-library-query";
import type { LibraryTotals } from "../../../core/library/library-store";
import { formatBytes, formatCount } from "../../../core/text/quantities";
import { bytesOf, countsOf } from "../domain/catalogue";
import { listCounts } from "../domain/findings";
import { estimateFileBytes } from "../domain/limits";
import { Topic } from "./topic";

const LABELS_SHOWN = 3;

function describe(totals: Parameters<typeof estimateFileBytes>[0]): string {
  return `${listCounts(totals)}, in one encrypted file of about ${formatBytes(estimateFileBytes(totals))}.`;
}

function Chosen({ patientIds }: { readonly patientIds: readonly string[] }) {
  const records = useLibraryQuery(
    (reader) => reader.readRecords(patientIds),
    [patientIds],
  ).value;
  if (!records) return null;
  const labels = records.patients.map(({ label }) => label).sort();
  const more = labels.splice(LABELS_SHOWN).length;
  return (
    <Topic
      title={labels.join(", ") + (more ? ` and ${formatCount(more)} more` : "")}
      message={describe({
        ...countsOf(records),
        imageBytes: bytesOf(records.images),
      })}
    />
  );
}

interface Props {
  readonly totals: LibraryTotals;
  readonly patientIds: readonly string[] | undefined;
}

export function ExportContents({ totals, patientIds }: Props) {
  if (!patientIds) {
    return <Topic title="The whole library" message={describe(totals)} />;
  }
  return patientIds.length > 0 ? (
    <Chosen patientIds={patientIds} />
  ) : (
    <Topic
      title="No patients chosen"
      message="Tap Chosen patients, and tick at least one."
    />
  );
}
