import { useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useCover } from "./cover";
import { moveFocusTo } from "./focus";

interface Props {
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** The title of a screen, dialog or panel, where the focus starts when it opens. */
export function OpeningTitle({ style, children }: Props) {
  const title = useRef<View>(null);
  const [opensInSight] = useState(useCover() === "none");
  useEffect(() => {
    if (opensInSight) moveFocusTo(title.current);
  }, [opensInSight]);
  return (
    <View ref={title} accessible tabIndex={-1} style={[styles.title, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { outlineStyle: "solid", outlineWidth: 0 },
});
