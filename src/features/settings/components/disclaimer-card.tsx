import { Text } from "../../../components/text";
import { DISCLAIMER } from "../../launch/domain/disclaimer";
import { SettingsCard } from "./settings-card";

export function DisclaimerCard() {
  return (
    <SettingsCard title="Disclaimer">
      {DISCLAIMER.map((paragraph) => (
        <Text key={paragraph} color="second">
          {paragraph}
        </Text>
      ))}
    </SettingsCard>
  );
}
