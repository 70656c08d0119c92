import { deferred } from "../components/deferred";

/** Every screen but the first, which is all that a launch has to load. */
export const screens = {
  PatientEdit: deferred(
    async () =>
      (await import("../features/patients/screens/patient-edit-screen"))
        .PatientEditScreen,
  ),
  PatientDetail: deferred(
    async () =>
      (await import("../features/patients/screens/patient-detail-screen"))
        .PatientDetailScreen,
  ),
  LesionEdit: deferred(
    async () =>
      (await import("../features/body-map/screens/lesion-edit-screen"))
        .LesionEditScreen,
  ),
  LesionDetail: deferred(
    async () =>
      (await import("../features/lesions/screens/lesion-detail-screen"))
        .LesionDetailScreen,
  ),
  Locator: deferred(
    async () =>
      (await import("../features/lesions/screens/locator-screen"))
        .LocatorScreen,
  ),
  Capture: deferred(
    async () =>
      (await import("../features/capture/screens/capture-screen"))
        .CaptureScreen,
  ),
  Review: deferred(
    async () =>
      (await import("../features/capture/screens/review-screen")).ReviewScreen,
  ),
  Viewer: deferred(
    async () =>
      (await import("../features/album/screens/viewer-screen")).ViewerScreen,
  ),
  Album: deferred(
    async () =>
      (await import("../features/album/screens/album-screen")).AlbumScreen,
  ),
  Compare: deferred(
    async () =>
      (await import("../features/compare/screens/compare-screen"))
        .CompareScreen,
  ),
  Share: deferred(
    async () =>
      (await import("../features/sharing/screens/share-screen")).ShareScreen,
  ),
  FoundPhotos: deferred(
    async () =>
      (await import("../features/recovery/screens/found-photos-screen"))
        .FoundPhotosScreen,
  ),
  Settings: deferred(
    async () =>
      (await import("../features/settings/screens/settings-screen"))
        .SettingsScreen,
  ),
  Export: deferred(
    async () =>
      (await import("../features/backup/screens/export-screen")).ExportScreen,
  ),
  Import: deferred(
    async () =>
      (await import("../features/backup/screens/import-screen")).ImportScreen,
  ),
};
