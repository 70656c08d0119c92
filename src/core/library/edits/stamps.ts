import { stampAfter, type Timestamp } from "../../time/timestamps";
import type { Library } from "../library";

export function newRecord({ device }: Library) {
  const now = device.clock.now().toISOString();
  return { id: device.crypto.randomUuid(), createdAt: now, updatedAt: now };
}

export function revised<T extends { readonly updatedAt: Timestamp }>(
  { device }: Library,
  record: T,
  changes: Partial<NoInfer<T>>,
): T {
  const updatedAt = stampAfter(record.updatedAt, device.clock.now());
  return { ...record, ...changes, updatedAt };
}
