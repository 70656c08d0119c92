import { createStore } from "zustand/vanilla";
import type { CameraSettings } from "../../../core/device/camera";
import type { Image, ImageKind } from "../../../core/library/records";
import {
  AUTO_SETTINGS,
  lightingOf,
  settingsToRepeat,
} from "../domain/camera-settings";
import { historyOf } from "../domain/history";
import { roundThrough } from "../domain/round";

export interface AimStart {
  readonly lesionId: string | null;
  readonly round: readonly string[] | null;
  readonly kind: ImageKind;
}

/** What the next shot will be of, and how it will be taken. */
interface Aim extends AimStart {
  /** Before they are fitted to the camera. */
  readonly wanted: CameraSettings;
  /** What was last taken over from an earlier image, until the user changes it. */
  readonly copied: {
    readonly imageId: string;
    readonly settings: Partial<CameraSettings>;
  } | null;
}

/**
 * A lesion and its settings change in one step, and the shutter reads them from
 * here, so that no press falls between the two or acts on a stale render.
 */
export function createAimStore(start: AimStart, images: readonly Image[]) {
  const lastPhoto = ({ lesionId, kind }: Aim) =>
    historyOf(images, lesionId, kind)[0];

  function matchedInRound(aim: Aim): Aim {
    if (!aim.round) return aim;
    const image = lastPhoto(aim);
    if (!image) return { ...aim, wanted: AUTO_SETTINGS, copied: null };
    const wanted = settingsToRepeat(image);
    return { ...aim, wanted, copied: { imageId: image.id, settings: wanted } };
  }

  const state = createStore<Aim>(() =>
    matchedInRound({ ...start, wanted: AUTO_SETTINGS, copied: null }),
  );

  function chooseLesion(lesionId: string) {
    const aim = state.getState();
    if (lesionId === aim.lesionId) return;
    const round = aim.round && roundThrough(aim.round, aim.lesionId, lesionId);
    state.setState(matchedInRound({ ...aim, lesionId, round }));
  }

  return {
    state,
    chooseLesion,

    step(by: 1 | -1) {
      const { round, lesionId } = state.getState();
      const next = round?.[round.findIndex((id) => id === lesionId) + by];
      if (next) chooseLesion(next);
    },

    changeKind(changes: Partial<ImageKind>) {
      const before = state.getState();
      const aim = { ...before, kind: { ...before.kind, ...changes } };
      state.setState(
        lastPhoto(aim) === lastPhoto(before) ? aim : matchedInRound(aim),
      );
    },

    adjust(changes: Partial<CameraSettings>) {
      state.setState(({ wanted }) => ({
        wanted: { ...wanted, ...changes },
        copied: null,
      }));
    },

    applySettings(image: Image) {
      const settings = lightingOf(image);
      state.setState(({ wanted }) => ({
        wanted: { ...wanted, ...settings },
        copied: { imageId: image.id, settings },
      }));
    },
  };
}
