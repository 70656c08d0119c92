import { useStore } from "zustand";
import { useLibrary } from "../../../core/library/hooks/use-library";
import type { Library } from "../../../core/library/library";
import type { Batch } from "../domain/batch";
import { createBatchStore, type BatchStore } from "./batch-store";

// A batch lasts as long as its library is open, whatever becomes of the screens.
const stores = new WeakMap<Library, BatchStore>();

export function useBatchStore(): BatchStore {
  const library = useLibrary();
  const store = stores.get(library) ?? createBatchStore(library);
  stores.set(library, store);
  return store;
}

export function useBatch(): Batch | null {
  return useStore(useBatchStore().state, ({ batch }) => batch);
}
