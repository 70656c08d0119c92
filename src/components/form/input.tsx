import { useState, type Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { corner, size, space } from "../../theme/metrics";
import { usePalette } from "../../theme/tone";
import { MAX_TEXT_SCALE, typeStyles } from "../../theme/type";
import { useCover } from "../cover";

export interface InputProps extends TextInputProps {
  readonly label: string;
  readonly invalid?: boolean;
  readonly ref?: Ref<TextInput>;
}

/** Correction and autofill are off, so that the keyboard isn't taught patients' names. */
export function Input({
  label,
  invalid = false,
  editable = true,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const palette = usePalette();
  const covered = useCover() !== "none";
  const [focused, setFocused] = useState(false);
  const edge = palette[invalid ? "danger" : focused ? "action" : "fieldBorder"];
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      editable={editable && !covered}
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"
      disableFullscreenUI
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={palette.muted}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        typeStyles.input,
        styles.input,
        props.multiline && styles.multiline,
        focused && styles.focused,
        {
          color: palette.main,
          backgroundColor: palette.input,
          borderColor: edge,
          outlineColor: edge,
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
  focused: { outlineStyle: "solid", outlineWidth: 2, outlineOffset: -2 },
  multiline: {
    height: size.field * 2,
    paddingVertical: space.medium,
    textAlignVertical: "top",
  },
});
