import type { StyleProp, ViewStyle } from "react-native";
import type { Lesion } from "../../../core/library/records";
import { BodyPanel } from "./body-panel";

interface Props {
  readonly lesions: readonly Lesion[];
  /** Highlighted. The body turns to it, unless it was chosen by a tap on its marker. */
  readonly chosenId: string | null;
  readonly onChoose?: (lesionId: string) => void;
  /** For a box too small for the Front, Back, Left and Right buttons. */
  readonly small?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** A patient's lesions on the body. */
export function BodyMap({ lesions, ...props }: Props) {
  return (
    <BodyPanel
      marks={lesions}
      // With no other lesion to choose, the rest of the body need not show.
      closeUp={props.small && !props.onChoose}
      instead="Everything else works without it."
      {...props}
    />
  );
}
