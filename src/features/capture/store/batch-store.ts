import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";
import type { RunningCamera } from "../../../core/device/camera";
import { reasonFor, Refusal } from "../../../core/errors";
import { saveShots } from "../../../core/library/edits/image-edits";
import type { Library } from "../../../core/library/library";
import type { ImageKind } from "../../../core/library/records";
import { createShotTaker, type ShotRequest } from "../data/shot-taker";
import { keptShots, shotCount, type Batch, type Shot } from "../domain/batch";

type ShotChanges = Partial<ImageKind & Pick<Shot, "lesionId" | "discarded">>;

interface ShutterPress extends ShotRequest, Pick<Batch, "round"> {
  readonly lesionLabel: string | null;
}

interface FailedShot {
  /** What has to be photographed again. */
  readonly subject: string;
  readonly reason: string;
}

interface BatchState {
  readonly batch: Batch | null;
  /** Those that the user has yet to be told of. */
  readonly failed: readonly FailedShot[];
}

export type BatchStore = ReturnType<typeof createBatchStore>;

function assigned({ lesionId, ...shot }: Shot) {
  if (lesionId === null) throw new Refusal("Every kept image needs a lesion.");
  return { ...shot, lesionId };
}

export function createBatchStore(library: Library) {
  const state = createStore<BatchState>(() => ({ batch: null, failed: [] }));
  const takeShot = createShotTaker(library);
  // A discard during a save would remove files from under their new rows.
  const closing = new Mutex();
  let lastTurn = 0;

  const current = () => state.getState().batch;
  const isAwaited = (turn: number) =>
    current()?.arriving.some((press) => press.turn === turn);

  function update(change: (batch: Batch) => Partial<Batch>) {
    const before = current();
    const batch = before && { ...before, ...change(before) };
    state.setState({ batch: batch && shotCount(batch) > 0 ? batch : null });
  }

  function admit({ patientId, patientLabel, lesionId, round }: ShutterPress) {
    const before = current();
    const turn = ++lastTurn;
    state.setState({
      batch: {
        patientId,
        patientLabel,
        round: round ?? before?.round ?? null,
        shots: before?.shots ?? [],
        arriving: [...(before?.arriving ?? []), { turn, lesionId }],
      },
    });
    return turn;
  }

  function settle(turn: number, ...arrived: Shot[]) {
    update(({ shots, arriving }) => ({
      shots: [...shots, ...arrived],
      arriving: arriving.filter((press) => press.turn !== turn),
    }));
  }

  function report(press: ShutterPress, reason: string) {
    const subject = press.lesionLabel ?? press.patientLabel;
    state.setState(({ failed }) => ({
      failed: [...failed, { subject, reason }],
    }));
  }

  return {
    state,

    /** Never fails: a shot that didn't join the batch is null, and is in `failed`. */
    async take(camera: RunningCamera, press: ShutterPress) {
      const { patientId = press.patientId } = current() ?? {};
      if (patientId !== press.patientId) {
        report(press, "Another patient's shots are still unsaved.");
        return null;
      }
      const turn = admit(press);
      try {
        const taken = await takeShot(camera, press);
        const { lesionId } = press;
        const shot: Shot = { ...taken, turn, lesionId, discarded: false };
        if (isAwaited(turn)) {
          settle(turn, shot);
          return shot;
        }
        await library.shots.discard([shot]);
      } catch (error) {
        if (isAwaited(turn)) report(press, reasonFor(error));
        settle(turn);
      }
      return null;
    },

    change(ids: readonly string[], changes: ShotChanges) {
      if (closing.isLocked()) return;
      update(({ shots }) => ({
        shots: shots.map((shot) =>
          ids.includes(shot.id) ? { ...shot, ...changes } : shot,
        ),
      }));
    },

    /** Saves the kept shots and deletes the rest. A failure leaves the batch whole. */
    save: () =>
      closing.runExclusive(async () => {
        const batch = current();
        if (!batch) return;
        if (batch.arriving.length > 0) {
          throw new Refusal("A shot is still on its way from the camera.");
        }
        await saveShots(
          library,
          batch.patientId,
          keptShots(batch).map(assigned),
        );
        await library.shots.discard(
          batch.shots.filter((shot) => shot.discarded),
        );
        update(({ shots }) => ({
          shots: shots.filter((shot) => !batch.shots.includes(shot)),
        }));
      }),

    /** Shots still on their way are deleted as they arrive. */
    discard: () =>
      closing.runExclusive(() => {
        const shots = current()?.shots ?? [];
        state.setState({ batch: null });
        return library.shots.discard(shots);
      }),

    acknowledgeFailures: () => state.setState({ failed: [] }),
  };
}
