import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { useStore } from "zustand";
import { useCover } from "../../../components/cover";
import { useToast } from "../../../components/overlay/use-toast";
import { changeSettings } from "../../../core/library/edits/settings-edits";
import { useLibrary } from "../../../core/library/hooks/use-library";
import type { ImageKind } from "../../../core/library/records";
import type { PatientFile } from "../data/use-patient-file";
import { AUTO_SETTINGS, fitToCamera } from "../domain/camera-settings";
import { historyOf } from "../domain/history";
import { clampingMessage } from "../domain/settings-wording";
import { createAimStore, type AimStart } from "../store/aim-store";
import { useBatchStore } from "../store/use-batch";
import { useAwakeUntilIdle } from "./use-awake-until-idle";
import { useCamera } from "./use-camera";
import { useClampingToast } from "./use-clamping-toast";

/** The camera, what it is aimed at, and the shutter that joins the two. */
export function useCapture(
  { patient, lesions, images }: PatientFile,
  start: AimStart,
) {
  const library = useLibrary();
  const batchStore = useBatchStore();
  const toast = useToast();
  const camera = useCamera();
  const stir = useAwakeUntilIdle(camera.active);
  const [{ state, ...actions }] = useState(() => createAimStore(start, images));
  const { lesionId, kind, round, wanted, copied } = useStore(state);

  const capabilities = camera.running?.capabilities;
  const settings = useMemo(
    () => (capabilities ? fitToCamera(wanted, capabilities) : AUTO_SETTINGS),
    [wanted, capabilities],
  );
  const history = useMemo(
    () => historyOf(images, lesionId, kind),
    [images, lesionId, kind],
  );

  const clamping =
    copied && capabilities ? clampingMessage(copied.settings, settings) : null;
  useClampingToast(clamping, copied);

  const lesionBy = (wantedId: string | null) =>
    lesions.find(({ id }) => id === wantedId);

  async function shoot() {
    if (!camera.running) return;
    stir();
    const aim = state.getState();
    const fitted = fitToCamera(aim.wanted, camera.running.capabilities);
    const shot = await batchStore.take(camera.running, {
      patientId: patient.id,
      patientLabel: patient.label,
      lesionId: aim.lesionId,
      lesionLabel: lesionBy(aim.lesionId)?.label ?? null,
      round: aim.round,
      kind: aim.kind,
      settings: fitted,
    });
    if (shot && shot.zoom !== fitted.zoom) {
      toast("The phone couldn't deliver 2×. That shot was kept whole, as 1×.");
    }
  }

  const canShoot = camera.active && camera.running !== null;
  const listening = useCover() === "none" && canShoot;
  const shootByButton = useEffectEvent(shoot);
  useEffect(() => {
    if (listening)
      return library.device.buttons.onShutter(() => shootByButton());
  }, [library, listening]);

  function changeKind(changes: Partial<ImageKind>) {
    actions.changeKind(changes);
    changeSettings(library, { captureKind: state.getState().kind }).catch(() =>
      toast("This choice applies now, but couldn't be kept for next time."),
    );
  }

  return {
    ...actions,
    changeKind,
    shoot,
    stir,
    camera,
    canShoot,
    capabilities,
    settings,
    kind,
    round,
    history,
    lesion: lesionBy(lesionId),
    copiedImageId: capabilities && copied?.imageId,
    clamped: clamping !== null,
  };
}

export type Capture = ReturnType<typeof useCapture>;
