import {
  useConfirm,
  type Question,
} from "../../../components/overlay/use-confirm";
import { RadioGroup } from "../../../components/radio-group";
import { SwitchRow } from "../../../components/switch-row";
import { useDevice } from "../../../core/device-context";
import { useSetting } from "../../../core/library/hooks/use-library";
import { useOwnerCheck } from "../../lock/store/use-owner-check";
import { SettingsCard } from "./settings-card";
import { useSettingsChange } from "./use-settings-change";

const TIMEOUTS = [
  { value: 0, label: "Immediately" },
  { value: 60, label: "1 minute" },
  { value: 5 * 60, label: "5 minutes" },
  { value: 15 * 60, label: "15 minutes" },
];

const NEEDS_PASSCODE: Question = {
  title: "Set a passcode first",
  message:
    "The app lock uses this phone's passcode, and none is set. Set one in the phone's Settings, under Face ID & Passcode on an iPhone or Screen lock on Android.",
  action: "OK",
  cancel: null,
};

export function LockCard() {
  const { authenticator } = useDevice();
  const enabled = useSetting("lockEnabled");
  const timeoutSec = useSetting("lockTimeoutSec");
  const change = useSettingsChange();
  const isOwner = useOwnerCheck();
  const confirm = useConfirm();

  async function turnLock(on: boolean) {
    // When the phone can't say, the prompt is left to find out.
    if (!(await authenticator.hasPasscode().catch(() => true))) {
      await confirm(NEEDS_PASSCODE);
    } else if (on || (await isOwner("Turn off the app lock"))) {
      await change({ lockEnabled: on });
    }
  }

  return (
    <SettingsCard>
      <SwitchRow
        label="App lock"
        hint={
          enabled
            ? "Opening Macule takes your face, fingerprint or passcode."
            : "Anyone who holds this phone unlocked can open Macule."
        }
        on={enabled}
        onChange={turnLock}
      />
      <RadioGroup
        label="Lock after leaving the app"
        options={TIMEOUTS}
        value={timeoutSec}
        disabled={!enabled}
        onChange={(lockTimeoutSec) => change({ lockTimeoutSec })}
      />
    </SettingsCard>
  );
}
