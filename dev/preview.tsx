import type { ReactNode } from "react";
import { createRoot } from "react-dom/client";
import { App } from "../src/app";
import { previewDevice } from "./device/preview-device";
import { DevicePanel } from "./panel/device-panel";
import { SystemLayer } from "./panel/system-layer";
import { storage } from "./storage/storage-client";
import { phone } from "./world/phone";

declare global {
  interface Window {
    /** The device panel's controls, for a viewport too small to show it. */
    phone: typeof phone;
  }
}

function mount(id: string, content: ReactNode) {
  createRoot(document.getElementById(id)!).render(content);
}

export async function startPreview() {
  window.phone = phone;
  await storage.ready();
  const wanted = new URLSearchParams(location.search).get("library");
  if (wanted !== null) {
    const { fillLibrary } = await import("./libraries/fill-library");
    await fillLibrary(previewDevice, wanted);
    history.replaceState(null, "", location.pathname);
  }
  mount("app", <App device={previewDevice} />);
  mount("system", <SystemLayer />);
  mount("panel", <DevicePanel />);
}
