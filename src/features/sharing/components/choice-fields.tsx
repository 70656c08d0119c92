import { StyleSheet, View } from "react-native";
import { RadioGroup } from "../../../components/radio-group";
import { SwitchRow } from "../../../components/switch-row";
import { Text } from "../../../components/text";
import { space } from "../../../theme/metrics";
import { FORMATS, type ShareChoices } from "../domain/share-choices";

const FORMAT_ORDER = ["png", "heic", "jpeg"] as const;

const FORMAT_HINTS = {
  png: "Large files, with no further loss.",
  heic: "Small files, which some computers can't open.",
  jpeg: "As the camera saved them. Opens anywhere.",
};

const PACKINGS = [
  { value: false, label: "Individual files" },
  { value: true, label: "ZIP" },
];

interface Props {
  readonly choices: ShareChoices;
  readonly canEncodeHeic: boolean;
  readonly disabled: boolean;
  readonly onChange: (change: Partial<ShareChoices>) => void;
}

export function ChoiceFields({
  choices,
  canEncodeHeic,
  disabled,
  onChange,
}: Props) {
  return (
    <>
      <View style={styles.format}>
        <RadioGroup
          label="Format"
          options={FORMAT_ORDER.map((format) => ({
            value: format,
            label: FORMATS[format].name,
            disabled: format === "heic" && !canEncodeHeic,
          }))}
          value={choices.format}
          disabled={disabled}
          onChange={(format) => onChange({ format })}
        />
        <Text variant="caption" color="muted">
          {FORMAT_HINTS[choices.format]}
          {!canEncodeHeic && "\nThis phone can't make HEIC files."}
        </Text>
      </View>
      <RadioGroup
        label="Send as"
        options={PACKINGS}
        value={choices.asZip}
        disabled={disabled}
        onChange={(asZip) => onChange({ asZip })}
      />
      <SwitchRow
        label="Include metadata"
        hint={"Capture date, zoom and UV flag.\nLocation is never included."}
        on={choices.withMetadata}
        disabled={disabled}
        onChange={(withMetadata) => onChange({ withMetadata })}
      />
    </>
  );
}

const styles = StyleSheet.create({ format: { gap: space.tight } });
