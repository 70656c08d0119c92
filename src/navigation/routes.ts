/** Params are ids, never records. */
export type Routes = {
  Patients: undefined;
  PatientEdit: { patientId?: string };
  PatientDetail: { patientId: string };
  /** Adds a lesion, or with `lesionId` edits its site and label. */
  LesionEdit: { patientId: string; lesionId?: string };
  LesionDetail: { lesionId: string };
  Locator: { imageId: string };
  Capture: { patientId: string; lesionId?: string; followUp?: boolean };
  Review: undefined;
  Viewer: { imageId: string };
  Album: { patientId?: string };
  Compare: {
    /** More than one pair after a follow-up round. */
    pairs: readonly (readonly [leftImageId: string, rightImageId: string])[];
  };
  Share: { imageIds: readonly string[] };
  FoundPhotos: undefined;
  Settings: undefined;
  Export: undefined;
  Import: { checkOnly?: boolean };
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type its hooks
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
