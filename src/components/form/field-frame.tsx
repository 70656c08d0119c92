import { use, useRef, type ReactNode } from "react";
import {
  StyleSheet,
  View,
  type FocusEvent,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { space } from "../../theme/metrics";
import { Text } from "../text";
import { useAnnouncement } from "../use-announcement";
import { FieldSight } from "./form-scroll";

export interface FieldFrameProps {
  readonly label: string;
  /** Follows the label: "Required". */
  readonly note?: string;
  readonly error?: string | null;
  readonly frameStyle?: StyleProp<ViewStyle>;
}

interface Props extends FieldFrameProps {
  readonly children: (focus: {
    onFocus(event: FocusEvent): void;
    onBlur(): void;
  }) => ReactNode;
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
  const message = useRef<View>(null);
  const sight = use(FieldSight);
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
        onFocus: ({ currentTarget }) =>
          sight.keep({ frame: frame.current, part: currentTarget }),
        onBlur: () => sight.keep(null),
      })}
      {error ? (
        <View
          ref={message}
          onLayout={() =>
            sight.show({ frame: frame.current, part: message.current })
          }
        >
          <Text role="alert" variant="label" color="danger">
            {error}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.tight },
  heading: { flexDirection: "row", flexWrap: "wrap", columnGap: space.small },
});
