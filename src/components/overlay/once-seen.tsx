import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const UNSEEN_MS = 350;

/** Takes no touch until there has been time to see it, as it may open under a finger. */
export function OnceSeen({ children }: { readonly children: ReactNode }) {
  const [seen, setSeen] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSeen(true), UNSEEN_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View>
      {children}
      {!seen && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
