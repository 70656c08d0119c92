import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { FieldFrame } from "../../../components/form/field-frame";
import { Input, type InputProps } from "../../../components/form/input";
import { size, space } from "../../../theme/metrics";
import type { JobState } from "./use-job";

interface Props extends Omit<InputProps, "onFocus" | "onBlur" | "editable"> {
  /** The screen stays lit while it runs, so the password is hidden meanwhile. */
  readonly job: JobState;
  readonly note?: string;
  readonly error?: string;
  readonly shown: boolean;
  /** Absent on a field that follows another's button. */
  readonly onShow?: (shown: boolean) => void;
}

export function PasswordField({
  job,
  note,
  error,
  shown,
  onShow,
  ...input
}: Props) {
  const busy = job.progress !== null;
  return (
    <FieldFrame label={input.label} note={note} error={error}>
      {(focus) => (
        <View style={styles.field}>
          <Input
            secureTextEntry={busy || !shown}
            editable={!busy}
            onChange={job.forgetFailure}
            autoCapitalize="none"
            smartInsertDelete={false}
            invalid={Boolean(error)}
            style={styles.input}
            {...input}
            {...focus}
          />
          {onShow && !busy && (
            <Button
              label={shown ? "Hide password" : "Show password"}
              look="plain"
              icon={shown ? EyeOff : Eye}
              iconOnly
              onPress={() => onShow(!shown)}
              style={styles.toggle}
            />
          )}
        </View>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: "center" },
  input: { paddingRight: size.touch + space.tight },
  toggle: { position: "absolute", right: space.hair },
});
