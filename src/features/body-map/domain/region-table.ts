export interface RegionFacts {
  /** The coarse name, without its side. */
  readonly part: string;
  /** What a suggested label calls it, where that isn't `part`. */
  readonly noun?: string;
  readonly midline?: boolean;
  /** Examined with the patient turned away. */
  readonly behind?: boolean;
  /** Other words that a search finds it by. */
  readonly also?: string;
}

const midline = true;
const behind = true;

/** By fine name. The asset numbers regions in this order: rebuild it after a change. */
// prettier-ignore
export const REGION_TABLE = {
  "frontal scalp": { part: "scalp", midline, also: "head hairline" },
  "vertex of scalp": { part: "scalp", midline, also: "head crown" },
  "occipital scalp": { part: "scalp", midline, behind, also: "head occiput" },
  "parietal scalp": { part: "scalp", also: "head" },
  "temporal scalp": { part: "scalp", also: "head" },
  forehead: { part: "face", noun: "forehead", midline, also: "glabella" },
  temple: { part: "face", noun: "temple" },
  "periorbital area": { part: "face", noun: "eye area", also: "eyelid eyebrow" },
  nose: { part: "face", noun: "nose", midline, also: "nasal" },
  cheek: { part: "face", noun: "cheek", also: "malar preauricular" },
  "upper lip": { part: "face", noun: "lip", midline, also: "mouth" },
  "lower lip": { part: "face", noun: "lip", midline, also: "mouth" },
  chin: { part: "face", noun: "chin", midline },
  jawline: { part: "face", noun: "jaw", also: "mandible" },
  pinna: { part: "ear", also: "helix earlobe" },
  "postauricular area": { part: "ear", behind },
  "anterior neck": { part: "neck", midline, also: "throat" },
  "lateral neck": { part: "neck" },
  "posterior neck": { part: "neck", midline, behind, also: "nape" },
  "upper chest": { part: "chest", also: "clavicle collarbone sternum" },
  breast: { part: "chest", noun: "breast", also: "nipple pectoral" },
  "lateral chest": { part: "chest", also: "ribs" },
  axilla: { part: "axilla", also: "armpit underarm" },
  "upper abdomen": { part: "abdomen", also: "belly epigastrium" },
  "lower abdomen": { part: "abdomen", also: "belly navel umbilicus" },
  flank: { part: "abdomen", noun: "flank", also: "waist" },
  "upper back": { part: "back", behind, also: "scapula" },
  "mid back": { part: "back", behind, also: "middle" },
  "lower back": { part: "back", behind, also: "lumbar sacrum" },
  "anterior shoulder": { part: "shoulder", also: "deltoid" },
  "posterior shoulder": { part: "shoulder", behind, also: "deltoid" },
  "anterior upper arm": { part: "upper arm", also: "biceps" },
  "lateral upper arm": { part: "upper arm", also: "outer" },
  "medial upper arm": { part: "upper arm", also: "inner" },
  "posterior upper arm": { part: "upper arm", behind, also: "triceps" },
  "antecubital fossa": { part: "elbow" },
  "posterior elbow": { part: "elbow", behind, also: "olecranon" },
  "volar forearm": { part: "forearm", also: "inner flexor anterior" },
  "dorsal forearm": { part: "forearm", behind, also: "outer extensor posterior" },
  "volar wrist": { part: "wrist", also: "inner" },
  "dorsal wrist": { part: "wrist", behind, also: "outer" },
  palm: { part: "hand", noun: "palm", also: "palmar" },
  "dorsum of hand": { part: "hand", also: "dorsal knuckles" },
  thumb: { part: "hand", noun: "thumb", also: "thumbnail" },
  "index finger": { part: "hand", noun: "finger", also: "fingernail" },
  "middle finger": { part: "hand", noun: "finger", also: "fingernail" },
  "ring finger": { part: "hand", noun: "finger", also: "fingernail" },
  "little finger": { part: "hand", noun: "finger", also: "fingernail" },
  groin: { part: "groin", also: "inguinal" },
  "genital area": { part: "anogenital area", noun: "genital", midline, also: "pubic" },
  "perineum and perianal area": { part: "anogenital area", noun: "perineum", midline, behind },
  hip: { part: "hip" },
  buttock: { part: "buttock", behind, also: "gluteal" },
  "anterior thigh": { part: "thigh", also: "upper leg" },
  "lateral thigh": { part: "thigh", also: "outer upper leg" },
  "medial thigh": { part: "thigh", also: "inner upper leg" },
  "posterior thigh": { part: "thigh", behind, also: "upper leg" },
  "anterior knee": { part: "knee", also: "kneecap patella" },
  "popliteal fossa": { part: "knee", behind },
  shin: { part: "lower leg", noun: "shin", also: "pretibial" },
  calf: { part: "lower leg", noun: "calf", behind },
  "lateral ankle": { part: "ankle", also: "outer malleolus" },
  "medial ankle": { part: "ankle", also: "inner malleolus" },
  "dorsum of foot": { part: "foot", also: "dorsal instep" },
  heel: { part: "foot", noun: "heel", behind },
  sole: { part: "foot", noun: "sole", behind, also: "plantar" },
  "great toe": { part: "foot", noun: "toe", also: "big hallux toenail" },
  "second toe": { part: "foot", noun: "toe", also: "toenail" },
  "third toe": { part: "foot", noun: "toe", also: "toenail" },
  "fourth toe": { part: "foot", noun: "toe", also: "toenail" },
  "fifth toe": { part: "foot", noun: "toe", also: "little toenail" },
} satisfies Record<string, RegionFacts>;

export type RegionKey = keyof typeof REGION_TABLE;
