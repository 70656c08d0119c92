import { useNavigation } from "@react-navigation/native";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Images from "lucide-react-native/icons/images";
import Plus from "lucide-react-native/icons/plus";
import Settings from "lucide-react-native/icons/settings";
import Users from "lucide-react-native/icons/users";
import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { Chip } from "../../../components/chip";
import { SearchField } from "../../../components/form/search-field";
import { Mark } from "../../../components/mark";
import { Notice } from "../../../components/notice";
import { Page } from "../../../components/page";
import { useCompact } from "../../../components/use-compact";
import type { Patient } from "../../../core/library/records";
import { useToday } from "../../../core/time/use-today";
import { space } from "../../../theme/metrics";
import { UnexportedNote } from "../../backup/components/unexported-note";
import { UnsavedBatchBanner } from "../../capture/components/unsaved-batch-banner";
import { DiscardedShotsBanner } from "../../launch/components/discarded-shots";
import { FoundPhotosBanner } from "../../recovery/components/found-photos-banner";
import { PatientList } from "../components/patient-list";

export function PatientsScreen() {
  const { navigate } = useNavigation();
  const compact = useCompact();
  const today = useToday();
  const [search, setSearch] = useState("");
  const [dueOnly, setDueOnly] = useState(false);
  const add = () => navigate("PatientEdit", {});
  const open = useCallback(
    ({ id }: Patient) => navigate("PatientDetail", { patientId: id }),
    [navigate],
  );

  return (
    <Page
      title="Patients"
      leading={<Mark size={32} />}
      actions={
        <>
          <SearchField
            label="Search patients"
            value={search}
            onChange={setSearch}
            style={styles.search}
          />
          <Chip label="Due" on={dueOnly} onPress={() => setDueOnly(!dueOnly)} />
          <Button
            label="Album"
            icon={Images}
            iconOnly={compact}
            onPress={() => navigate("Album", {})}
          />
          <Button
            label="Settings"
            icon={Settings}
            iconOnly
            onPress={() => navigate("Settings")}
          />
          <Button
            label="Add patient"
            look="filled"
            icon={Plus}
            iconOnly
            onPress={add}
          />
        </>
      }
    >
      <View style={styles.banners}>
        <DiscardedShotsBanner />
        <FoundPhotosBanner />
        <UnsavedBatchBanner />
      </View>
      <PatientList
        filter={{ search, dueBy: dueOnly ? today : undefined }}
        onPress={open}
        empty={
          dueOnly ? (
            <Notice
              icon={CalendarCheck}
              title="Nobody is due"
              message="A patient shows here from the next-check date that you set on one of their lesions."
            />
          ) : (
            <Notice
              icon={Users}
              title="No patients yet"
              message="Add a patient, mark a lesion on the body, and take its first photo."
            >
              <Button label="Add" look="filled" icon={Plus} onPress={add} />
            </Notice>
          )
        }
      />
      {search === "" && (
        <View style={styles.footer}>
          <UnexportedNote />
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1.5 },
  banners: { gap: space.tight },
  footer: { alignItems: "center", paddingVertical: space.tight },
});
