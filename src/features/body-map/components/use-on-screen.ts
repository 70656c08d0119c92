import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useState, useSyncExternalStore } from "react";
import { useCover } from "../../../components/cover";
import { useDevice } from "../../../core/device-context";

/** Starting a canvas holds up the thread, so the rest of the screen gets this long to show first. */
const ARRIVAL_MS = 120;
/** A screen is still in sight while the next one slides over it. */
const DEPARTURE_MS = 400;

/** Whether a canvas here is worth having. Outside a navigator, only the lock and the background count. */
export function useOnScreen(): boolean {
  const { presence } = useDevice();
  const navigation = use(NavigationContext);
  const locked = useCover() === "lock";
  const away = useSyncExternalStore(
    presence.subscribe,
    () => presence.current() === "background",
  );
  const [arrived, setArrived] = useState(false);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function settle(focused: boolean) {
      clearTimeout(timer);
      timer = setTimeout(
        () => setArrived(focused),
        focused ? ARRIVAL_MS : DEPARTURE_MS,
      );
    }
    settle(navigation?.isFocused() ?? true);
    const stops = [
      navigation?.addListener("focus", () => settle(true)),
      navigation?.addListener("blur", () => settle(false)),
    ];
    return () => {
      clearTimeout(timer);
      for (const stop of stops) stop?.();
    };
  }, [navigation]);

  return arrived && !locked && !away;
}
