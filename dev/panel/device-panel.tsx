import { useState } from "react";
import { CameraSection } from "../camera/camera-section";
import { phone } from "../world/phone";
import { Check, Section, Select } from "./controls";

/** The phone's outside world. */
export function DevicePanel() {
  const [minutes, setMinutes] = useState("2");
  return (
    <div style={{ font: "13px system-ui, sans-serif", color: "#1c2b31" }}>
      <CameraSection />
      <Section title="Phone">
        <Check label="Passcode set" setting="hasPasscode" />
        <Check label="Keychain readable" setting="keysReadable" />
        <Check label="HEIC encoder" setting="encodesHeic" />
        <Select
          label="Disk"
          setting="disk"
          options={{
            Roomy: "roomy",
            "Nearly full": "nearly full",
            Full: "full",
          }}
        />
      </Section>
      <Section title="Time">
        <label>
          Minutes{" "}
          <input
            type="number"
            value={minutes}
            onChange={({ target }) => setMinutes(target.value)}
            style={{ width: 52 }}
          />
        </label>
        <button onClick={() => phone.leaveFor(Math.abs(Number(minutes)))}>
          Leave for that long
        </button>
        <button onClick={() => phone.moveWallClock(Number(minutes))}>
          Move the wall clock
        </button>
        <button onClick={phone.leave}>Leave</button>
        <button onClick={phone.comeBack}>Return</button>
      </Section>
      <Section title="App">
        <button onClick={phone.forceQuit}>Force-quit</button>
        <button onClick={phone.reboot}>Reboot</button>
        <button onClick={phone.damageDatabase}>Damage the database</button>
        <button onClick={() => phone.wipe()}>Wipe</button>
        <button onClick={() => phone.wipe("demo")}>
          Wipe, then demo library
        </button>
        <button onClick={() => phone.wipe("large")}>
          Wipe, then large library
        </button>
      </Section>
      The space bar is the hardware shutter, and Escape closes a dialog.
    </div>
  );
}
