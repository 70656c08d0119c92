import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { PhotoButton } from "../../../components/photo-button";
import { shifted } from "../../../components/zoom/pose";
import type { Comparison } from "./use-comparison";

/** Of the photo's width. Zooming in makes it finer. */
const NUDGE = 0.01;
const WAYS = [
  { label: "Shift left", icon: ArrowLeft, edge: "left", x: -1, y: 0 },
  { label: "Shift up", icon: ArrowUp, edge: "top", x: 0, y: -1 },
  { label: "Shift down", icon: ArrowDown, edge: "bottom", x: 0, y: 1 },
  { label: "Shift right", icon: ArrowRight, edge: "right", x: 1, y: 0 },
] as const;

export function ShiftButtons({ pose, framings }: Comparison) {
  return WAYS.map(({ x, y, ...button }) => (
    <PhotoButton
      key={button.edge}
      onPress={() => {
        const nudge = NUDGE / framings[0].get().scale;
        pose.set(shifted(pose.get(), { x: x * nudge, y: y * nudge }));
      }}
      {...button}
    />
  ));
}
