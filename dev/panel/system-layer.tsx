import type { CSSProperties } from "react";
import { Mark } from "../../src/components/mark";
import { palettes } from "../../src/theme/colors";
import { useSession } from "../world/world";

/** What the phone's system draws over the app: its prompt and the privacy cover. */
export function SystemLayer() {
  const { prompt, presence, privacyCover } = useSession();
  if (prompt) {
    return (
      <div style={{ ...styles.layer, background: "rgb(0 0 0 / 0.55)" }}>
        <div role="dialog" aria-label={prompt.reason} style={styles.prompt}>
          <p>{prompt.reason}</p>
          <button
            style={styles.button}
            onClick={() => prompt.answer("cancelled")}
          >
            Cancel
          </button>
          <button style={styles.button} onClick={() => prompt.answer("failed")}>
            Fail
          </button>
          <button
            style={styles.button}
            onClick={() => prompt.answer("locked-out")}
          >
            Lock out
          </button>
          <button
            style={styles.button}
            autoFocus
            onClick={() => prompt.answer("confirmed")}
          >
            Authenticate
          </button>
        </div>
      </div>
    );
  }
  if (presence === "active" || !privacyCover) return null;
  return (
    <div
      role="img"
      aria-label="Privacy cover"
      style={{ ...styles.layer, background: palettes.light.page }}
    >
      <Mark size={88} />
    </div>
  );
}

const styles = {
  layer: {
    position: "absolute",
    inset: 0,
    display: "grid",
    placeItems: "center",
  },
  prompt: {
    padding: 16,
    borderRadius: 14,
    background: "white",
    font: "16px system-ui, sans-serif",
    textAlign: "center",
  },
  button: {
    minWidth: 64,
    minHeight: 44,
    margin: 4,
    padding: "0 14px",
    font: "inherit",
  },
} satisfies Record<string, CSSProperties>;
