import { useAction } from "../../../components/use-action";
import { changeSettings } from "../../../core/library/edits/settings-edits";
import { useLibrary } from "../../../core/library/hooks/use-library";
import type { Settings } from "../../../core/library/settings";

/** Saves at once, and says so if it can't. */
export function useSettingsChange() {
  const library = useLibrary();
  const { run } = useAction();
  return (settings: Partial<Settings>) =>
    run("Couldn't save the setting", () => changeSettings(library, settings));
}
