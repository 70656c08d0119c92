import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactNode } from "react";
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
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

interface FullPhotoProps {
  readonly photo: PhotoRef;
  readonly label: string;
  readonly style?: StyleProp<ViewStyle>;
}

/** The whole photo at full resolution, fitted inside its box. */
export function FullPhoto({ photo, label, style }: FullPhotoProps) {
  const picture = useOriginal(photo);
  return (
    <View style={[styles.full, style]}>
      {picture.status === "ready" && (
        <Image
          key={photo.filePath}
          source={{ uri: picture.uri }}
          accessible
          aria-label={label}
          resizeMode="contain"
          // Android would otherwise decode it at the view's size, and blur it when zoomed.
          resizeMethod="none"
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
      {picture.status === "damaged" && (
        <Damaged advice="This image can't be read. Merging an export that holds it restores it." />
      )}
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
  advice: { margin: space.small, textAlign: "center" },
  uv: { position: "absolute", top: space.tight, left: space.tight },
});
