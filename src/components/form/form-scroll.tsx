import { createContext, useMemo, useRef, type ReactNode } from "react";
import {
  ScrollView,
  StyleSheet,
  View,
  type HostInstance,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { space } from "../../theme/metrics";

interface Field {
  /** Its label, inputs and error. */
  readonly frame: HostInstance | null;
  /** The part to show when there is no room for it all. */
  readonly part: HostInstance | null;
}

/** How a field asks to be seen: once, or for as long as it has the focus. */
export const FieldSight = createContext({
  show(_field: Field) {},
  keep(_field: Field | null) {},
});

interface Props {
  readonly style?: StyleProp<ViewStyle>;
  readonly contentStyle?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** Scrolls, and keeps in sight a new error, and the focused field when the keyboard takes its room. */
export function FormScroll({ style, contentStyle, children }: Props) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef<Field>(null);
  const window = useRef({ top: 0, height: 0 });

  const sight = useMemo(() => {
    function show({ frame, part }: Field) {
      const form = content.current;
      if (!form) return;
      frame?.measureLayout(form, (_x, frameY, _width, frameHeight) =>
        part?.measureLayout(form, (_partX, partY, _partWidth, partHeight) => {
          const { top, height } = window.current;
          const nearest = (from: number, y: number, tall: number) =>
            Math.min(y, Math.max(from, y + tall - height));
          const y = nearest(
            nearest(top, frameY, frameHeight),
            partY,
            partHeight,
          );
          if (height > 0 && y !== top)
            scroller.current?.scrollTo({ y, animated: false });
        }),
      );
    }
    function keep(field: Field | null) {
      focused.current = field;
      if (field) show(field);
    }
    return { show, keep };
  }, []);

  return (
    <ScrollView
      ref={scroller}
      style={style}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      persistentScrollbar
      onContentSizeChange={() => scroller.current?.flashScrollIndicators()}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => {
        window.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        window.current.height = nativeEvent.layout.height;
        sight.keep(focused.current);
      }}
    >
      <View
        ref={content}
        collapsable={false}
        style={[styles.content, contentStyle]}
      >
        <FieldSight value={sight}>{children}</FieldSight>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: space.medium } });
