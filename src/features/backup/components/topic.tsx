import { StyleSheet, View } from "react-native";
import { Text } from "../../../components/text";
import { space } from "../../../theme/metrics";

interface Props {
  readonly title: string;
  readonly message: string;
  readonly align?: "left" | "center";
}

/** A heading and its paragraph. */
export function Topic({ title, message, align: textAlign = "left" }: Props) {
  return (
    <View style={styles.topic}>
      <Text
        role="heading"
        variant="section"
        numberOfLines={2}
        style={{ textAlign }}
      >
        {title}
      </Text>
      <Text color="second" style={{ textAlign }}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ topic: { gap: space.tight } });
