import { searchTerms } from "../../../core/text/folding";
import { REGIONS, type Region } from "./regions";
import { sideMeantBy } from "./sides";

function wordsOf({ fine, part, also }: Region): string[] {
  return `${fine} ${part} ${also}`.split(" ");
}

/** From head to toe, after any region that the search names exactly. */
export function searchRegions(search: string): Region[] {
  const terms = searchTerms(search.replace(/[,.()-]/g, " ")).map(
    // A lone "l" is more likely the start of "lip" than a side.
    (term, _, all) => (all.length > 1 && sideMeantBy(term)) || term,
  );
  const matching = (
    holds: (word: string, term: string) => boolean,
    wanted = terms,
  ) =>
    REGIONS.filter((region) =>
      wanted.every((term) => wordsOf(region).some((word) => holds(word, term))),
    );
  const starts = (word: string, term: string) =>
    word.startsWith(term) || `${word}s` === term;

  const found = [
    // Starts of words come first, so that "ear" finds the ear before the forearm.
    ...matching(starts),
    ...matching((word, term) => word.includes(term)),
    // "left forehead" still finds the forehead, which has no sides.
    ...(terms.every(sideMeantBy)
      ? []
      : matching(
          starts,
          terms.filter((term) => !sideMeantBy(term)),
        ).filter(({ side }) => !side)),
  ];
  const name = terms.join(" ");
  const exact = found.filter(({ fine, coarse, part }) =>
    [fine, coarse, part].includes(name),
  );
  return [...new Set([...exact, ...found])];
}
