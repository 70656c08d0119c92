import {
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import Images from "lucide-react-native/icons/images";
import { useState } from "react";
import { Button } from "../../../components/button";
import { Notice } from "../../../components/notice";
import { Page } from "../../../components/page";
import { Panes } from "../../../components/panes";
import { RecordPage } from "../../../components/record-page";
import { useDevice } from "../../../core/device-context";
import { changeSettings } from "../../../core/library/edits/settings-edits";
import {
  useLibrary,
  useSetting,
} from "../../../core/library/hooks/use-library";
import { useLibraryQuery } from "../../../core/library/hooks/use-library-query";
import type { FiledImage } from "../../../core/library/library-store";
import { formatCount } from "../../../core/text/quantities";
import { ChoiceFields } from "../components/choice-fields";
import { ShareActions } from "../components/share-actions";
import { ShareSummary } from "../components/share-summary";
import { useShare } from "../data/use-share";
import type { ShareChoices } from "../domain/share-choices";
import { limitProblem, SHARE_LIMITS } from "../domain/share-limits";

interface FormProps {
  readonly images: readonly FiledImage[];
  readonly canEncodeHeic: boolean;
}

function ShareForm({ images, canEncodeHeic }: FormProps) {
  const library = useLibrary();
  const lastFormat = useSetting("exportFormatDefault");
  const { phase, busy, start, reset } = useShare(images);
  const [choices, setChoices] = useState<ShareChoices>({
    format: lastFormat === "heic" && !canEncodeHeic ? "jpeg" : lastFormat,
    asZip: images.length > SHARE_LIMITS.individualFiles,
    withMetadata: false,
  });

  function choose(change: Partial<ShareChoices>) {
    reset();
    setChoices((before) => ({ ...before, ...change }));
    if (!change.format) return;
    // A format that can't be remembered still serves this share.
    changeSettings(library, { exportFormatDefault: change.format }).catch(
      () => {},
    );
  }

  return (
    <Page title="Share">
      <Panes
        choices={
          <ChoiceFields
            choices={choices}
            canEncodeHeic={canEncodeHeic}
            disabled={busy}
            onChange={choose}
          />
        }
        summary={<ShareSummary images={images} choices={choices} />}
        footer={
          <ShareActions
            phase={phase}
            imageCount={images.length}
            asZip={choices.asZip}
            problem={limitProblem(images, choices)}
            onShare={() => start(choices)}
            onCancel={reset}
          />
        }
      />
    </Page>
  );
}

function TooMany({ count }: { readonly count: number }) {
  const { goBack } = useNavigation();
  return (
    <Page title="Share">
      <Notice
        icon={Images}
        title="Too many images for one share"
        message={`You can share up to ${formatCount(SHARE_LIMITS.images)} images at a time, and ${formatCount(count)} are selected. To back up or move the whole library, use Export in Settings.`}
      >
        <Button label="Select fewer" look="filled" onPress={goBack} />
      </Notice>
    </Page>
  );
}

interface Selection {
  readonly imageIds: readonly string[];
}

function ShareSelection({ imageIds }: Selection) {
  const { imageRenderer } = useDevice();
  const query = useLibraryQuery(
    async (records) => {
      const [latestFirst, canEncodeHeic] = await Promise.all([
        records.listImages({ ids: imageIds }),
        imageRenderer.canEncodeHeic(),
      ]);
      // Of two shots in one second, it is the later that gets "-2".
      const images = latestFirst.reverse();
      return images.length > 0 ? { images, canEncodeHeic } : null;
    },
    [imageIds, imageRenderer],
  );
  return (
    <RecordPage title="Share" query={query}>
      {(selection) => <ShareForm {...selection} />}
    </RecordPage>
  );
}

export function ShareScreen({
  route,
}: StaticScreenProps<{ imageIds: readonly string[] }>) {
  const { imageIds } = route.params;
  return imageIds.length > SHARE_LIMITS.images ? (
    <TooMany count={imageIds.length} />
  ) : (
    <ShareSelection imageIds={imageIds} />
  );
}
