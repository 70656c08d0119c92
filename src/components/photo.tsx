import ImageOff from "lucide-react-native/icons/image-off";
import { memo, useState, type ReactNode } from "react";
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import type { SizedPhoto } from "../core/library/drawable-photo";
import { useOriginal, useThumbnail } from "../core/library/hooks/use-pictures";
import type { PhotoRef } from "../core/library/records";
import { photoColors } from "../theme/colors";
import { corner, space } from "../theme/metrics";
import { ToneContext } from "../theme/tone";
import { Glyph } from "./glyph";
import { Tag } from "./tag";
import { Text } from "./text";

function Damaged({ advice }: { readonly advice?: string }) {
  return (
    <ToneContext value="dark">
      <View style={styles.damaged}>
        <Glyph icon={ImageOff} color="danger" />
        <Text variant="caption" color="danger" numberOfLines={1}>
          Damaged
        </Text>
        {advice !== undefined && (
          <Text color="second" style={styles.advice}>
            {advice}
          </Text>
        )}
      </View>
    </ToneContext>
  );
}

interface ThumbnailProps {
  readonly photo: PhotoRef;
  readonly isUV?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  /** Drawn over the photo. */
  readonly children?: ReactNode;
}

/** A small photo that fills its box. The control around it carries the name. */
export function Thumbnail({ photo, isUV, style, children }: ThumbnailProps) {
  const picture = useThumbnail(photo);
  return (
    <View style={[styles.thumbnail, style]}>
      {picture.status === "ready" && (
        <Image
          // A native view keeps its old picture until the new one is decoded.
          key={photo.filePath}
          source={{ uri: picture.uri }}
          resizeMethod="resize"
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
      {picture.status === "damaged" && <Damaged />}
      {children}
      {isUV && <Tag label="UV" look="filled" style={styles.uv} />}
    </View>
  );
}

interface FittedProps {
  readonly uri: string;
  readonly onDecoded?: (outcome: "shown" | "failed") => void;
}

// Memoised, so that megabytes of data URI aren't handled again at each render.
const Fitted = memo(function Fitted({ uri, onDecoded }: FittedProps) {
  return (
    <Image
      source={{ uri }}
      resizeMode="contain"
      // Android would otherwise decode it smaller, and blur it when zoomed.
      resizeMethod="none"
      fadeDuration={0}
      accessibilityIgnoresInvertColors
      onLoad={() => onDecoded?.("shown")}
      onError={() => onDecoded?.("failed")}
      style={StyleSheet.absoluteFill}
    />
  );
});

function FittedThumbnail({ photo }: { readonly photo: PhotoRef }) {
  const picture = useThumbnail(photo);
  return picture.status === "ready" && <Fitted uri={picture.uri} />;
}

interface FullPhotoProps {
  readonly photo: SizedPhoto;
  readonly label: string;
  readonly style?: StyleProp<ViewStyle>;
  /** Wraps the picture, to move it. A notice of damage stays where it is. */
  readonly place?: (picture: ReactNode) => ReactNode;
}

function Original({
  photo,
  label,
  place = (picture) => picture,
}: FullPhotoProps) {
  const picture = useOriginal(photo);
  const [decoded, setDecoded] = useState<"shown" | "failed">();
  if (picture.status === "damaged" || decoded === "failed") {
    return (
      <Damaged advice="This image can't be read. Merging an export that holds it restores it." />
    );
  }
  return place(
    <>
      {decoded !== "shown" && <FittedThumbnail photo={photo} />}
      {picture.status === "ready" && (
        <View accessible role="img" aria-label={label} style={styles.full}>
          <Fitted uri={picture.uri} onDecoded={setDecoded} />
        </View>
      )}
    </>,
  );
}

/** The whole photo at full resolution, fitted inside its box. Its thumbnail shows first. */
export function FullPhoto({ style, ...props }: FullPhotoProps) {
  return (
    <View style={[styles.full, style]}>
      <Original key={props.photo.filePath} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    borderRadius: corner.photo,
    backgroundColor: photoColors.ground,
    overflow: "hidden",
  },
  full: { flex: 1 },
  damaged: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
  },
  advice: { maxWidth: 260, margin: space.small, textAlign: "center" },
  uv: { position: "absolute", top: space.tight, left: space.tight },
});
