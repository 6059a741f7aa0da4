import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ConfirmHost } from "#components/ui/ConfirmHost";
import { ToastHost } from "#components/ui/ToastHost";
import { useTw } from "#hooks/useTw";
import { FONT_SOURCES } from "#utils/theme";

export function UiProvider({ children }) {
  const tw = useTw();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView style={tw("flex-1 bg-page")}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <ConfirmHost />
        {children}
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
