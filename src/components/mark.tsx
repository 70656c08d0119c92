import { View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";
import { usePalette } from "../theme/tone";

/** Macule's mark: a lens ring around a small spot. */
export function Mark({ size }: { readonly size: number }) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Circle
          cx={32}
          cy={32}
          r={27}
          fill={palette.card}
          stroke={palette.mark}
          strokeWidth={7}
        />
        <Path
          d="M14.5 29A17.8 17.8 0 0 1 27 15"
          fill="none"
          stroke={palette.cardBorder}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Path
          d="M33 24.5c3.2-.6 6.3 1.5 6.5 4.6.1 1.7 1.3 2.7.9 4.9-.7 3.7-4.2 4.3-6.6 5.6-3.4 1.7-7.9-.2-9-3.9-.9-3 .6-5.2 2.5-6.8 1.7-1.5 2.7-3.8 5.7-4.4z"
          fill={palette.main}
        />
      </Svg>
    </View>
  );
}
