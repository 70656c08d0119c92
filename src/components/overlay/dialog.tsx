import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { dialogScrim } from "../../theme/colors";
import { space } from "../../theme/metrics";
import { Appear } from "../appear";
import { Button } from "../button";
import { Panel } from "../card";
import { useBackButton } from "../cover";
import { FormScroll } from "../form/form-scroll";
import { AboveKeyboard, useSafePadding } from "../ground";
import { OpeningTitle } from "../opening-title";
import { Text } from "../text";
import { useAnnouncement } from "../use-announcement";
import { Overlay } from "./overlay";

interface CardProps {
  readonly title: string;
  /** Called for the system's Back button. */
  readonly onDismiss: () => void;
  readonly actions: ReactNode;
  /**
   * A "question" has its actions below. The others have them beside the title,
   * clear of the keyboard; a "list" fills the height and scrolls by itself.
   */
  readonly layout?: "question" | "form" | "menu" | "list";
  readonly children: ReactNode;
}

export function DialogCard({
  title,
  onDismiss,
  actions,
  layout = "question",
  children,
}: CardProps) {
  const padding = useSafePadding();
  useBackButton(onDismiss);
  useAnnouncement(title);
  return (
    <Appear style={styles.scrim}>
      <AboveKeyboard>
        <View style={[styles.centre, padding]}>
          <Panel
            role="dialog"
            aria-modal
            aria-label={title}
            style={[styles.card, styles[layout]]}
          >
            <View style={styles.row}>
              <OpeningTitle style={styles.fill}>
                <Text
                  role="heading"
                  variant="section"
                  numberOfLines={layout === "question" ? 3 : 2}
                >
                  {title}
                </Text>
              </OpeningTitle>
              {layout !== "question" && actions}
            </View>
            {layout === "list" ? (
              children
            ) : (
              <FormScroll style={styles.body}>{children}</FormScroll>
            )}
            {layout === "question" && (
              <View style={[styles.row, styles.footer]}>{actions}</View>
            )}
          </Panel>
        </View>
      </AboveKeyboard>
    </Appear>
  );
}

interface Props extends Omit<CardProps, "actions"> {
  /** Controls that go before the dialog's own buttons. */
  readonly tools?: ReactNode;
  /** Names the button that does as Back does. Null leaves it out. */
  readonly dismiss?: "Close" | "Cancel" | null;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

/** Open for as long as it is mounted. */
export function Dialog({ tools, dismiss = "Close", action, ...card }: Props) {
  const actions = (
    <>
      {tools}
      {dismiss && <Button label={dismiss} onPress={card.onDismiss} />}
      {action && <Button look="filled" {...action} />}
    </>
  );
  return (
    <Overlay>
      <DialogCard {...card} actions={actions} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: dialogScrim },
  fill: { flex: 1 },
  centre: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    marginVertical: space.small,
  },
  card: { width: "100%", flexShrink: 1 },
  question: { maxWidth: 460 },
  form: { maxWidth: 620, paddingTop: space.medium },
  menu: { maxWidth: 380, paddingTop: space.medium },
  list: { maxWidth: 740, flex: 1, paddingVertical: space.medium },
  body: { flexGrow: 0 },
  row: { flexDirection: "row", alignItems: "center", gap: space.small },
  footer: { flexWrap: "wrap", justifyContent: "flex-end" },
});
