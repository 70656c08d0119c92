import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useOverlays } from "../../../components/overlay/overlay-store";

/** Shows at each new `copy`, and never over another lesion's settings or another screen. */
export function useClampingToast(message: string | null, copy: unknown) {
  const { showToast, withdrawToast } = useOverlays();
  const navigation = useNavigation();
  useEffect(() => {
    if (!message) return;
    const withdraw = () => withdrawToast(message);
    const stopListening = navigation.addListener("blur", withdraw);
    showToast(message);
    return () => {
      stopListening();
      withdraw();
    };
  }, [showToast, withdrawToast, navigation, message, copy]);
}
