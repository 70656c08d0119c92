import { useNavigation } from "@react-navigation/native";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { useSetting } from "../../../core/library/hooks/use-library";

export function FoundPhotosBanner() {
  const { navigate } = useNavigation();
  if (!useSetting("hasFoundPhotos")) return null;
  return (
    <Banner
      look="warning"
      message="Some photos are newer than the restored records."
      action={
        <Button
          label="File them again"
          look="plain"
          onPress={() => navigate("FoundPhotos")}
        />
      }
    />
  );
}
