import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { space } from "../../../theme/metrics";
import { unsavedNotice } from "../domain/batch-wording";
import { useBatch } from "../store/use-batch";

/** Offers a batch again that outlived its screen. */
export function UnsavedBatchBanner() {
  const { navigate } = useNavigation();
  // Under Capture it would be read out at every shot.
  const focused = useIsFocused();
  const batch = useBatch();
  if (!batch || !focused) return null;
  return (
    <Banner
      look="warning"
      message={`${unsavedNotice(batch)}.`}
      action={
        <Button
          label="Review"
          look="plain"
          onPress={() => navigate("Review")}
        />
      }
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: space.small } });
