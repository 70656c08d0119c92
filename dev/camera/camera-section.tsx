import { Check, Section, Select } from "../panel/controls";
import { phone } from "../world/phone";
import { useChosenPhotos } from "./chosen-photos-source";
import { useScene } from "./fixture-source";

function choosePhotos(files: readonly File[]) {
  if (files.length === 0) return;
  useChosenPhotos.setState({ files });
  phone.set({ cameraSource: "photos" });
}

export function CameraSection() {
  const { seed, tone, dermatoscope, isUV } = useScene();
  return (
    <Section title="Camera">
      <Select
        label="Source"
        setting="cameraSource"
        options={{
          "Drawn skin": "fixtures",
          "Photos from disk": "photos",
          Webcam: "webcam",
        }}
      />
      <input
        type="file"
        aria-label="Photos for the camera"
        accept="image/jpeg"
        multiple
        onChange={({ target }) => choosePhotos([...(target.files ?? [])])}
      />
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
      <Select
        label="Delay for each photo"
        setting="cameraDelayMs"
        options={{ None: 0, "0.5 s": 500, "3 s": 3000 }}
      />
      <Check label="Camera permission" setting="cameraAllowed" />
      <button onClick={() => useScene.setState({ seed: seed + 1 })}>
        Other mole
      </button>
      <button onClick={() => useScene.setState({ tone: tone + 1 })}>
        Other skin
      </button>
      <button
        onClick={() => useScene.setState({ dermatoscope: !dermatoscope })}
      >
        {dermatoscope ? "Unmount" : "Mount"}
      </button>
      <button onClick={() => useScene.setState({ isUV: !isUV })}>
        {isUV ? "White lamp" : "UV lamp"}
      </button>
    </Section>
  );
}
