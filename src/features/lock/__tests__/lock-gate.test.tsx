import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from "@testing-library/react-native";
import { Keyboard, Text, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { createStore } from "zustand/vanilla";
import { InApp } from "../../../../test/in-app";
import { createNodeDevice } from "../../../../test/node-device";
import { openTestLibrary } from "../../../../test/test-library";
import { changeSettings } from "../../../core/library/edits/settings-edits";
import { LockGate } from "../components/lock-gate";

test("on a phone the lock also takes the Back button and the keyboard, and lies over iOS's sheets", async () => {
  const presence = createStore(() => "active");
  const backListeners = new Set();
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  const { library } = await openTestLibrary(
    createNodeDevice({
      presence: { current: presence.getState, subscribe: presence.subscribe },
      display: { AboveSheets: FullWindowOverlay },
      buttons: {
        onBack(listener) {
          backListeners.add(listener);
          return () => backListeners.delete(listener);
        },
      },
    }),
  );
  await changeSettings(library, { lockTimeoutSec: 0 });
  render(
    <InApp library={library}>
      <LockGate>
        <Text>P-01</Text>
      </LockGate>
    </InApp>,
    { wrapper: View },
  );
  const mounted = () =>
    screen.queryByText("P-01", { includeHiddenElements: true });
  expect(mounted()).toBeNull();

  await act(async () => fireEvent.press(screen.getByLabelText("Unlock")));
  expect(screen.getByText("P-01")).toBeVisible();
  expect(backListeners.size).toBe(0);

  dismiss.mockClear();
  await act(async () => presence.setState("background"));
  expect(screen.queryByText("P-01")).toBeNull();
  expect(dismiss).not.toHaveBeenCalled();

  await act(async () => presence.setState("active"));
  expect(screen.queryByText("P-01")).toBeNull();
  expect(mounted()).not.toBeNull();
  expect(backListeners.size).toBe(1);
  expect(dismiss).toHaveBeenCalled();
  const overlay = within(screen.UNSAFE_getByType(FullWindowOverlay));
  expect(overlay.getByLabelText("Unlock")).toBeVisible();
});
