import { DisclaimerPoints } from "../../launch/components/disclaimer-points";
import { SettingsCard } from "./settings-card";

export function DisclaimerCard() {
  return (
    <SettingsCard title="Disclaimer">
      <DisclaimerPoints />
    </SettingsCard>
  );
}
