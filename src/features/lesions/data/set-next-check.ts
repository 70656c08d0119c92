import { existing } from "../../../core/library/edit";
import { revised } from "../../../core/library/edits/stamps";
import type { Library } from "../../../core/library/library";
import type { Day } from "../../../core/time/timestamps";

/** For all of these lesions, or none. */
export function setNextCheck(
  library: Library,
  lesionIds: readonly string[],
  nextCheckOn: Day | null,
): Promise<void> {
  return library.edit(async (records) => {
    const found = await Promise.all(
      lesionIds.map((id) => records.getLesion(id)),
    );
    return {
      lesions: found.map((lesion) =>
        revised(library, existing(lesion, "lesion"), { nextCheckOn }),
      ),
    };
  });
}
