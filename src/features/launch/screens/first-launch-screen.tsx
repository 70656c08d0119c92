import { useState } from "react";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { deferred } from "../../../components/deferred";
import { FrontPage } from "../../../components/front-page";
import { Text } from "../../../components/text";
import { useAction } from "../../../components/use-action";
import { changeSettings } from "../../../core/library/edits/settings-edits";
import { useLibrary } from "../../../core/library/hooks/use-library";
import { DisclaimerPoints } from "../components/disclaimer-points";

const ImportFlow = deferred(
  async () => (await import("../../backup/components/import-flow")).ImportFlow,
);

export function FirstLaunchScreen() {
  const library = useLibrary();
  const { run } = useAction();
  const [restoring, setRestoring] = useState(false);
  const [restored, setRestored] = useState(false);
  const accept = () =>
    run("Couldn't continue", () =>
      changeSettings(library, { disclaimerSeen: true }),
    );

  if (restoring)
    return (
      <ImportFlow
        onImported={() => setRestored(true)}
        onClose={() => setRestoring(false)}
      />
    );
  return (
    <FrontPage
      title="Macule"
      caption="Skin photos over time"
      actions={
        <>
          {!restored && (
            <Button
              label="Restore from an export"
              onPress={() => setRestoring(true)}
            />
          )}
          <Button label="I understand" look="filled" onPress={accept} />
        </>
      }
    >
      {restored && (
        <Banner look="success" message="Your library is restored." />
      )}
      <Text role="heading" variant="section">
        Before you start
      </Text>
      <DisclaimerPoints />
    </FrontPage>
  );
}
