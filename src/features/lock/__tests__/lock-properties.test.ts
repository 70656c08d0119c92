import fc from "fast-check";
import { lockRig } from "../../../../test/lock-rig";
import { HANDOVER_MS, HIDDEN_PROMPT_MS } from "../domain/lock-machine";

const timeouts = fc.constantFrom(0, 60, 300, 900);
const often = (weight, fields) => ({ weight, arbitrary: fc.record(fields) });
const happenings = fc.array(
  fc.oneof(
    often(8, {
      move: fc.constantFrom("active", "active", "inactive", "background"),
    }),
    often(5, { wait: fc.constantFrom(0.5, 2, 5, 30, 59, 60, 300, 900) }),
    often(5, { ask: fc.constant(true) }),
    often(6, {
      answer: fc.oneof(
        fc.constant("confirmed"),
        fc.constantFrom("cancelled", "failed", "locked-out"),
      ),
      promptsAgo: fc.constantFrom(1, 1, 1, 2),
    }),
    often(1, { wallHours: fc.constantFrom(-24, -1, 1, 24) }),
    often(1, { reboot: fc.constant(true) }),
  ),
  { maxLength: 50, size: "max" },
);

/**
 * Keeps a diary of what the phone did, and judges from the whole of it, where
 * the machine has only its state.
 */
function witness(lockTimeoutSec) {
  const rig = lockRig({ lockTimeoutSec });
  const prompts = [];
  const absences = [];
  let presence = "active";
  let turn = 0;
  let bootTurn = 0;
  const now = () => ({ turn, ms: rig.clocks.uptimeMs });

  async function move(to) {
    if (to === presence) return;
    if (presence === "active") absences.push({ left: now() });
    const absence = absences.at(-1);
    if (to === "active") absence.back = now();
    if (to === "background") absence.hidden ??= now();
    if (to === "background" && presence === "inactive")
      absence.walkedOut ??= now();
    presence = to;
    await rig.play(to);
  }

  async function happen({ wait, ask, answer, wallHours, reboot, ...rest }) {
    turn += 1;
    if (rest.move) await move(rest.move);
    if (wait) await rig.play(wait);
    if (wallHours) rig.clocks.wallMs += wallHours * 3_600_000;
    if (ask) await rig.play("ask");
    if (rig.prompts.length > prompts.length) prompts.push({ asked: now() });
    const index = prompts.length - rest.promptsAgo;
    if (answer && index >= 0 && !prompts[index].answered) {
      const replaced = rest.promptsAgo > 1;
      Object.assign(prompts[index], { answer, answered: now(), replaced });
      await rig.answer(index, answer);
    }
    if (reboot) {
      await move("active");
      await move("background");
      rig.clocks.uptimeMs /= 2;
      bootTurn = turn;
      await move("active");
    }
  }

  function wasAnsweredInTime({ asked, answered, replaced }) {
    if (!answered || replaced) return false;
    const meanwhile = (at) => at?.turn > asked.turn && at.turn < answered.turn;
    return !absences.some(
      ({ walkedOut, hidden, back }) =>
        meanwhile(walkedOut) ||
        (meanwhile(hidden) && answered.ms - asked.ms >= HIDDEN_PROMPT_MS) ||
        (meanwhile(back) && answered.ms - back.ms >= HANDOVER_MS),
    );
  }

  function isAuthenticationDue() {
    const heard = prompts.filter(wasAnsweredInTime);
    const wasOwnPrompt = ({ left, back, walkedOut }) =>
      !walkedOut &&
      heard.some(
        ({ asked, answered }) =>
          asked.turn < left.turn &&
          answered.turn > left.turn &&
          Math.abs(answered.ms - back.ms) < HANDOVER_MS,
      );
    const dueTurns = absences
      .filter(({ left, back }) => back?.ms - left.ms >= lockTimeoutSec * 1000)
      .filter((absence) => !wasOwnPrompt(absence))
      .map(({ back }) => back.turn);
    const dueSince = Math.max(bootTurn, ...dueTurns);
    return !heard.some(
      ({ answer, asked }) => answer === "confirmed" && asked.turn > dueSince,
    );
  }

  const mayShowLibrary = () => presence === "active" && !isAuthenticationDue();
  return { play: rig.play, happen, mayShowLibrary };
}

test("the library shows exactly when no authentication is due", async () => {
  let timesShown = 0;
  await fc.assert(
    fc.asyncProperty(timeouts, happenings, async (timeout, history) => {
      const { play, happen, mayShowLibrary } = witness(timeout);
      for (const happening of history) {
        await happen(happening);
        const shown = (await play()) === "library";
        if (shown !== mayShowLibrary()) return false;
        timesShown += Number(shown);
      }
      return true;
    }),
    { numRuns: 3000 },
  );
  expect(timesShown).toBeGreaterThan(3000);
});

test("whatever came before, the owner gets in with one prompt", async () => {
  await fc.assert(
    fc.asyncProperty(
      timeouts,
      happenings,
      fc.constantFrom("inactive", "background"),
      fc.shuffledSubarray(["confirmed", "active"], { minLength: 2 }),
      async (timeout, history, underPrompt, ending) => {
        const { play, happen } = witness(timeout);
        for (const happening of history) await happen(happening);
        await play("active", 1, "ask", underPrompt, 10);
        expect(await play(...ending)).toBe("library");
      },
    ),
    { numRuns: 500 },
  );
});
