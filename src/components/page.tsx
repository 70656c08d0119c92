import { NavigationContext } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { use, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "../theme/colors";
import { size, space } from "../theme/metrics";
import { Button } from "./button";
import { Ground } from "./ground";
import { OpeningTitle } from "./opening-title";
import { Text } from "./text";

export function BackButton({ onPress }: { readonly onPress?: () => void }) {
  const navigation = use(NavigationContext);
  return (
    <Button
      label="Back"
      icon={ChevronLeft}
      iconOnly
      onPress={onPress ?? (() => navigation?.goBack())}
    />
  );
}

interface Props {
  readonly title: string;
  readonly subtitle?: string;
  readonly tone?: Tone;
  /** In place of the button that goes to the previous screen. */
  readonly leading?: ReactNode;
  readonly actions?: ReactNode;
  readonly children: ReactNode;
}

/** A screen under one top bar. */
export function Page({
  title,
  subtitle,
  tone,
  leading = <BackButton />,
  actions,
  children,
}: Props) {
  return (
    <Ground tone={tone}>
      <View style={styles.bar}>
        {leading}
        <OpeningTitle style={styles.titles}>
          <Text
            role="heading"
            aria-level={1}
            variant={subtitle ? "section" : "title"}
            numberOfLines={1}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </OpeningTitle>
        {actions}
      </View>
      <View style={styles.content}>{children}</View>
    </Ground>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.bar,
    flexDirection: "row",
    alignItems: "center",
    gap: space.small,
    marginVertical: space.tight,
  },
  titles: { flex: 1, marginLeft: space.tight },
  content: { flex: 1 },
});
