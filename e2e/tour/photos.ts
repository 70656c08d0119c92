import { cells, photos, select } from "../support/album";
import { shotCard, takePhotos, tray } from "../support/capture";
import { stopAtDialog, type Leg } from "./leg";

export const capture: Leg = async (app, stop) => {
  await app.open("demo");
  await app.phone("set", { sensorMegapixels: 48 });
  await app.press(/^P-01/, "Start follow-up", "Next lesion");
  await takePhotos(app, 2);
  await stop("Capture, in a round", tray(app, 2));
  for (const panel of ["History", "Lesions", "Light"]) {
    await app.press(panel);
    await stop(`Capture: ${panel}`, app.button("Close"));
    await app.press("Close");
  }
  await stopAtDialog(app, stop, /^Last photo/);
  await stopAtDialog(app, stop, "Review", "Assign all");
  await shotCard(app, 1).getByRole("checkbox", { name: "Discard" }).check();
  await stop("Review", app.text("Discarded"));
  await app.press("Enlarge shot 2");
  await stop("Review, one shot", app.control("img", "Shot 2"));
  await app.press("Close", "Save all");
  await stop("Round summary", app.button("Continue follow-up"));
  await stopAtDialog(app, stop, "Set next check");
};

export const album: Leg = async (app, stop) => {
  await app.open("demo");
  await app.press("Album");
  await stop("Album", cells(app));
  await stopAtDialog(app, stop, "Dates");
  await app.press("Patient", /^P-01/);
  await stopAtDialog(app, stop, "Lesion");
  await app.press("Lesion", /^Forearm 1/);
  await select(app, "P-01.* · Forearm 1", 2);
  await stop("Album, selecting", app.heading("2 selected"));
  await app.press("Share");
  await stop("Share", app.button("Share files"));

  await app.press("Back", "Compare");
  await stop("Compare", photos(app));
  await app.control("radio", "Fade").check();
  await app.control("switch", "Line up").check();
  await stop("Compare, lining up", app.button("Turn left"));
  await app.control("radio", "Blink").check();
  await stop("Compare, blinking", app.button(/^(Pause|Flip)$/));

  await app.press("Back", "Clear");
  await app
    .button(/^Open P-01/)
    .first()
    .click();
  await stop("Viewer", photos(app));
  for (const tool of ["Details", "Kind", "Move"])
    await stopAtDialog(app, stop, tool);
};
