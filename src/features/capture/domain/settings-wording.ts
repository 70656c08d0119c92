import type { CameraSettings, Zoom } from "../../../core/device/camera";
import { dotted } from "../../../core/text/dotted";

const AUTO = "Auto";
const unbroken = (text: string) => text.replaceAll(" ", "\u00a0");

export function focusText(position: number | null): string {
  return position === null ? AUTO : position.toFixed(2);
}

export function exposureText(bias: number | null): string {
  if (bias === null) return AUTO;
  const amount = Math.abs(bias).toFixed(1);
  return amount === "0.0" ? amount : `${bias > 0 ? "+" : "−"}${amount}`;
}

export function whiteBalanceText(kelvin: number | null): string {
  return kelvin === null ? AUTO : `${Math.round(kelvin)} K`;
}

export function zoomText(zoom: Zoom): string {
  return zoom === "2x" ? "2×" : "1×";
}

/** "+0.7 EV · 5200 K · 2×". */
export function settingsText(settings: CameraSettings): string {
  const { exposureBias } = settings;
  return dotted(
    exposureBias === null ? AUTO : `${exposureText(exposureBias)} EV`,
    unbroken(whiteBalanceText(settings.whiteBalanceKelvin)),
    settings.zoom === "2x" && zoomText(settings.zoom),
  );
}

/** Names each copied value that the camera couldn't take; null when it took all. */
export function clampingMessage(
  copied: Partial<CameraSettings>,
  fitted: CameraSettings,
): string | null {
  const moved = (name: keyof CameraSettings) =>
    name in copied && copied[name] !== fitted[name];
  const changes = [
    moved("exposureBias") && `exposure is ${exposureText(fitted.exposureBias)}`,
    moved("whiteBalanceKelvin") &&
      `white balance is ${unbroken(whiteBalanceText(fitted.whiteBalanceKelvin))}`,
    moved("tint") && fitted.tint !== null && "tint is at its limit",
    moved("focusPosition") && `focus is ${focusText(fitted.focusPosition)}`,
    moved("zoom") && `zoom is ${zoomText(fitted.zoom)}`,
  ].filter(Boolean);
  return changes.length > 0
    ? `Limited to this camera's range: ${changes.join(", ")}.`
    : null;
}
