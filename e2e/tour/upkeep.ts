import {
  chooseFile,
  enterNewPassword,
  enterPassword,
  exportedBy,
} from "../support/backup";
import { unlock } from "../support/unlock";
import { stopAtDialog, type Leg } from "./leg";

export const settings: Leg = async (app, stop) => {
  await app.open("demo");
  await app.press("Settings");
  await stop("Settings", app.button("Export"));

  await app.press("Export", "Create export");
  await stop("Export", app.text("Use at least 8 characters."));
  await enterNewPassword(app);
  await app.press("Create export");
  const file = await exportedBy(app, "Share export");
  await stop("Export, shared", app.button("It arrived"));
  await app.press("It arrived", "Done", "Import");
  await stop("Import", app.button("Choose file"));
  await chooseFile(app, file);
  await enterPassword(app, "not the password");
  await stop("Import, refused", app.text("Password incorrect"));
  await enterPassword(app);
  await stop("Import, preview", app.button("Merge"));
  await app.press("Merge");
  await stop("Import, done", app.button("Done"));
  await app.press("Done");

  for (const section of ["Capture", "Library", "Disclaimer", "About & help"]) {
    await app.control("tab", section).click();
    await stop(`Settings: ${section}`, app.control("tab", section));
  }
  await stopAtDialog(app, stop, "Guide", "Follow-up visits");
};

export const recovery: Leg = async (app, stop) => {
  await app.open("demo");
  await app.press(/^P-01/, /^Open Forearm 1/, "Capture", "Take photo");
  await stop("Capture", app.button("1 shot in the tray"));
  await app.press("Review", "Save all");
  await app.button("Edit lesion").waitFor();

  await app.restart("damageDatabase");
  await stop("Damaged database", app.text("The last good snapshot holds"));
  await app.press("Restore the snapshot", "Authenticate");
  await unlock(app);
  await stop("Patients, with a banner", app.button("File them again"));
  await app.press("File them again");
  await stop("Photos to file again", app.button("Choose lesion"));

  await app.phone("set", { keysReadable: false });
  await app.restart();
  await stop("Unreadable key", app.button("Restore from an export"));
};
