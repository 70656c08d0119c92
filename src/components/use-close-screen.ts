import { useNavigation } from "@react-navigation/native";

/** Goes back after slow work, unless the user has left meanwhile: that would close another screen. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
