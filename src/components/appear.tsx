import { useEffect, useState } from "react";
import { Animated, Easing, type ViewProps } from "react-native";
import { useMotion } from "../theme/motion";

interface Props extends ViewProps {
  /** Where it arrives from. Under reduce-motion it only fades in. */
  readonly from?: {
    readonly x?: number;
    readonly y?: number;
    readonly scale?: number;
  };
}

/** A view that animates in once, when it mounts. */
export function Appear({ from, style, ...props }: Props) {
  const motion = useMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const start = motion.moves ? from : undefined;
  const duration = start ? motion.moveMs : motion.fadeMs;

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress, duration]);

  const between = (first: number, last: number) =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [first, last] });

  return (
    <Animated.View
      style={[
        style,
        { opacity: progress },
        start && {
          transform: [
            { translateX: between(start.x ?? 0, 0) },
            { translateY: between(start.y ?? 0, 0) },
            { scale: between(start.scale ?? 1, 1) },
          ],
        },
      ]}
      {...props}
    />
  );
}
