import { use, useRef, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { space } from "../../theme/metrics";
import { Text } from "../text";
import { useAnnouncement } from "../use-announcement";
import { FocusReport } from "./form-scroll";

export interface FieldFrameProps {
  readonly label: string;
  /** Follows the label: "Required". */
  readonly note?: string;
  readonly error?: string | null;
  readonly frameStyle?: StyleProp<ViewStyle>;
}

interface Props extends FieldFrameProps {
  readonly children: (focus: { onFocus(): void; onBlur(): void }) => ReactNode;
}

/** A label above one or more inputs, and their error below. */
export function FieldFrame({
  label,
  note,
  error,
  frameStyle,
  children,
}: Props) {
  const frame = useRef<View>(null);
  const report = use(FocusReport);
  useAnnouncement(error);
  return (
    <View ref={frame} collapsable={false} style={[styles.frame, frameStyle]}>
      <View style={styles.heading}>
        <Text variant="label" color="second">
          {label}
        </Text>
        {note !== undefined && (
          <Text variant="caption" color="muted">
            {note}
          </Text>
        )}
      </View>
      {children({
        onFocus: () => report(frame.current),
        onBlur: () => report(null),
      })}
      {error ? (
        <Text role="alert" variant="label" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.tight },
  heading: { flexDirection: "row", gap: space.small },
});
