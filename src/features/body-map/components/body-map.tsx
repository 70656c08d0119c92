import { View, type StyleProp, type ViewStyle } from "react-native";
import type { Lesion } from "../../../core/library/records";

interface Props {
  readonly lesions: readonly Lesion[];
  /** Highlighted. The body turns to it, unless it was chosen by a tap on its marker. */
  readonly chosenId: string | null;
  readonly onChoose?: (lesionId: string) => void;
  /** For a box too small for the Front, Back, Left and Right buttons. */
  readonly small?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function BodyMap({ style }: Props) {
  return <View style={style} />;
}
