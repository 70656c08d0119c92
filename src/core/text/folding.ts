const ACCENTS = /[\u0300-\u036f]/g;
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

// Letters that Unicode doesn't split into a base and an accent, and the
// punctuation that phone keyboards put in place of what was typed.
const PLAIN_FORMS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ð: "d",
  ħ: "h",
  ł: "l",
  þ: "th",
  ı: "i",
  ς: "σ",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
  "‐": "-",
  "–": "-",
  "—": "-",
};
const HAS_PLAIN_FORM = new RegExp(
  `[${Object.keys(PLAIN_FORMS).join("")}]`,
  "g",
);

/** Text as it is compared: without case, accents or stray spaces. */
export function fold(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTS, "")
    .replace(INVISIBLE, "")
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter] ?? letter)
    .replace(/\s+/g, " ")
    .trim();
}

/** A search matches text that holds every one of these, in any order. */
export function searchTerms(search: string): string[] {
  return fold(search).split(" ").filter(Boolean);
}

/** Sorts "P-2" before "P-10": each number is preceded by its length. */
export function naturalSortKey(text: string): string {
  return fold(text).replace(
    /0*(\d+)/g,
    (_, digits: string) => String(digits.length).padStart(3, "0") + digits,
  );
}
