import type { Timestamp } from "../../../core/time/timestamps";

interface Stamped {
  readonly id: string;
  readonly updatedAt: Timestamp;
}

interface Listing<P, L, I> {
  readonly patients: readonly P[];
  readonly lesions: readonly L[];
  readonly images: readonly I[];
}

export const NO_RECORDS = { patients: [], lesions: [], images: [] } as const;

export function byId<T extends Stamped>(records: readonly T[]): Map<string, T> {
  const found = new Map<string, T>();
  for (const record of records) found.set(record.id, record);
  return found;
}

/** On a tie neither is, so the version that is here already stays. */
export function isNewer(record: Stamped, other: Stamped): boolean {
  return (
    record.updatedAt !== other.updatedAt &&
    Date.parse(record.updatedAt) > Date.parse(other.updatedAt)
  );
}

export function wins(incoming: Stamped, own: Stamped | undefined): boolean {
  return own === undefined || isNewer(incoming, own);
}

/** Finds whose a lesion is, in records where every reference holds. */
export function ownersIn<
  P extends Stamped,
  L extends Stamped & { readonly patientId: string },
>(records: Omit<Listing<P, L, never>, "images">) {
  const patients = byId(records.patients);
  const lesions = byId(records.lesions);
  return (lesionId: string) => {
    const lesion = lesions.get(lesionId);
    const patient = lesion && patients.get(lesion.patientId);
    if (!lesion || !patient) throw new Error("A record has no owner");
    return { patient, lesion };
  };
}

export interface Counts {
  readonly patients: number;
  readonly lesions: number;
  readonly images: number;
}

export function sumOf({ patients, lesions, images }: Counts): number {
  return patients + lesions + images;
}

export function bytesOf(
  images: readonly { readonly byteSize: number | null }[],
): number {
  return images.reduce((sum, { byteSize }) => sum + (byteSize ?? 0), 0);
}

type AnyListing = Listing<Stamped, Stamped, Stamped>;

export function countsOf({ patients, lesions, images }: AnyListing): Counts {
  return {
    patients: patients.length,
    lesions: lesions.length,
    images: images.length,
  };
}

export interface Surplus {
  /** Records that the other side doesn't have. */
  readonly extra: Counts;
  /** Records of which the other side has an earlier version. */
  readonly newer: Counts;
}

export function surplusOf(side: AnyListing, other: AnyListing): Surplus {
  const extra = { patients: 0, lesions: 0, images: 0 };
  const newer = { ...extra };
  for (const kind of ["patients", "lesions", "images"] as const) {
    const others = byId(other[kind]);
    for (const record of side[kind]) {
      const counterpart = others.get(record.id);
      if (!counterpart) extra[kind] += 1;
      else if (isNewer(record, counterpart)) newer[kind] += 1;
    }
  }
  return { extra, newer };
}
