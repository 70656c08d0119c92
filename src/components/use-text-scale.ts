import { useWindowDimensions } from "react-native";
import { MAX_TEXT_SCALE } from "../theme/type";

/** How much a box that holds words must grow at the user's text size. */
export function useTextScale(): number {
  return Math.min(Math.max(1, useWindowDimensions().fontScale), MAX_TEXT_SCALE);
}
