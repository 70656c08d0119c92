import { paragraphs, works } from "../../../assets/licences.json";
import { dependencies } from "../../../package.json";

test("the app's licences cover every dependency (npm run build:licences)", () => {
  const listed = works.map(({ name }) => name);
  const missing = Object.entries(dependencies).filter(
    ([name, version]) => !version.startsWith("file:") && !listed.includes(name),
  );
  expect(missing).toEqual([]);
});

test("each work that needs one has its copyright line and its terms", () => {
  const lacking = works.filter((work) => {
    const text = work.paragraphs.map((index) => paragraphs[index]).join(" ");
    const isWhole = /copyright/i.test(text) && /AS IS/.test(text);
    return work.licence !== "CC0-1.0" && !isWhole;
  });
  expect(lacking).toEqual([]);
});
