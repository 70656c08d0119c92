import { createContext, useCallback, useRef, type ReactNode } from "react";
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { space } from "../../theme/metrics";

/** A field reports itself here when it gains the focus, and null when it loses it. */
export const FocusReport = createContext<(field: View | null) => void>(
  () => {},
);

interface Props {
  readonly style?: StyleProp<ViewStyle>;
  readonly contentStyle?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** Scrolls, and keeps the focused field in sight when the keyboard takes its room. */
export function FormScroll({ style, contentStyle, children }: Props) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef<View>(null);
  const window = useRef({ top: 0, height: 0 });

  const reveal = useCallback((field: View | null) => {
    focused.current = field;
    if (!content.current) return;
    field?.measureLayout(content.current, (_x, y, _width, fieldHeight) => {
      const { top, height } = window.current;
      const nearest = Math.min(y, Math.max(top, y + fieldHeight - height));
      if (height > 0 && nearest !== top)
        scroller.current?.scrollTo({ y: nearest, animated: false });
    });
  }, []);

  return (
    <ScrollView
      ref={scroller}
      style={style}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => {
        window.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        window.current.height = nativeEvent.layout.height;
        reveal(focused.current);
      }}
    >
      <View
        ref={content}
        collapsable={false}
        style={[styles.content, contentStyle]}
      >
        <FocusReport value={reveal}>{children}</FocusReport>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: space.medium } });
