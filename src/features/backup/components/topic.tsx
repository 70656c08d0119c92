import { StyleSheet, View } from "react-native";
import { Text } from "../../../components/text";
import { useAnnouncement } from "../../../components/use-announcement";
import { space } from "../../../theme/metrics";

interface Props {
  readonly title: string;
  readonly message: string;
  /** For the outcome of work that the user has been waiting on. */
  readonly announced?: boolean;
}

/** A heading and its paragraph. */
export function Topic({ title, message, announced }: Props) {
  useAnnouncement(announced ? `${title}. ${message}` : null);
  return (
    <View style={styles.topic}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      <Text color="second">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ topic: { gap: space.tight } });
