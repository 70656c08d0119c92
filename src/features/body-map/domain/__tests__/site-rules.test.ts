import fc from "fast-check";
import { aLesion } from "../../../../../test/builders";
import { inExaminationOrder } from "../examination-order";
import { readDraft, toDraft, withMarkerAt } from "../lesion-draft";
import { centreOf } from "../region-centres";
import { regionNamed, REGIONS } from "../regions";
import { markedSide, sidesNamedIn } from "../sides";
import { searchRegions } from "../site-search";

const at = (name) => centreOf(regionNamed(name));
const marked = (name, draft = toDraft(), taken = []) =>
  withMarkerAt(draft, at(name), taken);
const corrected = (site, name) => readDraft({ ...marked(site), name });

describe("searching sites", () => {
  const found = (search) => searchRegions(search).map(({ fine }) => fine);

  test.each([
    "left forearm",
    "  LEFT   Forearm ",
    "forearm, left",
    "L forearm",
    "lt. fôrearm",
  ])("finds both sides of the forearm for %j", (search) => {
    expect(found(search)).toEqual([
      "left volar forearm",
      "left dorsal forearm",
    ]);
  });

  test("puts a region first under its fine name, and under its coarse name", () => {
    for (const { fine, coarse } of REGIONS) {
      expect(found(fine)[0]).toBe(fine);
      expect(searchRegions(coarse)[0].coarse).toBe(coarse);
    }
  });

  test.each([
    ["ear", "left pinna"],
    ["right armpit", "right axilla"],
    ["left forehead", "forehead"],
    ["right toes", "right great toe"],
  ])("answers %j with the %s first", (search, name) => {
    expect(found(search)[0]).toBe(name);
  });

  test("lists everything for no search, and nothing for nonsense", () => {
    expect(found(" ")).toHaveLength(130);
    expect(found("left [*")).toEqual([]);
  });
});

describe("the suggested label", () => {
  test("counts on from the patient's own labels", () => {
    expect(
      marked("left volar forearm", toDraft(), ["forearm  2", "Back 7"]).label,
    ).toBe("Forearm 3");
  });

  test("follows the site until the user types their own", () => {
    const draft = marked("right cheek", marked("left calf"));
    expect(draft.label).toBe("Cheek 1");
    expect(marked("nose", { ...draft, label: "Dark mole" }).label).toBe(
      "Dark mole",
    );
  });

  test("keeps a saved lesion's count while it stays on the same part", () => {
    const draft = toDraft(aLesion({ id: "p" }, { label: "Forearm 1" }));
    expect(marked("left dorsal forearm", draft, ["Forearm 2"]).label).toBe(
      "Forearm 1",
    );
  });
});

describe("a corrected name", () => {
  test.each([
    ["Thenar eminence", "left hand", "left thenar eminence"],
    ["MCP crease", "left hand", "left MCP crease"],
    [" Left  Volar wrist", "left wrist", "left volar wrist"],
    ["wrist", "left wrist", "left wrist"],
    ["母指球", "left hand", "left 母指球"],
  ])(
    "%j keeps the marker's side and place",
    (typed, siteRegion, siteDetail) => {
      expect(corrected("left palm", typed).details).toEqual({
        ...at("left palm"),
        siteRegion,
        siteDetail,
        label: "Palm 1",
      });
    },
  );

  test.each(["Right palm", "palm (R)", "RT. palm", "left or right palm"])(
    "%j is refused on the left",
    (typed) => {
      expect(corrected("left palm", typed)).toMatchObject({
        details: null,
        siteProblem:
          "The marker is on the patient's left. Move it, or change this name.",
      });
    },
  );

  test("is never saved with a side that its marker isn't on", () => {
    const region = fc.constantFrom(...REGIONS);
    fc.assert(
      fc.property(
        region,
        region,
        fc.constantFrom("fine", "coarse", "part"),
        (site, other, level) => {
          const { details } = corrected(site.fine, other[level].toUpperCase());
          fc.pre(details !== null);
          const sides = sidesNamedIn(
            `${details.siteRegion} ${details.siteDetail}`,
          );
          expect(sides.filter((side) => side !== markedSide(details))).toEqual(
            [],
          );
        },
      ),
    );
  });

  test("survives a nudge of the marker, but not a move to another region or side", () => {
    const draft = { ...marked("left palm"), name: "Left thenar" };
    expect(marked("left palm", draft).name).toBe("Left thenar");
    expect(marked("right palm", draft).name).toBe("Right palm");
    const brow = {
      site: { ...at("forehead"), siteX: 0.02 },
      name: "Left brow",
      label: "A",
    };
    expect(
      withMarkerAt(brow, { ...at("forehead"), siteX: -0.02 }, []).name,
    ).toBe("Forehead");
  });
});

test("a draft needs a site, a name and a label within the limits", () => {
  const draft = marked("nose");
  const long = "x".repeat(201);
  expect(readDraft(toDraft()).siteProblem).toMatch(/^Mark the site first/);
  expect(readDraft({ ...draft, name: " " }).siteProblem).toBe(
    "Enter the site's name.",
  );
  expect(readDraft({ ...draft, name: long }).siteProblem).toMatch(
    /200 characters or fewer/,
  );
  expect(readDraft({ ...draft, label: " " })).toMatchObject({
    details: null,
    labelProblem: "Enter a label.",
  });
  expect(readDraft({ ...draft, label: long }).labelProblem).toMatch(
    /200 characters or fewer/,
  );
});

test("a label that names the other side is questioned", () => {
  const warning = (label) =>
    readDraft({ ...marked("left calf"), label }).labelWarning;
  expect(warning("Right calf mole")).toMatch(/patient's left/);
  expect(warning("Bright mole R2")).toBeNull();
});

test("an examination goes down the front, then down the back, whatever the sites are called", () => {
  const order = [
    at("right cheek"),
    { ...at("left upper chest"), siteDetail: "left back of the collarbone" },
    at("left volar forearm"),
    at("right shin"),
    at("posterior neck"),
    { ...at("right upper back"), siteDetail: "right scapula" },
    { ...at("left lower back"), siteRegion: "Rücken", siteDetail: null },
    at("left calf"),
  ];
  fc.assert(
    fc.property(
      fc.shuffledSubarray(order, { minLength: order.length }),
      (lesions) => {
        expect(inExaminationOrder(Object.freeze(lesions))).toEqual(order);
      },
    ),
    { numRuns: 20 },
  );
});
