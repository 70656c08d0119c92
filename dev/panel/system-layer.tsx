import type { CSSProperties } from "react";
import { Mark } from "../../src/components/mark";
import type { PromptAnswer } from "../../src/core/device/authenticator";
import { palettes } from "../../src/theme/colors";
import { useSession } from "../world/world";

interface PromptProps {
  readonly reason: string;
  readonly answer: (answer: PromptAnswer) => void;
}

function Prompt({ reason, answer }: PromptProps) {
  const button = (label: string, gives: PromptAnswer, look: CSSProperties) => (
    <button
      autoFocus={gives === "confirmed"}
      style={{ ...styles.button, ...look }}
      onClick={() => answer(gives)}
    >
      {label}
    </button>
  );
  return (
    <div style={{ ...styles.layer, ...styles.scrim }}>
      <div role="dialog" aria-label={reason} style={styles.prompt}>
        <p style={styles.words}>
          <strong style={styles.reason}>{reason}</strong>A phone asks here for a
          face, a fingerprint or its passcode.
        </p>
        {button("Cancel", "cancelled", styles.cancel)}
        {button("Authenticate", "confirmed", styles.confirm)}
        {button("Fail", "failed", styles.fault)}
        {button("Lock out", "locked-out", styles.fault)}
      </div>
    </div>
  );
}

/** What the phone's system draws over the app: its prompt and the privacy cover. */
export function SystemLayer() {
  const { prompt, presence, privacyCover } = useSession();
  if (prompt) return <Prompt {...prompt} />;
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
  scrim: { background: "rgb(0 0 0 / 0.55)" },
  prompt: {
    display: "grid",
    gridTemplateColumns: "136px 136px",
    columnGap: 8,
    padding: "24px 16px 8px",
    borderRadius: 20,
    background: "white",
    color: "#1c2b31",
    font: "14px system-ui, sans-serif",
    textAlign: "center",
  },
  words: { gridColumn: "span 2", margin: "0 0 16px" },
  reason: { display: "block", marginBottom: 6, fontSize: 17 },
  button: {
    minHeight: 44,
    border: 0,
    borderRadius: 22,
    font: "inherit",
    cursor: "pointer",
  },
  cancel: { background: "#e6eaec", color: "inherit", fontWeight: 600 },
  confirm: { background: "#1c2b31", color: "white", fontWeight: 600 },
  fault: { background: "none", color: "#55666d" },
} satisfies Record<string, CSSProperties>;
