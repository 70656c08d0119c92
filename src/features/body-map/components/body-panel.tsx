import type { StyleProp, ViewStyle } from "react-native";
import { Panel } from "../../../components/card";
import type { Site } from "../../../core/library/records";

interface Props {
  readonly marks: readonly Site[];
  readonly chosenId: string | null;
  readonly closeUp?: boolean;
  readonly onPlace?: (site: Site) => void;
  readonly style?: StyleProp<ViewStyle>;
}

export function BodyPanel({ style }: Props) {
  return <Panel style={style} />;
}
