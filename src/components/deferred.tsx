import { useEffect, useState, type ComponentType } from "react";
import { Waiting } from "./waiting";

/**
 * A component whose code loads on first use, or at `preload`. React's `lazy`
 * would hold its fallback for 300 ms, however soon the code arrived.
 */
export function deferred<P extends object>(
  load: () => Promise<ComponentType<P>>,
) {
  let loaded: { readonly Content: ComponentType<P> } | undefined;
  const preload = async () => (loaded ??= { Content: await load() });

  function Deferred(props: P) {
    const [ready, setReady] = useState(loaded);
    useEffect(() => {
      preload().then(setReady, (error: unknown) =>
        setReady(() => {
          throw error;
        }),
      );
    }, []);
    return ready ? <ready.Content {...props} /> : <Waiting />;
  }

  return Object.assign(Deferred, { preload });
}
