/** The body model: clay, which is no one's skin, under daylight. The same on every screen. */
export const bodyColors = {
  clay: "#D9C0AE",
  fold: "#7C5748",
  sheen: "#242424",
  eye: "#CDBBAE",
  sky: "#FFFFFF",
  floor: "#D8CCC6",
  keyLight: "#FFFAF2",
  fillLight: "#DCEBFF",
};
