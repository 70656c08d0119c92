import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { DeviceProvider } from "../src/core/device-context";
import { LibraryProvider } from "../src/core/library/hooks/use-library";

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** What the app provides around a screen once its library is open. */
export function InApp({ library, children }) {
  return (
    <DeviceProvider value={library.device}>
      <LibraryProvider value={library}>
        <SafeAreaInsetsContext value={NO_INSETS}>
          {children}
        </SafeAreaInsetsContext>
      </LibraryProvider>
    </DeviceProvider>
  );
}
