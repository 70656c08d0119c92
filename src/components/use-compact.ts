import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COMPACT_WIDTH } from "../theme/metrics";

/** True on a phone too narrow for every action to show its label. */
export function useCompact(): boolean {
  const { left, right } = useSafeAreaInsets();
  return useWindowDimensions().width - left - right < COMPACT_WIDTH;
}
