import type { Device } from "./device/device";
import { requiredContext } from "./required-context";

export const [DeviceProvider, useDevice] = requiredContext<Device>("device");
