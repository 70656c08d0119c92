import { use, useCallback } from "react";
import { Keyboard } from "react-native";
import { ToneContext } from "../../theme/tone";
import { Button } from "../button";
import { Text } from "../text";
import { DialogCard } from "./dialog";
import { OnceSeen } from "./once-seen";
import { useOverlays } from "./overlay-store";

export interface Question {
  readonly title: string;
  readonly message: string;
  readonly action: string;
  /** Null leaves the action as the only button. */
  readonly cancel?: string | null;
  readonly destructive?: boolean;
  /** Swaps the buttons, so that a double tap on the first question can't answer this one. */
  readonly again?: boolean;
}

/** Asks in a dialog; true only when the user takes the action. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const { newKey, show, hide } = useOverlays();
  const tone = use(ToneContext);
  return useCallback(
    ({ title, message, action, cancel = "Cancel", destructive, again }) =>
      new Promise((resolve) => {
        const key = newKey();
        const answer = (confirmed: boolean) => () => {
          hide(key);
          resolve(confirmed);
        };
        const buttons = [
          cancel !== null && (
            <Button key="no" label={cancel} onPress={answer(false)} />
          ),
          <OnceSeen key="yes">
            <Button
              label={action}
              look={destructive ? "destructive" : "filled"}
              onPress={answer(true)}
            />
          </OnceSeen>,
        ];
        Keyboard.dismiss();
        show(
          key,
          <ToneContext value={tone}>
            <DialogCard
              title={title}
              onDismiss={answer(false)}
              actions={again ? buttons.reverse() : buttons}
            >
              <Text color="second">{message}</Text>
            </DialogCard>
          </ToneContext>,
        );
      }),
    [newKey, show, hide, tone],
  );
}
