import { useNavigation } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { Button } from "../components/button";
import { CrashGuard } from "../components/crash-guard";
import { Ground } from "../components/ground";
import { Notice } from "../components/notice";

/** A crash stays inside its screen, and leaves a way back. */
export function ScreenGuard({ children }: { readonly children: ReactNode }) {
  const navigation = useNavigation();
  return (
    <CrashGuard
      fallback={(retry) => (
        <Ground>
          <Notice
            icon={CircleAlert}
            title="This screen stopped working"
            message="The library is unchanged, and any unsaved shots are kept."
          >
            {navigation.canGoBack() && (
              <Button label="Back" onPress={navigation.goBack} />
            )}
            <Button label="Try again" look="filled" onPress={retry} />
          </Notice>
        </Ground>
      )}
    >
      {children}
    </CrashGuard>
  );
}
