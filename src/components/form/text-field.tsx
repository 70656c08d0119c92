import { FieldFrame, type FieldFrameProps } from "./field-frame";
import { Input, type InputProps } from "./input";

type Props = FieldFrameProps & Omit<InputProps, "onFocus" | "onBlur">;

export function TextField({ label, note, error, frameStyle, ...props }: Props) {
  return (
    <FieldFrame label={label} note={note} error={error} frameStyle={frameStyle}>
      {(focus) => (
        <Input label={label} invalid={Boolean(error)} {...props} {...focus} />
      )}
    </FieldFrame>
  );
}
