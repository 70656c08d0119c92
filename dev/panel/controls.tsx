import type { CSSProperties, ReactNode } from "react";
import { phone } from "../world/phone";
import { useWorld, type World } from "../world/world";

export function Section({
  title,
  children,
}: {
  readonly title: string;
  readonly children: ReactNode;
}) {
  return (
    <fieldset style={styles.section}>
      <legend style={styles.legend}>{title}</legend>
      {children}
    </fieldset>
  );
}

interface SelectProps<K extends keyof World> {
  readonly label: string;
  readonly setting: K;
  readonly options: Record<string, World[K]>;
}

export function Select<K extends keyof World>({
  label,
  setting,
  options,
}: SelectProps<K>) {
  const current = useWorld((world) => world[setting]);
  const names = Object.keys(options);
  return (
    <label style={styles.row}>
      {label}
      <select
        value={names.find((name) => options[name] === current)}
        onChange={({ target }) =>
          phone.set({ [setting]: options[target.value] })
        }
      >
        {names.map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}

type Flag = {
  [K in keyof World]: World[K] extends boolean ? K : never;
}[keyof World];

export function Check({
  label,
  setting,
}: {
  readonly label: string;
  readonly setting: Flag;
}) {
  const checked = useWorld((world) => world[setting]);
  return (
    <label style={styles.row}>
      {label}
      <input
        type="checkbox"
        checked={checked}
        onChange={() => phone.set({ [setting]: !checked })}
      />
    </label>
  );
}

const styles = {
  section: {
    display: "flex",
    flexWrap: "wrap",
    gap: 6,
    margin: "0 0 8px",
    border: "1px solid #a9bac1",
    borderRadius: 10,
  },
  legend: { fontWeight: 700 },
  row: {
    display: "flex",
    width: "100%",
    alignItems: "center",
    justifyContent: "space-between",
  },
} satisfies Record<string, CSSProperties>;
