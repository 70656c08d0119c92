import { useStore } from "zustand";
import { requiredContext } from "../../required-context";
import type { Library } from "../library";
import type { Settings } from "../settings";

export const [LibraryProvider, useLibrary] =
  requiredContext<Library>("library");

export function useSetting<K extends keyof Settings>(name: K): Settings[K] {
  return useStore(useLibrary().state, ({ settings }) => settings[name]);
}
