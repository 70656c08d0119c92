import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { PatientsScreen } from "../features/patients/screens/patients-screen";
import { palettes } from "../theme/colors";
import { useMotion } from "../theme/motion";
import type { Routes } from "./routes";
import { ScreenGuard } from "./screen-guard";
import { screens } from "./screens";
import { usePreloading } from "./use-preloading";

const Stack = createNativeStackNavigator<Routes>();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: palettes.light.page },
};

/** It takes no links: the only way to a screen is through the app. */
export function Navigator() {
  const { moves } = useMotion();
  usePreloading();
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: moves ? "default" : "fade",
          // A swipe back would fight the sliders, the body and the photos for each drag.
          gestureEnabled: false,
        }}
        screenLayout={({ children }) => <ScreenGuard>{children}</ScreenGuard>}
      >
        <Stack.Screen name="Patients" component={PatientsScreen} />
        <Stack.Screen name="PatientEdit" component={screens.PatientEdit} />
        <Stack.Screen name="PatientDetail" component={screens.PatientDetail} />
        <Stack.Screen name="LesionEdit" component={screens.LesionEdit} />
        <Stack.Screen name="LesionDetail" component={screens.LesionDetail} />
        <Stack.Screen name="Locator" component={screens.Locator} />
        <Stack.Screen name="Capture" component={screens.Capture} />
        <Stack.Screen name="Review" component={screens.Review} />
        <Stack.Screen name="Viewer" component={screens.Viewer} />
        <Stack.Screen name="Album" component={screens.Album} />
        <Stack.Screen name="Compare" component={screens.Compare} />
        <Stack.Screen name="Share" component={screens.Share} />
        <Stack.Screen name="FoundPhotos" component={screens.FoundPhotos} />
        <Stack.Screen name="Settings" component={screens.Settings} />
        <Stack.Screen name="Export" component={screens.Export} />
        <Stack.Screen name="Import" component={screens.Import} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
