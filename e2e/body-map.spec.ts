import { addLesion } from "./support/add-lesion";
import { expect, test } from "./support/test";

test("adds lesions from the list of sites", async ({ app }) => {
  await app.open();
  await app.button("Add patient").first().click();
  await app.field("Label").fill("P-01");
  await app.press("Save");
  await addLesion(app, "left forearm");
  await addLesion(app, "right upper back", "Mole");
  await expect(
    app.button(/^Forearm 1, lesion 1, Left volar forearm/),
  ).toBeVisible();
  await expect(app.button(/^Mole, lesion 2, Right upper back/)).toBeVisible();
});
