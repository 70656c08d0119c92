import { Button } from "../../../components/button";
import { FrontPage } from "../../../components/front-page";
import type { Question } from "../../../components/overlay/use-confirm";
import { Text } from "../../../components/text";
import { useAction } from "../../../components/use-action";
import { useDevice } from "../../../core/device-context";
import type { Library } from "../../../core/library/library";
import { markSuccessorReady } from "../../../core/library/library-folders";
import { openSuccessor } from "../../../core/library/open-library";
import { useRecoveryConsent } from "../components/use-recovery-consent";

const questions = (contents: string): Question[] => [
  { title: "Make a new library?", message: contents, action: "Continue" },
  {
    title: "Set the old library aside?",
    message:
      "It stays on this phone untouched, but Macule will no longer try to open it.",
    action: "Set aside",
    destructive: true,
    again: true,
  },
];

interface Props {
  readonly onRetry: () => void;
  readonly onRestoreInto: (successor: Library) => void;
}

export function UnreadableKeyScreen({ onRetry, onRestoreInto }: Props) {
  const device = useDevice();
  const consent = useRecoveryConsent();
  const { run } = useAction();

  async function succeed(
    contents: string,
    fill: (successor: Library) => unknown,
  ) {
    if (!(await consent("Make a new library", questions(contents)))) return;
    await run("Couldn't make a new library", () =>
      openSuccessor(device).then(fill),
    );
  }

  async function leaveEmpty(successor: Library) {
    await successor.close();
    await markSuccessorReady(device.files, successor.paths.folder);
    onRetry();
  }

  return (
    <FrontPage
      title="Can't open the library"
      caption="Nothing was changed."
      actions={
        <>
          <Button
            label="Start empty"
            look="plain"
            onPress={() =>
              succeed("It will have no patients and no photos.", leaveEmpty)
            }
          />
          <Button
            label="Restore from an export"
            onPress={() =>
              succeed(
                "It will hold only what is in the export that you choose.",
                onRestoreInto,
              )
            }
          />
          <Button label="Retry" look="filled" onPress={onRetry} />
        </>
      }
    >
      <Text role="heading" variant="section">
        The library's key can't be read
      </Text>
      <Text color="second">
        Your photos are still on this phone, encrypted. This often passes:
        restart the phone, unlock it, and choose Retry. Don't delete the app, as
        that deletes the library.
      </Text>
      <Text color="second">
        If the key stays unreadable, restore your latest export into a new
        library.
      </Text>
    </FrontPage>
  );
}
