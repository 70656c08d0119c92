import { useWindowDimensions } from "react-native";
import { MAX_TEXT_SCALE } from "../theme/type";
import { clamp } from "./clamp";

/** How much a box that holds words must grow at the user's text size. */
export function useTextScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, MAX_TEXT_SCALE);
}
