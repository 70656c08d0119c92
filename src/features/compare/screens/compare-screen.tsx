import type { StaticScreenProps } from "@react-navigation/native";
import SkipBack from "lucide-react-native/icons/skip-back";
import SkipForward from "lucide-react-native/icons/skip-forward";
import { useState } from "react";
import { Button } from "../../../components/button";
import { Page } from "../../../components/page";
import { RecordPage } from "../../../components/record-page";
import { useLibraryQuery } from "../../../core/library/hooks/use-library-query";
import { CompareTools } from "../components/compare-tools";
import { ComparisonView } from "../components/comparison-view";
import { useComparison } from "../components/use-comparison";
import { readPair, type Pair } from "../data/read-pair";

interface Props {
  readonly pair: Pair;
  /** The pair's place, from 0, among those of a follow-up round. */
  readonly place: number;
  readonly count: number;
  readonly onGoTo: (place: number) => void;
}

function ComparePage({ pair, place, count, onGoTo }: Props) {
  const comparison = useComparison(pair);
  const [{ image: older }, { image: newer }] = pair;

  function goTo(next: number) {
    comparison.startOver();
    onGoTo(next);
  }

  return (
    <Page
      tone="dark"
      title={count > 1 ? `${place + 1} of ${count}` : "Compare"}
      subtitle={
        older.patientId === newer.patientId
          ? older.patientLabel
          : "Two patients"
      }
      actions={
        <>
          <CompareTools {...comparison} />
          {count > 1 && (
            <>
              <Button
                label="Previous lesion"
                icon={SkipBack}
                iconOnly
                disabled={place === 0}
                onPress={() => goTo(place - 1)}
              />
              <Button
                label="Next lesion"
                look="filled"
                icon={SkipForward}
                iconOnly
                disabled={place === count - 1}
                onPress={() => goTo(place + 1)}
              />
            </>
          )}
        </>
      }
    >
      <ComparisonView {...comparison} />
    </Page>
  );
}

export function CompareScreen({
  route,
}: StaticScreenProps<{ pairs: readonly (readonly [string, string])[] }>) {
  const { pairs } = route.params;
  const [place, goTo] = useState(0);
  const shown = useLibraryQuery(
    async (records) => {
      const pair = await readPair(records, pairs[place]);
      return pair && { pair, place };
    },
    [pairs, place],
    { keepPrevious: true },
  );
  return (
    <RecordPage title="Compare" tone="dark" query={shown}>
      {(props) => <ComparePage {...props} count={pairs.length} onGoTo={goTo} />}
    </RecordPage>
  );
}
