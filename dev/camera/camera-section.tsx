import { Check, Section, Select } from "../panel/controls";

export function CameraSection() {
  return (
    <Section title="Camera">
      <Select
        label="Sensor"
        setting="sensorMegapixels"
        options={{ "12 MP": 12, "48 MP": 48 }}
      />
      <Select
        label="Manual controls"
        setting="manualControls"
        options={{ Full: "full", Narrow: "narrow", Absent: "absent" }}
      />
      <Check label="Camera permission" setting="cameraAllowed" />
    </Section>
  );
}
