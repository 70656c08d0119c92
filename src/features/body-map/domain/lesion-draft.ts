import type { Lesion, Site } from "../../../core/library/records";
import { siteName } from "../../../core/library/site-name";
import {
  labelProblem,
  lengthProblem,
  TEXT_LIMITS,
} from "../../../core/library/text-limits";
import { fold } from "../../../core/text/folding";
import { tidyLine } from "../../../core/text/tidying";
import { regionOf } from "./region-centres";
import { regionNamed, REGIONS } from "./regions";
import { markedSide, sidesNamedIn } from "./sides";
import { isSuggestedLabel, suggestLabel } from "./suggested-label";

interface LesionDraft {
  /** Where the marker is, under the name that it had when it was placed. */
  readonly site: Site | null;
  readonly name: string;
  readonly label: string;
}

type Labelled = Site & { readonly label: string };

interface DraftReading {
  /** Null while there is a problem. */
  readonly details: Labelled | null;
  readonly siteProblem: string | null;
  readonly labelProblem: string | null;
  readonly labelWarning: string | null;
}

export function toDraft(lesion?: Lesion): LesionDraft {
  if (!lesion) return { site: null, name: "", label: "" };
  const { siteX, siteY, siteZ, siteRegion, siteDetail, label } = lesion;
  const site = { siteX, siteY, siteZ, siteRegion, siteDetail };
  return { site, name: siteName(site), label };
}

/** The name and a suggested label follow the marker. A label of the user's own stays. */
export function withMarkerAt(
  draft: LesionDraft,
  site: Site,
  takenLabels: readonly string[],
): LesionDraft {
  const before = draft.site;
  const follows =
    fold(draft.label) === "" ||
    (before &&
      isSuggestedLabel(draft.label, before) &&
      !isSuggestedLabel(draft.label, site));
  const nudged = before && regionOf(before) === regionOf(site);
  return {
    site,
    name:
      nudged && !nameProblem(draft.name, site) ? draft.name : siteName(site),
    label: follows ? suggestLabel(site, takenLabels) : draft.label,
  };
}

function contradicts(text: string, site: Site): boolean {
  return sidesNamedIn(text).some((side) => side !== markedSide(site));
}

function whereMarked(site: Site): string {
  const side = markedSide(site);
  return `The marker is on the ${side ? `patient's ${side}` : "midline"}.`;
}

/** A name of the user's own never loses the marker's side. */
function withSide(name: string, site: Site): string {
  const side = regionOf(site).side && markedSide(site);
  const complete = !side || sidesNamedIn(name).length > 0 || regionNamed(name);
  // "Thenar" loses its capital; "PIP" keeps them.
  const lowered = name.replace(/^\p{Lu}(?=\p{Ll})/u, (capital) =>
    capital.toLowerCase(),
  );
  return complete ? lowered : `${side} ${lowered}`;
}

function nameProblem(name: string, site: Site): string | null {
  if (fold(name) === "") return "Enter the site's name.";
  if (contradicts(name, site))
    return `${whereMarked(site)} Move it, or change this name.`;
  return lengthProblem(withSide(name, site), TEXT_LIMITS.line);
}

function renamed(site: Site, typed: string): Site {
  const name = withSide(typed, site);
  const listed = regionNamed(name);
  const region = listed ?? REGIONS.find(({ coarse }) => coarse === fold(name));
  return {
    ...site,
    siteRegion: region?.coarse ?? site.siteRegion,
    siteDetail: listed?.fine ?? name,
  };
}

export function readDraft(draft: LesionDraft): DraftReading {
  const { site } = draft;
  if (!site) {
    return {
      details: null,
      siteProblem:
        "Mark the site first: tap the body, or choose from the list.",
      labelProblem: null,
      labelWarning: null,
    };
  }
  const name = tidyLine(draft.name);
  const label = tidyLine(draft.label);
  const corrected = name !== tidyLine(siteName(site));
  const problems = {
    siteProblem: corrected ? nameProblem(name, site) : null,
    labelProblem: labelProblem(label),
  };
  const valid = !problems.siteProblem && !problems.labelProblem;
  return {
    ...problems,
    details: valid
      ? { ...(corrected ? renamed(site, name) : site), label }
      : null,
    // A label may mean something else by "L" or "right", so it is only questioned.
    labelWarning: contradicts(label, site)
      ? `Check the label's side. ${whereMarked(site)}`
      : null,
  };
}
