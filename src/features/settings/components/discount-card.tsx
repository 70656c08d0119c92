import Copy from "lucide-react-native/icons/copy";
import { StyleSheet, View } from "react-native";
import appConfig from "../../../../app.json";
import { Button } from "../../../components/button";
import { useToast } from "../../../components/overlay/use-toast";
import { Text } from "../../../components/text";
import { useDevice } from "../../../core/device-context";
import { space } from "../../../theme/metrics";
import { SettingsCard } from "./settings-card";

const REQUEST =
  "Hello, I use Macule and don't have a dermatoscope yet. Please send me a one-time discount code for one. Thank you.";

interface Props {
  readonly name: string;
  readonly text: string;
}

function CopyRow({ name, text }: Props) {
  const { clipboard } = useDevice();
  const toast = useToast();
  const copy = () =>
    clipboard.copy(text).then(
      () => toast(`${name} copied`),
      () => toast("Couldn't copy. Try again."),
    );
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="label" color="second">
          {name}
        </Text>
        <Text>{text}</Text>
      </View>
      <Button
        label="Copy"
        aria-label={`Copy ${name.toLowerCase()}`}
        icon={Copy}
        onPress={copy}
      />
    </View>
  );
}

export function DiscountCard() {
  return (
    <SettingsCard title="No dermatoscope yet?">
      <Text variant="caption" color="muted">
        Ask for a one-time discount code by pasting these into an email. Macule
        itself sends nothing.
      </Text>
      <CopyRow name="Address" text={appConfig.discountAddress} />
      <CopyRow name="Message" text={REQUEST} />
    </SettingsCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.medium },
  words: { flex: 1 },
});
