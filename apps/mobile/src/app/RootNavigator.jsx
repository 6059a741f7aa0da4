import {
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState } from "react";
import LaunchScreen from "#app/LaunchScreen";
import OnboardingScreen from "#app/onboarding/OnboardingScreen";
import PairingScreen from "#app/pairing/PairingScreen";
import { TabNavigator } from "#app/TabNavigator";
import { DeviceSync } from "#components/App/DeviceSync";
import { CapsuleCelebration } from "#components/Capsules/CapsuleCelebration";
import { NudgeOverlay } from "#components/Nudge/NudgeOverlay";
import { RouteStickerCelebration } from "#components/Stickers/RouteStickerCelebration";
import { useMeQuery } from "#hooks/useMe";
import { useNavigationTheme } from "#hooks/useNavigationTheme";
import { pairedScreens, unpairedScreens } from "./screens";

const Stack = createNativeStackNavigator();

function listScreens(me) {
  if (!me?.name || !me.birthDate) {
    return [{ name: "Onboarding", component: OnboardingScreen }];
  }
  if (!me.couple) {
    return [{ name: "Pairing", component: PairingScreen }, ...unpairedScreens];
  }
  return [{ name: "Tabs", component: TabNavigator }, ...pairedScreens];
}

export function RootNavigator() {
  const theme = useNavigationTheme();
  const meQuery = useMeQuery();
  const me = meQuery.data;
  const navigationRef = useNavigationContainerRef();
  const [routeName, setRouteName] = useState();

  function updateRouteName() {
    setRouteName(navigationRef.getCurrentRoute()?.name);
  }

  if (meQuery.isEnabled && !me) return <LaunchScreen meQuery={meQuery} />;
  return (
    // The key resets the history, since some screens exist both paired and unpaired.
    <NavigationContainer
      key={me?.coupleId ?? "unpaired"}
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={updateRouteName}
      onStateChange={updateRouteName}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {listScreens(me).map((screen) => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
      </Stack.Navigator>
      <DeviceSync />
      {me?.couple && (
        <>
          <NudgeOverlay />
          <CapsuleCelebration routeName={routeName} />
          <RouteStickerCelebration routeName={routeName} />
        </>
      )}
    </NavigationContainer>
  );
}
