import { centreOf } from "../../src/features/body-map/domain/region-centres";
import { regionNamed } from "../../src/features/body-map/domain/regions";

const site = (name: string) => centreOf(regionNamed(name)!);

export const DEMO_SITES = {
  cheek: site("right cheek"),
  chest: site("left upper chest"),
  forearm: site("left volar forearm"),
  abdomen: site("right upper abdomen"),
  upperBack: site("right upper back"),
  lowerBack: site("left lower back"),
  thigh: site("right anterior thigh"),
  calf: site("left calf"),
};
