import {
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { InApp } from "../../../../../test/in-app";
import {
  addPatientWithLesion,
  openTestLibrary,
} from "../../../../../test/test-library";
import { OverlayHost } from "../../../../components/overlay/overlay-host";
import { LesionEditor } from "../lesion-editor";

const UNHURRIED = { timeout: 30_000 };
const press = async (name) =>
  fireEvent.press(await screen.findByRole("button", { name }, UNHURRIED));

test("a failed save loses nothing, and further taps on Save add the lesion once", async () => {
  const { device, library } = await openTestLibrary();
  const { patientId } = await addPatientWithLesion(library);
  const onSaved = jest.fn();
  // In the background, no canvas is started.
  jest.spyOn(device.presence, "current").mockReturnValue("background");
  render(
    <InApp library={library}>
      <OverlayHost>
        <LesionEditor
          patientId={patientId}
          onSaved={onSaved}
          onClose={jest.fn()}
        />
      </OverlayHost>
    </InApp>,
  );
  await press("Choose from list");
  await press(/^Frontal scalp/);

  jest.spyOn(library, "edit").mockRejectedValueOnce(new Error("ENOSPC"));
  await press("Save");
  await screen.findByText(/storage is full/, {}, UNHURRIED);
  await press("OK");
  expect(onSaved).not.toHaveBeenCalled();

  await press("Save");
  await waitFor(() => expect(onSaved).toHaveBeenCalled(), UNHURRIED);
  await press("Save");
  const lesions = await waitFor(
    () => library.records.listLesions(patientId),
    UNHURRIED,
  );
  expect(library.edit).toHaveBeenCalledTimes(2);
  expect(lesions).toMatchObject([
    { number: 1 },
    { number: 2, label: "Scalp 1", siteDetail: "frontal scalp" },
  ]);
  expect(onSaved.mock.calls).toEqual([[lesions[1].id]]);
});
