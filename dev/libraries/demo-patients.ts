import type { PatientDetails, Site } from "../../src/core/library/records";
import { DEMO_SITES as at } from "./demo-sites";

interface DemoLesion {
  readonly label: string;
  readonly site: Site;
  readonly note?: string;
  readonly nextCheckInDays?: number;
  readonly archived?: boolean;
  readonly hasUV?: boolean;
  readonly hasLocator?: boolean;
}

interface DemoPatient extends Partial<PatientDetails> {
  readonly label: string;
  readonly visitsDaysAgo: readonly number[];
  readonly lesions: readonly DemoLesion[];
}

/** All made up. */
export const DEMO_PATIENTS: readonly DemoPatient[] = [
  {
    label: "P-01",
    name: "Élodie Marchand",
    birthDate: "1971-04-09",
    recordNumber: "48213",
    notes: "Seen every six months.",
    visitsDaysAgo: [550, 372, 186],
    lesions: [
      {
        label: "Forearm 1",
        site: at.forearm,
        note: "Just below the watch strap.",
        nextCheckInDays: -4,
        hasUV: true,
        hasLocator: true,
      },
      {
        label: "Back 1",
        site: at.upperBack,
        nextCheckInDays: -4,
        hasLocator: true,
      },
      { label: "Cheek 1", site: at.cheek },
      { label: "Abdomen 1", site: at.abdomen },
      { label: "Thigh 1", site: at.thigh },
      { label: "Calf 1", site: at.calf, note: "Excised.", archived: true },
    ],
  },
  {
    label: "P-02",
    name: "Tomasz Wróbel",
    birthDate: "1958-11-23",
    recordNumber: "50977",
    visitsDaysAgo: [130, 37],
    lesions: [
      { label: "Chest 1", site: at.chest, nextCheckInDays: 55, hasUV: true },
      { label: "Back 1", site: at.lowerBack },
    ],
  },
  {
    label: "P-03",
    name: "Priya Raman",
    recordNumber: "51340",
    visitsDaysAgo: [205, 100, 12],
    lesions: [{ label: "Thigh 1", site: at.thigh, hasLocator: true }],
  },
  {
    label: "P-04",
    visitsDaysAgo: [64, 5],
    lesions: [{ label: "Calf 1", site: at.calf }],
  },
  {
    label: "P-05",
    name: "Samuel Okafor",
    birthDate: "1984-02-17",
    visitsDaysAgo: [420, 58],
    lesions: [
      { label: "Forearm 1", site: at.forearm },
      { label: "Back 1", site: at.upperBack },
    ],
  },
  { label: "P-06", name: "Hannah Lindqvist", visitsDaysAgo: [], lesions: [] },
];
