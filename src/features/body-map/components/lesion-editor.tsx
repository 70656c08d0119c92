import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { useBackButton } from "../../../components/cover";
import { Loaded } from "../../../components/loaded";
import { BackButton, Page } from "../../../components/page";
import { existing } from "../../../core/library/edit";
import { useLibraryQuery } from "../../../core/library/hooks/use-library-query";
import type { Lesion, Site } from "../../../core/library/records";
import { dotted } from "../../../core/text/dotted";
import { space } from "../../../theme/metrics";
import { withMarkerAt } from "../domain/lesion-draft";
import { BodyPanel } from "./body-panel";
import { LesionFields } from "./lesion-fields";
import { SiteChooser } from "./site-chooser";
import {
  useLesionEditing,
  type LesionEditing,
  type LesionEditorProps,
} from "./use-lesion-editing";

const DRAFT_ID = "draft";

interface PanesProps {
  readonly editing: LesionEditing;
  /** The number that the edited lesion has, or will get. */
  readonly number: number;
  readonly lesions: readonly Lesion[];
}

function Panes({ editing, ...chart }: PanesProps) {
  // Held as they were on opening, or the saved lesion would show up beside its draft.
  const [{ number, lesions }] = useState(chart);
  const [listing, setListing] = useState(false);
  const { draft, setDraft } = editing;
  const others = useMemo(
    () => lesions.filter((other) => other.number !== number),
    [lesions, number],
  );
  const marks = useMemo(
    () => [
      ...others.filter(({ archived }) => !archived),
      ...(draft.site ? [{ ...draft.site, id: DRAFT_ID, number }] : []),
    ],
    [others, draft.site, number],
  );

  function place(site: Site) {
    const labels = others.map(({ label }) => label);
    setDraft((before) => withMarkerAt(before, site, labels));
  }

  return (
    <View style={styles.panes}>
      <BodyPanel
        marks={marks}
        chosenId={DRAFT_ID}
        closeUp
        onPlace={place}
        instead="Choose the site from the list instead."
        style={styles.body}
      />
      <View style={styles.fields}>
        <LesionFields editing={editing} onOpenList={() => setListing(true)} />
      </View>
      {listing && (
        <SiteChooser onChoose={place} onClose={() => setListing(false)} />
      )}
    </View>
  );
}

/** Marks a lesion's site and labels it. A whole screen that needs no navigator. */
export function LesionEditor(props: LesionEditorProps) {
  const { patientId, lesion } = props;
  const editing = useLesionEditing(props);
  const chart = useLibraryQuery(
    async (records) => ({
      patient: existing(await records.getPatient(patientId), "patient"),
      lesions: await records.listLesions(patientId),
    }),
    [patientId],
  );
  useBackButton(editing.leave);

  return (
    <Page
      title={lesion ? "Edit lesion" : "New lesion"}
      subtitle={
        dotted(chart.value?.patient.label, chart.value?.patient.name) || " "
      }
      leading={<BackButton onPress={editing.leave} />}
      actions={<Button label="Save" look="filled" onPress={editing.save} />}
    >
      <Loaded query={chart}>
        {({ patient, lesions }) => (
          <Panes
            editing={editing}
            number={lesion?.number ?? patient.lastLesionNumber + 1}
            lesions={lesions}
          />
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  panes: {
    flex: 1,
    flexDirection: "row",
    gap: space.gutter,
    marginTop: space.tight,
    marginBottom: space.small,
  },
  body: { flex: 4 },
  fields: { flex: 3 },
});
