import type { Library } from "../library";
import type { Settings } from "../settings";

export function changeSettings(
  library: Library,
  settings: Partial<Settings>,
): Promise<void> {
  return library.edit(() => ({ settings }));
}
