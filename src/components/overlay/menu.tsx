import type { LucideIcon } from "lucide-react-native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { size, space } from "../../theme/metrics";
import { Button } from "../button";
import { Dialog } from "./dialog";

interface MenuItem {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly onPress: () => void;
  readonly danger?: boolean;
}

interface Props {
  readonly title: string;
  readonly items: readonly MenuItem[];
}

/** A "More" button for the actions that don't earn a place in the bar. */
export function Menu({ title, items }: Props) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Button
        label="More"
        icon={Ellipsis}
        iconOnly
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={title} layout="menu" onDismiss={close}>
          <View style={styles.items}>
            {items.map(({ label, icon, danger, onPress }) => (
              <Button
                key={label}
                label={label}
                icon={icon}
                look={danger ? "danger" : "outlined"}
                style={styles.item}
                onPress={() => {
                  close();
                  onPress();
                }}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  items: { gap: space.small },
  item: { minHeight: size.field, justifyContent: "flex-start" },
});
