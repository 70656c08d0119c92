import { useEffect, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { space } from "../theme/metrics";
import { useMotion } from "../theme/motion";
import { usePalette } from "../theme/tone";
import { Text } from "./text";

/** A shorter wait than this shows nothing, as a sign would only flicker. */
const QUIET_MS = 250;

export function Waiting({ label = "Loading…" }: { readonly label?: string }) {
  const palette = usePalette();
  const { moves } = useMotion();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), QUIET_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.waiting}>
      {slow && moves && (
        <ActivityIndicator aria-hidden color={palette.action} />
      )}
      {slow && (
        <Text role="status" color="muted">
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.small,
  },
});
