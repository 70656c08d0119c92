import type { Patch } from "./left-half";

function commonest<T>(values: readonly T[]) {
  return values
    .map((value) => ({
      value,
      count: values.filter((other) => other === value).length,
    }))
    .sort((a, b) => b.count - a.count)[0];
}

/** Each region's largest connected piece. */
function mainlands<T>(
  patches: readonly Patch[],
  names: readonly T[],
): Set<number> {
  const seen = new Set<number>();
  const largest = new Map<T, { piece: number[]; area: number }>();
  names.forEach((name, start) => {
    if (seen.has(start)) return;
    const piece = new Set([start]);
    let area = 0;
    for (const patch of piece) {
      seen.add(patch);
      area += patches[patch]!.area;
      for (const next of patches[patch]!.neighbours)
        if (names[next] === name) piece.add(next);
    }
    if (area > (largest.get(name)?.area ?? 0))
      largest.set(name, { piece: [...piece], area });
  });
  return new Set([...largest.values()].flatMap(({ piece }) => piece));
}

/** Gives each one-patch spur, and each stray island, to the region around it. */
export function mendRegions<T>(
  patches: readonly Patch[],
  drafted: readonly T[],
): T[] {
  const smooth = [...drafted];
  const around = (patch: number, names: readonly (T | null)[]) =>
    commonest(
      patches[patch]!.neighbours.map((next) => names[next]).filter(
        (name) => name !== null,
      ),
    );
  for (const patch of [...patches.keys(), ...patches.keys()]) {
    const { value, count } = around(patch, smooth)!;
    if (count >= 3) smooth[patch] = value!;
  }

  const kept = mainlands(patches, smooth);
  let names = smooth.map((name, patch) => (kept.has(patch) ? name : null));
  while (names.includes(null)) {
    names = names.map(
      (name, patch, before) => name ?? around(patch, before)?.value ?? null,
    );
  }
  return names as T[];
}
