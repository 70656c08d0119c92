import type { Picker } from "../../src/core/device/picker";
import { blobReader } from "./blob-reader";
import { pretendDrive } from "./pretend-drive";

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
  });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export const browserPicker: Picker = {
  async pickFile() {
    const file = await chooseFile();
    if (!file) return null;
    return {
      name: file.name,
      size: file.size,
      openReader: async () => blobReader(file),
      release: async () => {},
    };
  },
  pickFolder: async () => pretendDrive,
};
