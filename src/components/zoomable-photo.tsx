import { useSharedValue } from "react-native-reanimated";
import { WHOLE } from "./zoom/framing";
import { PhotoStage, type PhotoStageProps } from "./zoom/photo-stage";

type Props = Pick<PhotoStageProps, "photo" | "label" | "style" | "onSwipe">;

function OwnStage(props: Props) {
  return <PhotoStage framing={useSharedValue(WHOLE)} {...props} />;
}

/** A photo, saved or not, to pinch and pan. Each new photo starts whole. */
export function ZoomablePhoto(props: Props) {
  return <OwnStage key={props.photo.filePath} {...props} />;
}
