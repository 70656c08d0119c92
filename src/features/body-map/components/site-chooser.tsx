import { FlashList } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import { useMemo, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { RowCard } from "../../../components/card";
import { SearchField } from "../../../components/form/search-field";
import { Notice } from "../../../components/notice";
import { Dialog } from "../../../components/overlay/dialog";
import { Text } from "../../../components/text";
import type { Site } from "../../../core/library/records";
import { siteName } from "../../../core/library/site-name";
import { space } from "../../../theme/metrics";
import { centreOf } from "../domain/region-centres";
import { coarseName } from "../domain/regions";
import { markedSide } from "../domain/sides";
import { searchRegions } from "../domain/site-search";

interface Props {
  readonly onChoose: (site: Site) => void;
  readonly onClose: () => void;
}

function SiteRow({
  site,
  onPress,
}: {
  readonly site: Site;
  readonly onPress: () => void;
}) {
  const fine = siteName(site);
  const coarse = coarseName(site);
  return (
    <View style={styles.slot}>
      <RowCard
        aria-label={fine === coarse ? fine : `${fine}, ${site.siteRegion}`}
        onPress={onPress}
        style={styles.row}
      >
        <View style={styles.words}>
          <Text variant="strong">{fine}</Text>
          {fine !== coarse && (
            <Text variant="caption" color="muted">
              {coarse}
            </Text>
          )}
        </View>
      </RowCard>
    </View>
  );
}

/** Every site by name. It needs neither the mesh nor a canvas. */
export function SiteChooser({ onChoose, onClose }: Props) {
  const [search, setSearch] = useState("");
  const sites = useMemo(() => searchRegions(search).map(centreOf), [search]);

  function choose(site: Site) {
    Keyboard.dismiss();
    onChoose(site);
    onClose();
  }

  return (
    <Dialog
      title="Choose a site"
      layout="list"
      onDismiss={onClose}
      tools={
        <SearchField
          label="Search sites"
          value={search}
          onChange={setSearch}
          style={styles.search}
        />
      }
      dismiss="Cancel"
    >
      {sites.length === 0 ? (
        <Notice
          icon={SearchX}
          title="No site matches"
          message="Choose a site nearby, such as “left forearm”. You can then correct its name."
        />
      ) : (
        <View style={styles.list}>
          <FlashList
            // Each search starts at its best match.
            key={search}
            data={sites}
            numColumns={2}
            // A midline site takes a whole row, so that left and right keep to their columns.
            overrideItemLayout={(layout, site) => {
              layout.span = markedSide(site) ? 1 : 2;
            }}
            keyExtractor={siteName}
            keyboardShouldPersistTaps="handled"
            renderItem={({ item }) => (
              <SiteRow site={item} onPress={() => choose(item)} />
            )}
          />
        </View>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  search: { width: 240 },
  list: { flex: 1, margin: -space.tight },
  slot: { flexGrow: 1, padding: space.tight },
  row: { flexGrow: 1 },
  words: { flex: 1 },
});
