import { createContext, use, useMemo, useState, type ReactNode } from "react";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { countOf } from "../../../core/text/quantities";

const Discarded = createContext({ count: 0, dismiss() {} });

interface Props {
  readonly count: number;
  readonly children: ReactNode;
}

/** Carries the launch's count past the lock to the first screen. */
export function DiscardedShotsProvider({ count: atLaunch, children }: Props) {
  const [count, setCount] = useState(atLaunch);
  const value = useMemo(() => ({ count, dismiss: () => setCount(0) }), [count]);
  return <Discarded value={value}>{children}</Discarded>;
}

export function DiscardedShotsBanner() {
  const { count, dismiss } = use(Discarded);
  if (count === 0) return null;
  return (
    <Banner
      look="warning"
      message={`${countOf(count, "unsaved shot was", "unsaved shots were")} discarded, because Macule closed before Save.`}
      action={<Button label="OK" look="plain" onPress={dismiss} />}
    />
  );
}
