export const GUIDE = [
  {
    title: "Patients and lesions",
    paragraphs: [
      "Add a patient with the + button. Only a label is needed: name, date of birth and record number are optional. Search finds a label, a name or a record number.",
      "Open the patient, choose “Add lesion” and tap the site on the body. Drag to turn it and pinch to come closer. L and R are the patient's left and right. “Choose from list” finds a site by name instead.",
    ],
  },
  {
    title: "Taking photos",
    paragraphs: [
      "In Capture, each shot belongs to the lesion named on screen when you press the shutter. “Lesions” switches to another, or adds one, without leaving the camera.",
      "Focus, exposure and white balance stay on Auto until you move them. Mark whether the dermatoscope is on, and whether its light is polarized or UV: these stay set for the next shots. 2× appears on phones whose main camera has 48 MP or more.",
      "“History” shows the lesion's earlier photos. “Apply settings” copies a photo's exposure and white balance. Any of these photos can lie over the live picture as a ghost, to line up the shot.",
    ],
  },
  {
    title: "Reviewing and saving",
    paragraphs: [
      "In Review, discard the shots that you don't want, give each of the others a lesion, then choose “Save all”.",
      "Until then they aren't in the library. They outlast the app lock, but are deleted if Macule is closed.",
    ],
  },
  {
    title: "Follow-up visits",
    paragraphs: [
      "“Start follow-up” goes through a patient's lesions from head to toe, and sets the camera as it was for each one's last photo. “Next lesion” moves on. Save part-way, and the next round continues with those that are left.",
      "To find a mole again, put a ring around it on a photo taken without the dermatoscope. That photo becomes the lesion's locator.",
      "A lesion can have a note and a next-check date. From that date its patient shows under “Due”, until you set another date or none.",
    ],
  },
  {
    title: "Album and Compare",
    paragraphs: [
      "Album holds every image, with filters for patient, lesion, dates and UV. Select images there to share, compare or delete them.",
      "Compare puts two images side by side, zoomed together or separately. It can also fade or blink between them, and you can turn and shift one to line them up. From a lesion it opens on the first and the latest image.",
    ],
  },
  {
    title: "Sharing images",
    paragraphs: [
      "Share makes PNG, HEIC or JPEG files, separately or in a ZIP. They are named after the lesion's label and the time, and are not encrypted.",
      "They never hold a location. “Include metadata” adds only the capture date, the zoom and the UV mark.",
    ],
  },
  {
    title: "Mending a mistake",
    paragraphs: [
      "A saved image can be moved to another lesion, and a lesion to another patient. “Edit”, on a lesion's screen, changes its label or site.",
      "Archive a lesion that you no longer follow: it keeps its photos and leaves the follow-up round. Deleting can't be undone.",
    ],
  },
  {
    title: "Backing up and changing phones",
    paragraphs: [
      "Cloud and computer backups leave the library out. Export writes it to one encrypted file; keep that off the phone. Nobody can recover its password.",
      "Import reads such a file on this phone or another. “Merge” keeps the newer of each record and deletes nothing. “Replace” puts the file's library in place of this one. “Check an export” reads a whole file and changes nothing.",
    ],
  },
  {
    title: "The lock and privacy",
    paragraphs: [
      "With “App lock” on, Macule locks at every launch, and when you have been away for the time that you chose. Anyone who can unlock this phone can unlock Macule.",
      "Macule has no account and never connects to the internet. Nothing leaves the phone unless you share or export it.",
    ],
  },
];
