// Writes the licences that the app shows under Settings, About & help.
import { writeFileSync } from "node:fs";
import { bundledPackages } from "./bundled-packages";
import { paragraphsOf } from "./licence-text";
import { OTHER_WORKS } from "./other-works";

const OUTPUT = "assets/licences.json";

const shipped = [...bundledPackages(), ...OTHER_WORKS].sort((a, b) =>
  a.name.localeCompare(b.name, "en", { ignorePunctuation: true }),
);
const paragraphs = [
  ...new Set(shipped.flatMap(({ text }) => paragraphsOf(text))),
];
const works = shipped.map(({ name, licence, text }) => ({
  name,
  licence,
  paragraphs: paragraphsOf(text).map((each) => paragraphs.indexOf(each)),
}));

// One entry a line keeps a change readable in review.
const lines = (entries: readonly unknown[]) =>
  `[\n${entries.map((entry) => JSON.stringify(entry)).join(",\n")}\n]`;

writeFileSync(
  OUTPUT,
  `{"works":${lines(works)},"paragraphs":${lines(paragraphs)}}\n`,
);
console.log(`${OUTPUT}: ${works.length} works`);
