import { useEffect, useState, type ComponentType } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Button } from "../../../components/button";
import { Panel } from "../../../components/card";
import { CrashGuard } from "../../../components/crash-guard";
import { Text } from "../../../components/text";
import { Waiting } from "../../../components/waiting";
import { useDevice } from "../../../core/device-context";
import type { SceneHost } from "../../../core/device/scene-host";
import { space } from "../../../theme/metrics";
import type { BodyViewerProps, BodyViewProps } from "./body-viewer";
import { useOnScreen } from "./use-on-screen";

/** In a narrower panel the view buttons go under the body. */
const WIDE_PANEL = 240;

type Loading =
  | { readonly status: "waiting" }
  | { readonly status: "failed"; readonly error: unknown }
  | {
      readonly status: "ready";
      readonly Viewer: ComponentType<BodyViewerProps>;
      readonly Host: SceneHost;
    };

/** The only way to three and the mesh, which load once the screen has shown. */
function LateViewer(props: Omit<BodyViewerProps, "Host" | "onScreen">) {
  const { loadSceneHost } = useDevice();
  const onScreen = useOnScreen();
  const [loading, setLoading] = useState<Loading>({ status: "waiting" });
  const due = onScreen && loading.status === "waiting";

  useEffect(() => {
    if (!due) return;
    Promise.all([
      loadSceneHost(),
      import("./body-viewer").then(({ BodyViewer }) => BodyViewer),
    ]).then(
      ([Host, Viewer]) => setLoading({ status: "ready", Viewer, Host }),
      (error: unknown) => setLoading({ status: "failed", error }),
    );
  }, [due, loadSceneHost]);

  if (loading.status === "failed") throw loading.error;
  if (loading.status === "waiting") return <Waiting />;
  return <loading.Viewer Host={loading.Host} onScreen={onScreen} {...props} />;
}

interface Props extends BodyViewProps {
  /** Leaves out the view buttons. */
  readonly small?: boolean;
  /** What to do when the body can't be drawn. */
  readonly instead: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function BodyPanel({ small, instead, style, ...view }: Props) {
  const [wide, setWide] = useState(true);
  const buttons = wide ? "beside" : "below";
  return (
    <Panel
      onLayout={({ nativeEvent }) =>
        setWide(nativeEvent.layout.width >= WIDE_PANEL)
      }
      style={[styles.panel, style]}
    >
      <CrashGuard
        fallback={(retry) => (
          <View style={styles.notice}>
            <Text variant="section" style={styles.words}>
              The 3D body couldn't start
            </Text>
            <Text color="second" style={styles.words}>
              {instead}
            </Text>
            <Button label="Try again" onPress={retry} />
          </View>
        )}
      >
        <LateViewer buttons={small ? null : buttons} {...view} />
      </CrashGuard>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0, overflow: "hidden" },
  notice: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.small,
    padding: space.medium,
  },
  words: { textAlign: "center" },
});
