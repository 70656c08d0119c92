import { useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDevice } from "../../../core/device-context";
import type { SceneHost } from "../../../core/device/scene-host";
import type { Site } from "../../../core/library/records";
import { useMotion } from "../../../theme/motion";
import { loadSkin } from "../data/load-skin";
import { closeUpZoom, poseFacing } from "../domain/facing-pose";
import type { Lens, Spot } from "../domain/lens";
import { markerAt, markersInSight, type Mark } from "../domain/markers";
import { pickSite } from "../domain/pick-site";
import { HOME, type Pose } from "../domain/pose";
import { createPoseStore } from "../store/pose-store";
import { BodyStage } from "./body-stage";
import { ViewButtons } from "./view-buttons";

export interface BodyViewProps {
  readonly marks: readonly Mark[];
  /** Highlighted. The body turns to it, unless a tap on the body chose or placed it. */
  readonly chosenId: string | null;
  /** Zooms in on the chosen mark as it turns to it. */
  readonly closeUp?: boolean;
  readonly onChoose?: (id: string) => void;
  /** Makes a tap give the site under it, rather than choose a marker. */
  readonly onPlace?: (site: Site) => void;
}

export interface BodyViewerProps extends BodyViewProps {
  readonly Host: SceneHost;
  /** While false there is no canvas, and the pose is kept. */
  readonly onScreen: boolean;
  readonly buttons: "beside" | "below" | null;
}

const placeOf = ({ siteX, siteY, siteZ }: Site) => `${siteX} ${siteY} ${siteZ}`;

export function BodyViewer({
  Host,
  onScreen,
  buttons,
  marks,
  chosenId,
  closeUp,
  onChoose,
  onPlace,
}: BodyViewerProps) {
  const skin = loadSkin(useDevice().encoding);
  const { moveMs } = useMotion();
  const chosen = marks.find(({ id }) => id === chosenId);
  const chosenPlace = chosen && placeOf(chosen);
  const facing = (site: Site, { zoom }: Pose) =>
    poseFacing(skin, site, closeUp ? closeUpZoom(site) : zoom);
  const [poses] = useState(() =>
    createPoseStore(chosen ? facing(chosen, HOME) : HOME),
  );
  /** The place that is about to be chosen, and is in sight already. */
  const inSight = useRef(chosenPlace);

  const turnToChosen = useEffectEvent(() => {
    if (chosen && chosenPlace !== inSight.current)
      poses.moveTo(facing(chosen, poses.getState()), moveMs);
    inSight.current = undefined;
  });
  useEffect(() => turnToChosen(), [chosenId, chosenPlace]);
  useEffect(() => poses.stop, [poses]);

  function place(lens: Lens, spot: Spot) {
    const site = pickSite(skin, lens, spot);
    if (!site) return;
    inSight.current = placeOf(site);
    onPlace?.(site);
  }

  function choose(lens: Lens, spot: Spot) {
    const marker = markerAt(markersInSight(skin, lens, marks, chosenId), spot);
    const mark = marks.find(({ id }) => id === marker?.id);
    if (!mark) return;
    if (mark !== chosen) inSight.current = placeOf(mark);
    onChoose?.(mark.id);
  }

  return (
    <View style={[styles.fill, buttons === "beside" && styles.row]}>
      <View style={styles.fill}>
        {onScreen && (
          <BodyStage
            Host={Host}
            skin={skin}
            poses={poses}
            marks={marks}
            chosenId={chosenId}
            faint={Boolean(onPlace)}
            onTap={onPlace ? place : choose}
          />
        )}
      </View>
      {buttons && <ViewButtons poses={poses} place={buttons} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
});
