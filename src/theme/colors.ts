const light = {
  page: "#ECFEFF",
  card: "#FFFFFF",
  input: "#E8F1F6",
  selected: "#D7F5FA",
  control: "#FFFFFF",
  controlBorder: "#A5F3FC",
  cardBorder: "#A5F3FC",
  fieldBorder: "#5F8A98",
  main: "#164E63",
  second: "#35606F",
  muted: "#46707F",
  action: "#0E7490",
  onAction: "#FFFFFF",
  /** For marks only: white on it is too faint to read. */
  mark: "#0891B2",
  success: "#047857",
  successGround: "#E3F7EC",
  warning: "#92510A",
  warningGround: "#FDF0DC",
  danger: "#B91C1C",
  dangerGround: "#FEE2E2",
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  page: "#0A2029",
  card: "#132D38",
  input: "#1E3A46",
  selected: "#14485A",
  control: "rgba(255,255,255,0.08)",
  controlBorder: "rgba(255,255,255,0.4)",
  cardBorder: "rgba(255,255,255,0.16)",
  fieldBorder: "rgba(255,255,255,0.4)",
  main: "#FFFFFF",
  second: "#D3E4EA",
  muted: "#A9C2CB",
  action: "#22D3EE",
  onAction: "#0A2029",
  mark: "#22D3EE",
  success: "#6EE7B7",
  successGround: "#0B3B2E",
  warning: "#FCD34D",
  warningGround: "#3F2E0C",
  danger: "#FCA5A5",
  dangerGround: "#4A1717",
};

export const palettes = { light, dark };
export type Tone = keyof typeof palettes;

/** The same on every screen, and neutral, so that no tint sits next to skin. */
export const photoColors = {
  ground: "#111111",
  scrim: "rgba(17,17,17,0.72)",
  onPhoto: "#FFFFFF",
};

export const dialogScrim = "rgba(10,32,41,0.6)";
