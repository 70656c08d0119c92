import type { Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { corner, size, space } from "../../theme/metrics";
import { usePalette } from "../../theme/tone";
import { MAX_TEXT_SCALE, typeStyles } from "../../theme/type";

export interface InputProps extends TextInputProps {
  readonly label: string;
  readonly invalid?: boolean;
  readonly ref?: Ref<TextInput>;
}

/** Correction and autofill are off, so that the keyboard isn't taught patients' names. */
export function Input({ label, invalid = false, style, ...props }: InputProps) {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"
      disableFullscreenUI
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={palette.muted}
      style={[
        typeStyles.input,
        styles.input,
        props.multiline && styles.multiline,
        {
          color: palette.main,
          backgroundColor: palette.input,
          borderColor: invalid ? palette.danger : palette.fieldBorder,
        },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: size.field,
    paddingHorizontal: space.medium,
    paddingVertical: 0,
    borderRadius: corner.field,
    borderWidth: 1,
  },
  multiline: {
    height: size.field * 2,
    paddingVertical: space.medium,
    textAlignVertical: "top",
  },
});
