import type { ReactNode } from "react";
import { useSetting } from "../../../core/library/hooks/use-library";
import { FirstLaunchScreen } from "../screens/first-launch-screen";

export function DisclaimerGate({ children }: { readonly children: ReactNode }) {
  return useSetting("disclaimerSeen") ? children : <FirstLaunchScreen />;
}
