import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { lengthProblem, TEXT_LIMITS } from "../../core/library/text-limits";
import { size, space } from "../../theme/metrics";
import { Button } from "../button";
import { Glyph } from "../glyph";
import { useToast } from "../overlay/use-toast";
import { Input } from "./input";

interface Props {
  readonly label: string;
  readonly value: string;
  readonly onChange: (value: string) => void;
  readonly style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, value, onChange, style }: Props) {
  const toast = useToast();

  function type(text: string) {
    const problem = lengthProblem(text, TEXT_LIMITS.line);
    if (problem) toast(problem);
    else onChange(text);
  }

  return (
    <View style={[styles.field, style]}>
      <Input
        label={label}
        placeholder={label}
        autoCapitalize="none"
        enterKeyHint="search"
        value={value}
        onChangeText={type}
        style={[styles.input, value !== "" && styles.erasable]}
      />
      <View style={styles.glass}>
        <Glyph icon={Search} size={18} color="muted" />
      </View>
      {value !== "" && (
        <Button
          label="Erase text"
          look="plain"
          icon={X}
          iconOnly
          onPress={() => onChange("")}
          style={styles.erase}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: "center" },
  input: { minHeight: size.touch, paddingLeft: 38 },
  erasable: { paddingRight: size.touch },
  glass: { position: "absolute", left: space.medium, pointerEvents: "none" },
  erase: { position: "absolute", right: 0 },
});
