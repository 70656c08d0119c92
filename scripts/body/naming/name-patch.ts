import type { RegionKey } from "../../../src/features/body-map/domain/region-table";
import type { Patch } from "../left-half";
import type { Human } from "../makehuman";
import { nameArm } from "./arm";
import { nameHead } from "./head";
import { nameLeg } from "./leg";
import { nameTrunk } from "./trunk";

/** The borders in this folder are model-labelled, in metres on the one fixed shape. */
export function namePatch(patch: Patch, human: Human): RegionKey {
  return (
    nameHead(patch) ??
    nameArm(patch, human) ??
    nameLeg(patch, human) ??
    nameTrunk(patch)
  );
}
