import {
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import Archive from "lucide-react-native/icons/archive";
import Camera from "lucide-react-native/icons/camera";
import Columns2 from "lucide-react-native/icons/columns-2";
import Pencil from "lucide-react-native/icons/pencil";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { Notice } from "../../../components/notice";
import { Page } from "../../../components/page";
import { RecordPage } from "../../../components/record-page";
import { Tag } from "../../../components/tag";
import { useLibraryQuery } from "../../../core/library/hooks/use-library-query";
import { siteName } from "../../../core/library/site-name";
import { dotted } from "../../../core/text/dotted";
import { space } from "../../../theme/metrics";
import { BodyMap } from "../../body-map/components/body-map";
import { LesionMenu } from "../components/lesion-menu";
import { LesionTimeline } from "../components/lesion-timeline";
import { NextVisitCards } from "../components/next-visit-cards";
import { readLesionFile, type LesionFile } from "../data/read-lesion-file";
import { firstAndLatest } from "../domain/timeline";

function LesionPage(file: LesionFile) {
  const { lesion, patient, images } = file;
  const { navigate } = useNavigation();
  const marked = useMemo(() => [lesion], [lesion]);
  const ids = { patientId: patient.id, lesionId: lesion.id };
  const pair = firstAndLatest(images);
  const cards = <NextVisitCards {...file} />;

  return (
    <Page
      title={lesion.label}
      subtitle={dotted(siteName(lesion), patient.label)}
      actions={
        <>
          {lesion.archived && <Tag label="Archived" icon={Archive} />}
          {pair && (
            <Button
              label="Compare"
              icon={Columns2}
              onPress={() => navigate("Compare", { pairs: [pair] })}
            />
          )}
          <Button
            label="Capture"
            look="filled"
            icon={Camera}
            onPress={() => navigate("Capture", ids)}
          />
        </>
      }
    >
      <View style={styles.panes}>
        <View style={styles.site}>
          <BodyMap
            small
            lesions={marked}
            chosenId={lesion.id}
            style={styles.fill}
          />
          <View style={styles.actions}>
            <Button
              label="Edit"
              aria-label="Edit lesion"
              icon={Pencil}
              onPress={() => navigate("LesionEdit", ids)}
              style={styles.fill}
            />
            <LesionMenu {...file} />
          </View>
        </View>
        <View style={styles.fill}>
          {images.length > 0 ? (
            <LesionTimeline images={images} header={cards} />
          ) : (
            <>
              {cards}
              <Notice
                icon={Camera}
                title="No images yet"
                message="Choose Capture to take this lesion's first photo."
              />
            </>
          )}
        </View>
      </View>
    </Page>
  );
}

export function LesionDetailScreen({
  route,
}: StaticScreenProps<{ lesionId: string }>) {
  const { lesionId } = route.params;
  const file = useLibraryQuery(
    (records) => readLesionFile(records, lesionId),
    [lesionId],
  );
  return (
    <RecordPage title="Lesion" query={file}>
      {(props) => <LesionPage {...props} />}
    </RecordPage>
  );
}

const styles = StyleSheet.create({
  panes: {
    flex: 1,
    flexDirection: "row",
    gap: space.medium,
    marginTop: space.tight,
  },
  site: { width: 210, gap: space.small, marginBottom: space.small },
  actions: { flexDirection: "row", gap: space.small },
  fill: { flex: 1 },
});
