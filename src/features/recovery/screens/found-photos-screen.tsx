import { FlashList } from "@shopify/flash-list";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useEffect, useState } from "react";
import { Loaded } from "../../../components/loaded";
import { Notice } from "../../../components/notice";
import { Page } from "../../../components/page";
import { changeSettings } from "../../../core/library/edits/settings-edits";
import { useLibrary } from "../../../core/library/hooks/use-library";
import { useLibraryQuery } from "../../../core/library/hooks/use-library-query";
import { FoundGroupCard } from "../components/found-group-card";
import { groupFoundPhotos } from "../domain/found-groups";

/** More follow as these are filed. */
const AT_A_TIME = 200;

function FoundList({ onErased }: { readonly onErased: () => void }) {
  const library = useLibrary();
  const groups = useLibraryQuery(
    () => library.found.list(AT_A_TIME).then(groupFoundPhotos),
    [library],
  );
  const finished = groups.value?.length === 0;
  useEffect(() => {
    // If this fails, the reminder just stays up.
    if (finished)
      changeSettings(library, { hasFoundPhotos: false }).catch(() => {});
  }, [library, finished]);

  if (finished)
    return (
      <Notice
        icon={CircleCheck}
        title="Nothing left to file"
        message="Go back to carry on."
      />
    );
  return (
    <Loaded query={groups}>
      {(data) => (
        <FlashList
          data={data}
          keyExtractor={([first]) => first.id}
          renderItem={({ item }) => (
            <FoundGroupCard
              // What is left of a group starts again with every photo ticked.
              key={`${item[0].id} ${item.length}`}
              photos={item}
              onErased={onErased}
            />
          )}
        />
      )}
    </Loaded>
  );
}

export function FoundPhotosScreen() {
  // Deleting a found photo changes no record, so the list is read afresh.
  const [erasures, setErasures] = useState(0);
  return (
    <Page
      title="Photos to file again"
      subtitle="Later corrections aren't shown. Deselect any that belong elsewhere."
    >
      <FoundList key={erasures} onErased={() => setErasures(erasures + 1)} />
    </Page>
  );
}
