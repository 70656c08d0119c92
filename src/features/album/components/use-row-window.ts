import { useEffect, useMemo, useRef, useState } from "react";
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from "react-native";
import { clamp } from "../../../components/clamp";
import { rowsInSight, widened } from "../domain/grid-shape";

const SPARE_ROWS = 3;
/** After a jump, the rows in sight have this long to load before the spare ones. */
const HEAD_START_MS = 300;

/** Which rows of a scroll view to mount. Nothing here grows with their number. */
export function useRowWindow(count: number, rowHeight: number, height: number) {
  const scroller = useRef<ScrollView>(null);
  const [offset] = useState(() => new Animated.Value(0));
  const [anchor, setAnchor] = useState({ top: 0, spare: 0 });
  const travel = Math.max(0, count * rowHeight - height);

  const onScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { y: offset } } }], {
        useNativeDriver: true,
        listener({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
          const top = nativeEvent.contentOffset.y;
          setAnchor((before) => {
            const leeway = before.spare > 0 ? rowHeight / 2 : 2;
            const near = Math.abs(top - before.top) < leeway;
            return near ? before : { top, spare: SPARE_ROWS };
          });
        },
      }),
    [offset, rowHeight],
  );

  useEffect(() => {
    if (anchor.spare > 0) return;
    const widen = () => setAnchor({ ...anchor, spare: SPARE_ROWS });
    const timer = setTimeout(widen, HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [anchor]);

  const top = clamp(anchor.top, 0, travel);
  const inSight = rowsInSight(rowHeight, top, height);
  return {
    scrollProps: { ref: scroller, onScroll, scrollEventThrottle: 16 },
    offset,
    travel,
    top,
    mounted: widened(inSight, anchor.spare, count),
    jumpTo(target: number) {
      const y = clamp(Math.round(target), 0, travel);
      setAnchor({ top: y, spare: 0 });
      scroller.current?.scrollTo({ y, animated: false });
    },
  };
}

export type RowWindow = ReturnType<typeof useRowWindow>;
