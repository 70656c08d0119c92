import { lockRig } from "../../../../test/lock-rig";

async function unlocked(lockTimeoutSec) {
  const rig = lockRig({ lockTimeoutSec });
  expect(await rig.play("ask", "confirmed", 30)).toBe("library");
  return rig;
}

/** The orders in which phones report a prompt that takes the user 20 seconds. */
const PROMPTS = Object.entries({
  "iOS, answer first": (answer) => ["ask", "inactive", 20, answer, 2, "active"],
  "iOS, return first": (answer) => ["ask", "inactive", 20, "active", 1, answer],
  "Android, answer first": (answer) => [
    "ask",
    "background",
    20,
    answer,
    1,
    "active",
  ],
  "Android, return first": (answer) => [
    "ask",
    "background",
    20,
    "active",
    1,
    answer,
  ],
  "Android, in the foreground": (answer) => ["ask", 20, answer],
});

describe("time away", () => {
  test("a launch is locked, unless the lock is off", async () => {
    expect(await lockRig().play()).toBe("lock");
    const off = lockRig({ lockEnabled: false });
    expect(await off.play("background", 9999, "active")).toBe("library");
  });

  test.each([60, 300, 900])(
    "locks at %i s, and not before",
    async (timeout) => {
      const { play } = await unlocked(timeout);
      expect(await play("background", timeout - 0.5, "active")).toBe("library");
      expect(await play("background", timeout - 0.5, "active")).toBe("library");
      expect(await play("background", timeout, "active")).toBe("lock");
    },
  );

  test("Immediately locks after no time at all", async () => {
    const { play } = await unlocked(0);
    expect(await play("inactive", "active")).toBe("lock");
  });

  test("counts from the first step out of the foreground", async () => {
    const { play } = await unlocked(60);
    await play("inactive", 25, "background", 25, "inactive", 10);
    expect(await play("active")).toBe("lock");
  });

  test("the library is already hidden before the return is heard", async () => {
    const { play } = await unlocked(900);
    expect(await play("inactive")).toBe("curtain");
  });

  test("a lower uptime locks", async () => {
    const { play, clocks } = await unlocked(900);
    await play("background");
    clocks.uptimeMs -= 1;
    expect(await play("active")).toBe("lock");
  });
});

describe.each(PROMPTS)("the app's own prompt on %s", (_, prompt) => {
  test("unlocks without locking again", async () => {
    const { play } = lockRig({ lockTimeoutSec: 0 });
    expect(await play(...prompt("confirmed"))).toBe("library");
    expect(await play("background", "active")).toBe("lock");
  });

  test.each(["cancelled", "failed", "locked-out"])(
    "%s changes nothing",
    async (answer) => {
      expect(await lockRig().play(...prompt(answer))).toBe("lock");
      const { play, outcomes } = await unlocked(0);
      expect(await play(...prompt(answer))).toBe("library");
      expect(await outcomes.at(-1)).toBe(answer);
    },
  );
});

describe("a prompt that goes wrong", () => {
  test.each([
    ["left on iOS", ["inactive", "background", 1, "active"]],
    ["out of sight for a minute", ["background", 60, "active"]],
    ["silent since the return", ["background", 1, "active", 5]],
    ["replaced by another", [2, "ask"]],
  ])("one that was %s can't unlock late", async (_, steps) => {
    const { play, answer, outcomes } = lockRig();
    await play("ask", ...steps);
    await answer(0, "confirmed");
    expect(await play()).toBe("lock");
    expect(await outcomes[0]).toBe("abandoned");
    expect(await play(1, "ask", "confirmed")).toBe("library");
  });

  test.each([
    ["hangs on iOS", 0, ["inactive", "background", "active"]],
    ["hangs on Android", 0, ["background", 1, "active"]],
    ["is cancelled on leaving", 0, ["background", "cancelled", 5, "active"]],
    ["is cancelled on return", 60, ["background", 60, "active", "cancelled"]],
    [
      "is cancelled just before it",
      60,
      ["background", 60, "cancelled", "active"],
    ],
    [
      "is confirmed just before leaving",
      0,
      ["inactive", "confirmed", "background", "active"],
    ],
    [
      "hangs, and the next is cancelled",
      0,
      ["background", 2, "active", "ask", "cancelled"],
    ],
  ])("time away counts when it %s", async (_, timeout, steps) => {
    const { play } = await unlocked(timeout);
    expect(await play("ask", ...steps)).toBe("lock");
  });

  test("one that stays on screen may take as long as it likes", async () => {
    const { play } = lockRig();
    await play("ask", "inactive", 600);
    expect(await play("active", "confirmed")).toBe("library");
  });

  test("an error is a failure", async () => {
    const { play, answer, outcomes } = lockRig();
    await play("ask");
    await answer(0, new Error("The keychain is unavailable"));
    expect(await outcomes[0]).toBe("failed");
    expect(await play()).toBe("lock");
  });

  test("a double tap shows one", async () => {
    const { play, prompts } = lockRig();
    expect(await play("ask", 0.25, "ask", "confirmed")).toBe("library");
    expect(prompts).toHaveLength(1);
  });
});
