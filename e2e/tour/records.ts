import { chooseSite } from "../support/add-lesion";
import { unlock } from "../support/unlock";
import { stopAtDialog, type Leg } from "./leg";

export const firstUse: Leg = async (app, stop) => {
  await app.page.goto("/");
  await app.press("Unlock", "Lock out");
  await stop("Lock", app.text("Too many attempts"));
  await unlock(app);
  await stop("First launch", app.button("I understand"));
  await app.press("I understand");
  await stop("Patients, empty", app.text("No patients yet"));
  await app.press("Album");
  await stop("Album, empty", app.text("No images yet"));

  await app.press("Back", "Add");
  await app.field("Day").fill("44");
  await app.press("Save");
  await stop("Patient Edit, with errors", app.page.getByRole("alert"));
  await stopAtDialog(app, stop, "Back");
  await app.field("Day").clear();
  await app.field("Label").fill("P-01");
  await app.press("Save");
  await stop("Patient Detail, empty", app.button("Front view"));
  await app.press("Add lesion");
  await stopAtDialog(app, stop, "Choose from list");
  await chooseSite(app, "left forearm");
  await stop("Lesion Edit", app.field("Lesion label"));
  await app.press("Save", "Open Forearm 1");
  await stop("Lesion Detail, empty", app.heading("Forearm 1"));
  await app.phone("set", { cameraAllowed: false });
  await app.press("Capture");
  await stop("Capture, not allowed", app.button(/settings/i));

  await app.phone("set", { hasPasscode: false });
  await app.phone("leaveFor", 20);
  await app.press("Check again");
  await stop("No passcode", app.text("still has no passcode"));
};

export const records: Leg = async (app, stop) => {
  await app.open("demo");
  await stop("Patients", app.button(/^P-01/));
  await app.press(/^P-01/, /^Forearm 1/);
  await stop("Patient Detail", app.button("Front view"));
  await stopAtDialog(app, stop, "Notes");
  await app.press("Edit patient");
  await stop("Patient Edit", app.field("Label"));
  await stopAtDialog(app, stop, "Delete patient");
  await app.press("Back", /^Open Forearm 1/);
  await stop("Lesion Detail", app.button(/^Image of/));
  await stopAtDialog(app, stop, /^Note and next check/);
  await stopAtDialog(app, stop, "More");
  await stopAtDialog(app, stop, "More", "Move to another patient");
  await app.press("Locator");
  await stop("Locator", app.control("img", "Locator photo"));
};
