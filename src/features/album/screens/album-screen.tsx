import {
  useIsFocused,
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import Images from "lucide-react-native/icons/images";
import SearchX from "lucide-react-native/icons/search-x";
import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { useBackButton } from "../../../components/cover";
import { Loaded } from "../../../components/loaded";
import { Notice } from "../../../components/notice";
import { Page } from "../../../components/page";
import { useAnnouncement } from "../../../components/use-announcement";
import { useSize } from "../../../components/use-size";
import type {
  FiledImage,
  ImageFilter,
} from "../../../core/library/library-store";
import { dotted } from "../../../core/text/dotted";
import { countOf, formatCount } from "../../../core/text/quantities";
import { space } from "../../../theme/metrics";
import { FilterChips } from "../components/filter-chips";
import { ImageGrid } from "../components/image-grid";
import { SelectionActions } from "../components/selection-actions";
import { useAlbum } from "../data/use-album";
import { isFiltered } from "../domain/album-filter";
import { countSelected, EVERYTHING, NOTHING } from "../domain/selection";

export function AlbumScreen({
  route,
}: StaticScreenProps<{ patientId?: string }>) {
  const { navigate } = useNavigation();
  const [filter, setFilter] = useState<ImageFilter>(route.params);
  const { index, total, selection, whose, select, toggle } = useAlbum(filter);
  const [room, onLayout] = useSize();
  const open = useCallback(
    ({ id }: FiledImage) => navigate("Viewer", { imageId: id }),
    [navigate],
  );

  const count = countSelected(selection, total);
  const clear = () => select(NOTHING);
  useBackButton(clear, useIsFocused() && count > 0);

  const bar =
    count > 0
      ? {
          title: `${formatCount(count)} selected`,
          subtitle: whose ?? countOf(total, "image"),
          actions: <SelectionActions {...{ selection, filter, total }} />,
        }
      : {
          title: "Album",
          subtitle: index.value ? countOf(total, "image") : " ",
        };
  useAnnouncement(count > 0 && whose ? dotted(bar.title, whose) : null);

  const empty = isFiltered({ ...filter, patientId: undefined }) ? (
    <Notice
      icon={SearchX}
      title="No images match"
      message="Change a filter, or look through every image."
    >
      <Button label="Show all images" onPress={() => setFilter({})} />
    </Notice>
  ) : (
    <Notice
      icon={Images}
      title="No images yet"
      message={`Open ${filter.patientId ? "this" : "a"} patient and choose Capture. Saved images gather here.`}
    />
  );

  return (
    <Page {...bar}>
      <View style={styles.controls}>
        <FilterChips filter={filter} onChange={setFilter} />
        <Button
          label="Select all"
          look="plain"
          disabled={count === total}
          onPress={() => select(EVERYTHING)}
          style={styles.link}
        />
        <Button
          label="Clear"
          look="plain"
          disabled={count === 0}
          onPress={clear}
          style={styles.link}
        />
      </View>
      <View onLayout={onLayout} style={styles.fill}>
        <Loaded query={index}>
          {(days) =>
            days.total === 0
              ? empty
              : room && (
                  <ImageGrid
                    {...room}
                    filter={filter}
                    index={days}
                    selection={selection}
                    onOpen={open}
                    onToggle={toggle}
                  />
                )
          }
        </Loaded>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: "row",
    gap: space.tight,
    marginBottom: space.tight,
  },
  link: { paddingHorizontal: space.small },
  fill: { flex: 1 },
});
