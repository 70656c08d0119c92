import {
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import { ImportFlow } from "../components/import-flow";

export function ImportScreen({
  route,
}: StaticScreenProps<{ checkOnly?: boolean }>) {
  const { goBack } = useNavigation();
  return <ImportFlow checkOnly={route.params.checkOnly} onClose={goBack} />;
}
