export const DISCLAIMER = {
  purpose:
    "Macule photographs and organizes skin images for clinicians. It does not analyze, measure or diagnose, and it is not for self-assessment.",
  calibration:
    "Images are not calibrated: their size and colour depend on the phone, the dermatoscope and the light.",
  storage:
    "The library stays on this phone, encrypted, and is left out of cloud and computer backups. An export is its only backup.",
};
